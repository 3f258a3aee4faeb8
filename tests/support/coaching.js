import { trackRepeats } from "../../dev/seed/demoWorkouts.js";
import { lappedRun } from "./drafts.js";

export { addPlan, linkCoach } from "../../dev/seed/coachingActions.js";

/** 2 km, 2 × (800 m at 3:55–4:05, 300 m), 1.5 km. */
export const TWO_REPEATS = trackRepeats({ times: 2, paceSec: 240 });

/** A run of TWO_REPEATS whose first interval is on target and whose second is too slow. */
export const twoRepeatsRun = (more) =>
    lappedRun(
        [
            [800, 2.5, "warmup"],
            [192, 800 / 192, "interval"],
            [150, 2, "recovery"],
            [216, 800 / 216, "interval"],
            [150, 2, "recovery"],
            [600, 2.5, "cooldown"],
        ],
        more,
    );
