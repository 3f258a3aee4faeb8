import Watch from "lucide-react-native/icons/watch";
import usePlatform from "../../hooks/watch/usePlatform.js";
import Banner from "../common/Banner.js";

export default function ReconnectBanner() {
    const { name, connection, connect } = usePlatform();
    if (connection.data?.status !== "expired") return null;
    return (
        <Banner
            inset
            tone="warning"
            icon={Watch}
            title="Watch sync stopped"
            message={`Access to ${name} has expired. Nothing is lost.`}
            action={{ label: "Reconnect", busy: connect.busy, onPress: connect.run }}
        />
    );
}
