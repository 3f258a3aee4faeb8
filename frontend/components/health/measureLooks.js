import Activity from "lucide-react-native/icons/activity";
import BatteryMedium from "lucide-react-native/icons/battery-medium";
import Brain from "lucide-react-native/icons/brain";
import Heart from "lucide-react-native/icons/heart";
import Moon from "lucide-react-native/icons/moon";
import Percent from "lucide-react-native/icons/percent";
import Weight from "lucide-react-native/icons/weight";
import { MEASURES } from "../../../shared/health/measures.js";
import { formatDurationWords, formatNumber, weightParts } from "../../../shared/units/format.js";
import { colors } from "../../theme/index.js";

/** `worse` is the side of the normal range that speaks of poor recovery. */
export const MEASURE_LOOKS = {
    sleepMin: { icon: Moon, color: colors.blue, worse: "low" },
    hrvMs: { icon: Activity, color: colors.success, worse: "low" },
    restingHr: { icon: Heart, color: colors.pink, worse: "high", shortLabel: "Resting HR" },
    bodyEnergy: { icon: BatteryMedium, color: colors.accent, worse: "low" },
    stress: { icon: Brain, color: colors.amber, worse: "high" },
    weightKg: { icon: Weight, color: colors.accent },
    bodyFatPct: { icon: Percent, color: colors.amber },
};

export const SOURCE_LABELS = { manual: "Typed", watch: "Watch", healthStore: "Health app", file: "File" };

export function measureParts(measure, value, units) {
    if (measure === "weightKg") return weightParts(value, units);
    if (measure === "sleepMin") return { value: formatDurationWords(value && Math.round(value) * 60), unit: "" };
    return { value: formatNumber(value, MEASURES[measure]?.digits), unit: MEASURES[measure]?.unit ?? "" };
}

export function formatMeasure(measure, amount, units) {
    const { value, unit } = measureParts(measure, amount, units);
    return `${value} ${unit}`.trim();
}
