import { useState } from "react";

/** The stand-ins' controls. Where the window is only as wide as a phone, they fold into a tab at its edge. */
export default function DevControls({ panels, folds }) {
    const [open, setOpen] = useState(!folds);
    return (
        <>
            {open && (
                <aside aria-label="Stand-ins">
                    <h1>Stand-ins</h1>
                    {panels.map((Panel, index) => (
                        <Panel key={index} />
                    ))}
                </aside>
            )}
            {folds && (
                <button className="fold" aria-label="Dev controls" aria-expanded={open} onClick={() => setOpen(!open)}>
                    DEV
                </button>
            )}
        </>
    );
}
