import { distanceField } from "../../../shared/input/fields.js";
import { SPORTS } from "../../../shared/sports.js";
import useUnits from "../../hooks/session/useUnits.js";
import FieldFrame from "../forms/FieldFrame.js";
import AmountInput from "./details/AmountInput.js";

/** The distance of a `draft` that had nothing to measure it, as on a treadmill. */
export default function TypedDistance({ draft: { sport, indoor, totals }, value, onChange }) {
    const field = distanceField(useUnits(), { sport, max: SPORTS[sport].maxSpeedMps * totals.elapsedSec });
    const hint = indoor ? "Optional. Copy it from the treadmill or trainer." : "No GPS position was recorded.";
    return (
        <FieldFrame label="Distance" hint={hint}>
            <AmountInput
                label="Distance"
                unit={field.unit}
                field={field}
                value={value}
                onChange={onChange}
                compact={false}
            />
        </FieldFrame>
    );
}
