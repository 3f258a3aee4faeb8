import { useNavigation } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";

import useSignOut from "../../../hooks/account/useSignOut.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import Band from "../../common/Band.js";
import LinkRow from "../../common/LinkRow.js";

export default function AccountSection() {
    const navigation = useNavigation();
    const { email } = useAthlete();
    const signOut = useSignOut();
    return (
        <Band flush title="Account" subtitle={email}>
            <LinkRow icon={LogOut} title="Sign out" chevron={false} onPress={signOut.run} />
            <LinkRow
                destructive
                icon={Trash}
                title="Delete account"
                onPress={() => navigation.navigate("AccountDeletion")}
            />
        </Band>
    );
}
