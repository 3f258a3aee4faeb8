import useAction from "../../hooks/useAction.js";
import { confirm } from "../../state/overlayStore.js";
import Button from "../common/Button.js";

/** "Delete <noun>", which asks first. `message` says what else goes or stays. */
export default function DeleteButton({ noun, message, onDelete }) {
    const remove = useAction(async () => {
        const question = { title: `Delete this ${noun}?`, message, confirmLabel: "Delete", destructive: true };
        if (await confirm(question)) await onDelete();
    });
    return <Button variant="destructive" label={`Delete ${noun}`} onPress={() => remove.run()} />;
}
