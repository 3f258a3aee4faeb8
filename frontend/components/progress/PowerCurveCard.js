import Zap from "lucide-react-native/icons/zap";
import { useMemo } from "react";
import { HEADLINE_POWER_SEC } from "../../../shared/analysis/power.js";
import { bestsOf, powerCurves } from "../../../shared/progress/records.js";
import { formatDurationWords, formatNumber } from "../../../shared/units/format.js";
import useBests from "../../hooks/progress/useBests.js";
import useRecentEntries from "../../hooks/progress/useRecentEntries.js";
import useSportChoice from "../../hooks/progress/useSportChoice.js";
import ChartCard from "../charts/ChartCard.js";
import PowerCurveChart from "../charts/PowerCurveChart.js";
import StatGrid from "../common/StatGrid.js";
import WaitingSection from "./WaitingSection.js";

const SECTION = { title: "Best power", term: "powerCurve" };
const ADVICE = "Record with a power meter, or import a file that has power, to see your curve.";

export default function PowerCurveCard() {
    const bests = useBests();
    const entries = useRecentEntries().data;
    const allTime = powerCurves(bests.data.allTime);
    const recent = useMemo(() => powerCurves(bestsOf(entries)), [entries]);
    const { sport, chips } = useSportChoice((id) => allTime[id]);
    if (!sport) return <WaitingSection {...SECTION} result={bests} icon={Zap} advice={ADVICE} />;

    const curves = [
        { label: "90 days", color: "amber", powerW: recent[sport] ?? {} },
        { label: "All time", color: "secondary", powerW: allTime[sport] },
    ];
    const statOf = (seconds) => ({
        label: formatDurationWords(seconds),
        value: formatNumber(recent[sport][seconds]),
        unit: "W",
    });

    return (
        <ChartCard
            {...SECTION}
            caption={recent[sport] ? "In the last 90 days" : "No power in the last 90 days"}
            chips={chips}
        >
            {recent[sport] && <StatGrid stats={HEADLINE_POWER_SEC.map(statOf)} columns={4} />}
            <PowerCurveChart curves={curves} />
        </ChartCard>
    );
}
