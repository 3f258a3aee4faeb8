import usePlatform from "../../../hooks/watch/usePlatform.js";
import { usePhoneHealthStore } from "../../../state/watchStore.js";
import Button from "../../common/Button.js";
import Screen from "../../common/Screen.js";
import WatchOffer from "../../watch/WatchOffer.js";

/** Follows the forms, since only an account that exists can be connected. */
export default function WatchStep({ onDone }) {
    const hasHealthStore = usePhoneHealthStore(({ link }) => link !== null);
    const isConnected = usePlatform().connection.data?.status === "connected" || hasHealthStore;
    const done = isConnected ? { label: "Done" } : { label: "Not now", variant: "secondary" };
    return (
        <Screen padded back={false} footer={<Button {...done} onPress={onDone} />}>
            <WatchOffer />
        </Screen>
    );
}
