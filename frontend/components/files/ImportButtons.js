import useAction from "../../hooks/useAction.js";
import { closeImport, resumeImport, stopImport } from "../../logic/files/importControls.js";
import { useImportStore } from "../../state/importStore.js";
import { confirm } from "../../state/overlayStore.js";
import Button from "../common/Button.js";
import FieldRow from "../forms/FieldRow.js";

const LEAVE_UNDATED = {
    title: "Leave out what has no date?",
    message: "An activity is imported only once you set its date.",
    confirmLabel: "Leave out",
    cancelLabel: "Go back",
};

export default function ImportButtons({ job }) {
    const { isRunning, isStopping } = useImportStore();
    const close = useAction(async () => {
        if (job.undated.length === 0 || (await confirm(LEAVE_UNDATED))) await closeImport();
    });
    if (isRunning) return <Button variant="secondary" label="Stop" busy={isStopping} onPress={stopImport} />;
    if (job.isFinished) return <Button label="Done" busy={close.busy} onPress={close.run} />;
    return (
        <FieldRow>
            <Button variant="secondary" label="Cancel the rest" busy={close.busy} onPress={close.run} />
            <Button label="Resume" disabled={close.busy} onPress={resumeImport} />
        </FieldRow>
    );
}
