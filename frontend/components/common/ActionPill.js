import { colorOf, tint } from "../../theme/index.js";
import Pill from "./Pill.js";

/** A small action beside a heading or in a row: `{ label, icon?, onPress, color?, busy? }`. */
export default function ActionPill({ color = "primary", busy = false, disabled, ...pillProps }) {
    const ink = colorOf(color);
    return (
        <Pill
            ink={ink}
            pillStyle={{ backgroundColor: tint(ink, 0.16) }}
            aria-busy={busy}
            disabled={disabled || busy}
            {...pillProps}
        />
    );
}
