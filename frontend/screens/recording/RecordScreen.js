import Screen from "../../components/common/Screen.js";
import Spinner from "../../components/common/Spinner.js";
import DoubleTapShield from "../../components/recording/DoubleTapShield.js";
import LiveRecording from "../../components/recording/live/LiveRecording.js";
import SaveRecording from "../../components/recording/SaveRecording.js";
import RecordSetup from "../../components/recording/setup/RecordSetup.js";
import UnreadableRecording from "../../components/recording/UnreadableRecording.js";
import useLiveValue from "../../hooks/recording/useLiveValue.js";
import { useRecordingStore } from "../../state/recordingStore.js";

/** One route for set-up, the live view and Save, so that it always opens on where the recording stands. */
export default function RecordScreen({ route }) {
    const recording = useLiveValue("recording");
    const lookup = useRecordingStore((state) => state.lookup);

    if (recording) {
        return (
            <>
                {recording.finished ? <SaveRecording recording={recording} /> : <LiveRecording recording={recording} />}
                <DoubleTapShield key={String(recording.finished)} />
            </>
        );
    }
    if (lookup === "done") return <RecordSetup {...route.params} />;
    return (
        <Screen title="Record" back="close">
            {lookup === "pending" ? <Spinner fill /> : <UnreadableRecording />}
        </Screen>
    );
}
