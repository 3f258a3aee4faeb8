import { useState } from "react";

import SheetPanel from "./SheetPanel.js";

/**
 * A bottom sheet as tall as its content, which scrolls past the screen's height: `{ open, onClose, title, children }`.
 * `tall` fixes it at full height, for content that changes (search results); `flush` drops the padding, for rows;
 * with `dirty` it asks before the user closes it; `dragContent={false}` leaves drags to a map or wheel inside.
 * A tall sheet pins its title, and a `footer` above the keyboard. Children mount afresh at each opening.
 */
export default function Sheet({ open, ...panelProps }) {
    const isOpen = Boolean(open);
    const [seen, setSeen] = useState({ isOpen: false, openings: 0 });
    if (seen.isOpen !== isOpen) setSeen({ isOpen, openings: seen.openings + Number(isOpen) });

    // A panel for each opening, since a modal that is still sliding away ignores a new present().
    return seen.openings > 0 && <SheetPanel key={seen.openings} open={isOpen} {...panelProps} />;
}
