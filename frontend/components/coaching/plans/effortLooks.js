import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import { formatQuantity, formatTempo } from "../../../../shared/units/format.js";

export const VERDICT_LOOKS = {
    easier: { label: "Easier", color: "accent", icon: ArrowDown },
    on: { label: "On target", color: "success", icon: Check },
    harder: { label: "Harder", color: "warning", icon: ArrowUp },
};

/** An effort in the measure of the step's target or, where that was not measured, in the best one at hand. */
export function effortText({ targetType }, { speedMps, hr, powerW }, sport, units) {
    const texts = {
        pace: speedMps ? formatTempo(sport, speedMps, units) : null,
        power: Number.isFinite(powerW) ? formatQuantity(powerW, "W") : null,
        heartRate: hr ? formatQuantity(hr, "bpm") : null,
    };
    const measure = Object.keys(texts).find((name) => targetType.startsWith(name));
    return texts[measure] ?? Object.values(texts).find(Boolean) ?? null;
}
