import { useNavigation } from "@react-navigation/native";
import ShieldAlert from "lucide-react-native/icons/shield-alert";

import usePrivacyZones from "../../hooks/privacy/usePrivacyZones.js";
import Banner from "../common/Banner.js";

/** For where an athlete shares a map: warns one who has no privacy zone, and leads to adding the first. */
export default function NoZoneNotice({ inset }) {
    const navigation = useNavigation();
    const { status, zones } = usePrivacyZones();
    if (status !== "ready" || zones.length > 0) return null;
    return (
        <Banner
            inset={inset}
            tone="warning"
            icon={ShieldAlert}
            message="Others can see where you start and finish."
            action={{ label: "Add a zone", onPress: () => navigation.navigate("PrivacyZoneEditor") }}
        />
    );
}
