import ErrorState from "../../components/common/ErrorState.js";
import Screen from "../../components/common/Screen.js";
import Spinner from "../../components/common/Spinner.js";
import LiveRecording from "../../components/recording/live/LiveRecording.js";
import SaveRecording from "../../components/recording/SaveRecording.js";
import RecordSetup from "../../components/recording/setup/RecordSetup.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { restoreRecording } from "../../logic/recording/recorder.js";
import { useRecordingStore } from "../../state/recordingStore.js";

/** One route for set-up, the live view and Save, so that it always opens on where the recording stands. */
export default function RecordScreen({ route }) {
    const uid = useAthlete().id;
    const recording = useRecordingStore((state) => state.recording);
    const lookup = useRecordingStore((state) => state.lookup);

    if (recording?.finished) return <SaveRecording recording={recording} />;
    if (recording) return <LiveRecording recording={recording} />;
    if (lookup === "done") return <RecordSetup routeId={route.params?.routeId} planId={route.params?.planId} />;
    return (
        <Screen title="Record" back="close">
            {lookup === "pending" ? (
                <Spinner fill />
            ) : (
                <ErrorState
                    title="An unsaved recording could not be read"
                    message="It is still on the phone. Try again, or update Tercet."
                    onRetry={() => restoreRecording(uid)}
                />
            )}
        </Screen>
    );
}
