import { useState } from "react";

import Sheet from "../common/Sheet.js";
import RouteNameForm from "./RouteNameForm.js";

export default function RouteNameSheet({ open, onClose, title, ...formProps }) {
    const [dirty, setDirty] = useState(false);
    return (
        <Sheet open={open} onClose={onClose} title={title} dirty={dirty}>
            <RouteNameForm onDirty={setDirty} {...formProps} />
        </Sheet>
    );
}
