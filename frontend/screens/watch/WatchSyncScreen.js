import { useNavigation } from "@react-navigation/native";
import Watch from "lucide-react-native/icons/watch";
import EmptyState from "../../components/common/EmptyState.js";
import Screen from "../../components/common/Screen.js";
import WatchOffer from "../../components/watch/WatchOffer.js";
import useHasSources from "../../hooks/watch/useHasSources.js";

export default function WatchSyncScreen() {
    const navigation = useNavigation();
    return (
        <Screen padded title="Watch sync">
            {useHasSources() ? (
                <WatchOffer />
            ) : (
                <EmptyState
                    icon={Watch}
                    title="Not available on this phone"
                    message="You can still import your watch's files."
                    action={{ label: "Import files", onPress: () => navigation.navigate("Import") }}
                />
            )}
        </Screen>
    );
}
