import { useState } from "react";

import SheetPanel from "./SheetPanel.js";

/**
 * A bottom sheet as tall as its content, which scrolls past the screen's height: `{ open, onClose, title, children }`.
 * `tall` fixes it at full height, for content that changes (search results); `flush` drops the padding, for rows;
 * with `dirty` it asks before the user closes it; `dragContent={false}` leaves drags to a map or wheel inside.
 * A tall sheet pins its title, and a `footer` above the keyboard. Children mount afresh at each opening.
 */
export default function Sheet(props) {
    const open = Boolean(props.open);
    // While it slides away it keeps the content that it last had when open.
    const [last, setLast] = useState({ open: false, openings: 0, props });
    if (open !== last.open || (open && props !== last.props)) {
        setLast({ open, openings: last.openings + Number(open && !last.open), props: open ? props : last.props });
    }

    // A panel for each opening, since a modal that is still sliding away ignores a new present().
    return last.openings > 0 && <SheetPanel key={last.openings} {...last.props} open={open} />;
}
