import CloudOff from "lucide-react-native/icons/cloud-off";
import EmptyState from "../../components/common/EmptyState.js";
import Spinner from "../../components/common/Spinner.js";
import signOut from "../../logic/session/signOut.js";

/** Shown until it is known who is signed in. */
export default function StartingScreen({ unreachable }) {
    if (!unreachable) return <Spinner fill />;
    return (
        <EmptyState
            icon={CloudOff}
            color="warning"
            title="You are offline"
            message="Tercet needs a connection once to load your account on this phone. It carries on by itself when you are back online."
            action={{ label: "Sign out", variant: "secondary", onPress: () => signOut() }}
        />
    );
}
