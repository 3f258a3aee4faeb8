import Undo2 from "lucide-react-native/icons/undo-2";
import useAction from "../../hooks/useAction.js";
import { undoImport } from "../../logic/files/importControls.js";
import { confirm } from "../../state/overlayStore.js";
import { notifyDone } from "../../utils/notify.js";
import describeAdded from "./describeAdded.js";

/** An action that asks, and then undoes the import. */
export default function useUndoImport(record) {
    return useAction(async () => {
        const agreed = await confirm({
            icon: Undo2,
            title: "Undo this import?",
            message: `This deletes ${describeAdded(record.added)}, with any changes, kudos and comments since.`,
            confirmLabel: "Undo import",
            destructive: true,
        });
        if (!agreed) return;
        await undoImport(record);
        notifyDone("Import undone");
    });
}
