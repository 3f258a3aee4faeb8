import { HEADLINE_POWER_SEC } from "../../../../shared/analysis/power.js";
import { formatDurationWords, formatNumber } from "../../../../shared/units/format.js";
import PowerCurveChart from "../../charts/PowerCurveChart.js";
import Band from "../../common/Band.js";
import StatGrid from "../../common/StatGrid.js";

export default function PowerCurveSection({ powerW }) {
    const stats = HEADLINE_POWER_SEC.filter((seconds) => powerW[seconds]).map((seconds) => ({
        label: formatDurationWords(seconds),
        value: formatNumber(powerW[seconds]),
        unit: "W",
    }));
    if (stats.length === 0) return null;
    return (
        <Band title="Power curve" term="bestPower">
            <StatGrid stats={stats} columns={HEADLINE_POWER_SEC.length} />
            <PowerCurveChart curves={[{ label: "Best power", color: "amber", powerW }]} />
        </Band>
    );
}
