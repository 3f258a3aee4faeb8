import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import useAction from "../../hooks/useAction.js";
import ActionSheet from "./ActionSheet.js";
import IconButton from "./IconButton.js";

/** A "…" that opens ActionSheet's `actions`. They run one at a time, and one that fails shows a toast. */
export default function MenuButton({ title, actions, ...buttonProps }) {
    const [open, setOpen] = useState(false);
    const { run, busy } = useAction((action) => action.onPress());
    const guarded = actions
        .filter(Boolean)
        .map((action) => ({ ...action, disabled: busy || action.disabled, onPress: () => run(action) }));
    return (
        <>
            <IconButton icon={Ellipsis} onPress={() => setOpen(true)} {...buttonProps} />
            <ActionSheet open={open} onClose={() => setOpen(false)} title={title} actions={guarded} />
        </>
    );
}
