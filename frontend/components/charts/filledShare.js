import { clamp } from "../../../shared/arithmetic.js";

/** A share held between empty and full, with the props that tell a screen reader about it. */
export default function filledShare(share, label) {
    const filled = clamp(share || 0, 0, 1);
    const meterProps = {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.round(filled * 100),
    };
    return { filled, meterProps };
}
