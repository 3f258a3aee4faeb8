import { useState } from "react";
import TestLogins from "./TestLogins.js";

/** The stand-ins' controls. Where the window is only as wide as a phone, they fold into a tab at its edge. */
export default function DevControls({ panels, folds }) {
    const [open, setOpen] = useState(!folds);
    return (
        <>
            {open && (
                <aside aria-label="Stand-ins">
                    <header>
                        <h1>Try Tercet</h1>
                        <p>
                            These controls stand in for what a browser lacks: GPS, sensors, a watch and an AI service.
                        </p>
                    </header>
                    <TestLogins />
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
