import { useState } from "react";

import { numberField } from "../../../../shared/input/fields.js";
import { DETAIL_LIMITS, POOL_PRESETS } from "../../../../shared/recording/details.js";
import { roundTo, UNITS } from "../../../../shared/units/conversions.js";
import SegmentedControl from "../../common/SegmentedControl.js";
import FieldFrame from "../../forms/FieldFrame.js";
import FieldRow from "../../forms/FieldRow.js";
import AmountInput from "./AmountInput.js";

const OTHER = -1;
const LENGTH = numberField({ digits: 2, min: 5, max: DETAIL_LIMITS.poolLengthM, required: true });
const UNIT_OPTIONS = ["m", "yd"].map((unit) => ({ value: unit, label: unit }));

const lengthOf = ({ lengthM, unit }) => roundTo((lengthM ?? NaN) / UNITS[unit].size, 2);
const poolOf = (length, unit) => ({ lengthM: roundTo(length * UNITS[unit].size, 4), unit });

const OPTIONS = [
    ...POOL_PRESETS.map((pool, value) => ({ value, label: `${lengthOf(pool)} ${pool.unit}` })),
    { value: OTHER, label: "Other" },
];

/** Picks a pool's `{ lengthM, unit }`. */
export default function PoolPicker({ value: pool, onChange }) {
    const [typing, setTyping] = useState(false);
    const preset = POOL_PRESETS.findIndex(({ lengthM, unit }) => lengthM === pool.lengthM && unit === pool.unit);
    const chosen = typing ? OTHER : preset;

    function choose(option) {
        setTyping(option === OTHER);
        if (option !== OTHER) onChange(POOL_PRESETS[option]);
    }

    return (
        <FieldFrame label="Pool length">
            <SegmentedControl label="Pool" options={OPTIONS} value={chosen} onChange={choose} />
            {chosen === OTHER && (
                <FieldRow>
                    <AmountInput
                        label="Pool length"
                        field={LENGTH}
                        value={lengthOf(pool)}
                        onFocus={() => setTyping(true)}
                        onChange={(length) => onChange(poolOf(length, pool.unit))}
                    />
                    <SegmentedControl
                        label="Unit of the pool"
                        options={UNIT_OPTIONS}
                        value={pool.unit}
                        onChange={(unit) => onChange(poolOf(lengthOf(pool), unit))}
                    />
                </FieldRow>
            )}
        </FieldFrame>
    );
}
