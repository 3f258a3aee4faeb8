import Screen from "../../components/common/Screen.js";
import Spinner from "../../components/common/Spinner.js";
import ZoneForm from "../../components/privacy/ZoneForm.js";
import usePrivacyZones from "../../hooks/privacy/usePrivacyZones.js";

export default function PrivacyZoneEditor({ route }) {
    const { data, status, zones } = usePrivacyZones();
    if (status === "loading") {
        return (
            <Screen back="close" scroll={false}>
                <Spinner fill />
            </Screen>
        );
    }
    return <ZoneForm current={data} zone={zones.find((zone) => zone.id === route.params?.zoneId)} />;
}
