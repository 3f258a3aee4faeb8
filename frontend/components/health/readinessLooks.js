import { colors } from "../../theme/index.js";

export const READINESS_LOOKS = {
    high: { label: "Primed", advice: "Well recovered. A good day for a hard session.", color: colors.success },
    good: { label: "Ready", advice: "Recovered enough to train as planned.", color: colors.primary },
    moderate: { label: "Take it easy", advice: "Not fully recovered. Keep the effort low.", color: colors.warning },
    low: { label: "Rest", advice: "Your body is under strain. Rest, or move gently.", color: colors.danger },
};
