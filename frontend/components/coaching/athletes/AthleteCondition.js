import { View } from "react-native";
import { MEASURES } from "../../../../shared/health/measures.js";
import { addDays } from "../../../../shared/time/days.js";
import useUnits from "../../../hooks/session/useUnits.js";
import ChartCard from "../../charts/ChartCard.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import StatGrid from "../../common/StatGrid.js";
import { MEASURE_LOOKS, measureParts } from "../../health/measureLooks.js";
import LoadChart from "../../progress/LoadChart.js";
import { LOAD_READINGS, loadStats } from "../../progress/loadLooks.js";

const CHART_DAYS = 56;
const MORNING_MEASURES = ["sleepMin", "hrvMs", "restingHr", "bodyEnergy", "stress", "weightKg"];

function Morning({ standing: { readiness, morning, name } }) {
    const units = useUnits();
    if (!morning) {
        const words = readiness
            ? "There are no readings for today yet."
            : `${name} does not share Recovery & Health with you.`;
        return <AppText color="secondary">{words}</AppText>;
    }
    const stats = MORNING_MEASURES.filter((measure) => morning[measure] !== null).map((measure) => ({
        label: MEASURE_LOOKS[measure].shortLabel ?? MEASURES[measure].label,
        term: measure,
        ...measureParts(measure, morning[measure], units),
    }));
    return <StatGrid stats={stats} columns={3} />;
}

/** An athlete's load and, if they share it, this morning's recovery. */
export default function AthleteCondition({ standing }) {
    const { load, loads, today } = standing;
    const [headline, color] = LOAD_READINGS[load.balance];
    return (
        <View>
            <ChartCard
                title="Training load"
                term="trainingLoad"
                figure={headline}
                figureColor={color}
                caption="Private activities are left out."
            >
                <StatGrid stats={loadStats(load)} columns={3} size="medium" />
                <LoadChart loads={loads} fromDay={addDays(today, 1 - CHART_DAYS)} toDay={today} legend={false} />
            </ChartCard>
            <Band title="Recovery today">
                <Morning standing={standing} />
            </Band>
        </View>
    );
}
