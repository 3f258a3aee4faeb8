import CloudOff from "lucide-react-native/icons/cloud-off";
import Banner from "../common/Banner.js";

/** Says that some of a page's reads failed, without standing in the way of logging. */
export default function LoadNotice({ results }) {
    const failed = results.filter(({ status }) => status !== "ready" && status !== "loading");
    if (failed.length === 0) return null;
    if (failed.every(({ status }) => status === "offline")) {
        return (
            <Banner inset icon={CloudOff} message="Earlier entries appear once you are online. You can still log." />
        );
    }
    const action = { label: "Try again", onPress: () => failed.forEach(({ retry }) => retry()) };
    return <Banner inset tone="warning" message="Some entries did not load." action={action} />;
}
