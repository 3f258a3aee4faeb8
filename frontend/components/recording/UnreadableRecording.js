import useAthlete from "../../hooks/session/useAthlete.js";
import useAction from "../../hooks/useAction.js";
import { removeLog } from "../../logic/recording/logFiles.js";
import { restoreRecording } from "../../logic/recording/recorder.js";
import { confirm } from "../../state/overlayStore.js";
import Button from "../common/Button.js";
import ErrorState from "../common/ErrorState.js";

const QUESTION = {
    title: "Delete it for good?",
    message: "You can then record again.",
    confirmLabel: "Delete",
    destructive: true,
};

export default function UnreadableRecording() {
    const uid = useAthlete().id;
    const giveUp = useAction(async () => {
        if (!(await confirm(QUESTION))) return;
        await removeLog(uid);
        await restoreRecording(uid);
    });
    return (
        <ErrorState
            title="An unsaved recording could not be read"
            message="It is still on the phone. Try again, or update Tercet."
            onRetry={() => restoreRecording(uid)}
        >
            <Button label="Delete it" variant="plain" onPress={() => giveUp.run()} />
        </ErrorState>
    );
}
