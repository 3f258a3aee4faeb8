import { syncLocationUpdates } from "../../../logic/recording/locationUpdates.js";
import { useRecordingStore } from "../../../state/recordingStore.js";
import Banner from "../../common/Banner.js";

const RECOVERY_WORDS = {
    continued: "Tercet was closed. Everything up to then is here, and the recording goes on.",
    paused: "Tercet was closed for a long time, so the recording is paused where it stopped. Resume or finish it.",
};

const DISMISS = { label: "OK", onPress: () => useRecordingStore.setState({ recovery: null }) };

export default function LiveNotices() {
    const { recovery, writeFailed, locationFailed } = useRecordingStore();
    return (
        <>
            {writeFailed && (
                <Banner
                    inset
                    tone="danger"
                    title="The phone is not storing this recording"
                    message="Its storage may be full. Free some space and don't quit Tercet: it holds everything and keeps trying."
                />
            )}
            {locationFailed && (
                <Banner
                    inset
                    tone="danger"
                    title="No track is being recorded"
                    message="Check that location is on and that Tercet may use it."
                    action={{ label: "Try again", onPress: syncLocationUpdates }}
                />
            )}
            {recovery && (
                <Banner inset title="Recording recovered" message={RECOVERY_WORDS[recovery]} action={DISMISS} />
            )}
        </>
    );
}
