import stepsInSport from "../../../../shared/coaching/stepsInSport.js";
import { hasDistanceSteps } from "../../../../shared/coaching/stepForm.js";
import { WORKOUT_SPORTS } from "../../../../shared/coaching/workoutSchema.js";
import { SPORTS } from "../../../../shared/sports.js";
import { confirm } from "../../../state/overlayStore.js";
import ChipRow from "../../common/ChipRow.js";
import { SPORT_OPTIONS } from "../../common/sportIcons.js";
import FieldFrame from "../../forms/FieldFrame.js";

const SPORTS_OFFERED = SPORT_OPTIONS.filter(({ value }) => WORKOUT_SPORTS.includes(value));

const questionFor = (sport) => ({
    title: `Change to ${SPORTS[sport].label.toLowerCase()}?`,
    message: hasDistanceSteps(sport)
        ? "Pace and power targets hold for one sport, so they will be removed."
        : "Distances will become times, and pace and power targets will be removed.",
    confirmLabel: "Change sport",
});

export default function SportField({ form: { values, setValue } }) {
    async function choose(sport) {
        if (sport === values.sport) return;
        const steps = stepsInSport(values, sport);
        const keepsAll = JSON.stringify(steps) === JSON.stringify(values.steps);
        if (!keepsAll && !(await confirm(questionFor(sport)))) return;
        for (const [name, value] of Object.entries({ sport, steps })) setValue(name, value, { shouldDirty: true });
    }

    return (
        <FieldFrame label="Sport">
            <ChipRow label="Sport" options={SPORTS_OFFERED} value={values.sport} onChange={choose} />
        </FieldFrame>
    );
}
