import { completedExercises } from "../../../shared/recording/strength.js";
import Banner from "../common/Banner.js";

const tickAll = ({ name, sets }) => ({ name, sets: sets.map((set) => ({ ...set, done: true })) });

/** Sets are filled in from last time, so an unticked one may never have been lifted. The athlete decides. */
export default function UntickedSets({ exercises = [], onInclude }) {
    const count = exercises.flatMap(({ sets }) => sets).filter((set) => !set.done && set.reps > 0).length;
    if (count === 0) return null;
    return (
        <Banner
            tone="warning"
            message={
                count === 1
                    ? "1 set was not ticked and is left out."
                    : `${count} sets were not ticked and are left out.`
            }
            action={{ label: "Include", onPress: () => onInclude(completedExercises(exercises.map(tickAll))) }}
        />
    );
}
