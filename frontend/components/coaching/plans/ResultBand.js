import { useState } from "react";
import { View } from "react-native";
import { outcomeOf } from "../../../../shared/coaching/plans.js";
import { unroll } from "../../../../shared/coaching/steps.js";
import { formatDistance, formatDuration, formatNumber } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import Button from "../../common/Button.js";
import StatGrid from "../../common/StatGrid.js";
import totalsText from "../workouts/totalsText.js";
import { OUTCOME_LOOKS } from "./planLooks.js";
import StepResultRow from "./StepResultRow.js";

const FOLDED_STEPS = 5;

function statsOf(plan, units) {
    const { movingSec, distanceM, share, steps } = plan.result;
    const { time, distance } = totalsText(plan, units);
    const { label, color } = OUTCOME_LOOKS[outcomeOf(plan)];
    const verdicts = steps.map((step) => step?.verdict).filter(Boolean);
    return [
        { label: "Completed", term: "shareDone", value: formatNumber(100 * share), unit: "%", color, note: label },
        verdicts.length > 0 && {
            label: "On target",
            term: "stepTarget",
            value: `${verdicts.filter((verdict) => verdict === "on").length} of ${verdicts.length}`,
            note: "Steps with a target",
        },
        { label: "Time done", term: "movingTime", value: formatDuration(movingSec), note: time && `Planned ${time}` },
        distanceM > 0 && {
            label: "Distance done",
            term: "distance",
            value: formatDistance(distanceM, units, plan.sport),
            note: distance && `Planned ${distance}`,
        },
    ];
}

/** Planned against done, for a plan with a result. `folded` shows only the first steps until asked for more. */
export default function ResultBand({ plan, folded = false, ...bandProps }) {
    const units = useUnits();
    const [showsAll, setShowsAll] = useState(!folded);
    const planned = unroll(plan.steps);
    // Just after an edit, the result is still that of the earlier steps.
    const steps = planned.length === plan.result.steps.length ? planned : [];
    const shown = showsAll ? steps : steps.slice(0, FOLDED_STEPS);

    return (
        <Band title="Planned against done" {...bandProps}>
            <StatGrid stats={statsOf(plan, units)} />
            {steps.length === 0 ? (
                <AppText variant="caption" color="muted">
                    The activity has no laps that follow the steps, so only the totals are compared.
                </AppText>
            ) : (
                <View role="list">
                    {shown.map((step, index) => (
                        <StepResultRow key={index} step={step} done={plan.result.steps[index]} sport={plan.sport} />
                    ))}
                </View>
            )}
            {shown.length < steps.length && (
                <Button variant="plain" label={`Show all ${steps.length} steps`} onPress={() => setShowsAll(true)} />
            )}
        </Band>
    );
}
