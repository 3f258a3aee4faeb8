import { HISTORY_DAYS } from "../watch/connection.js";

export default {
    watchSync: {
        title: "Watch sync",
        text:
            "Workouts, sleep, HRV, resting heart rate and weight arrive by themselves. New workouts get your default " +
            `visibility; those of the ${HISTORY_DAYS} days before you connected stay private. ` +
            "A workout that arrives in several ways is counted once.",
    },
};
