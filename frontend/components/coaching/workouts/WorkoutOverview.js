import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import WorkoutHeadline from "./WorkoutHeadline.js";
import WorkoutShape from "./WorkoutShape.js";

/** The top of a plan's or a template's screen. */
export default function WorkoutOverview({ workout, caption, children }) {
    return (
        <Band role="region" aria-label="Overview">
            <WorkoutHeadline workout={workout} caption={caption} />
            {Boolean(workout.notes) && (
                <AppText variant="paragraph" selectable>
                    {workout.notes}
                </AppText>
            )}
            <WorkoutShape workout={workout} />
            {children}
        </Band>
    );
}
