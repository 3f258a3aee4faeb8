import { EARLIEST_DAY } from "../../activities/workoutForm.js";
import { statedFigures } from "../../analysis/statedFigures.js";
import FileError from "../FileError.js";
import sportFromWords from "../sportFromWords.js";

/** The draft of what was typed in at Strava or Garmin, which has no file but only its row in a list. */
export default function typedDraft({ title, type, notes }, { totals: { elapsedSec, ...figures }, ...identity }) {
    if (identity.startAt < Date.parse(EARLIEST_DAY))
        throw new FileError("Its row in the archive's list has no date after 1970.");
    if (!(elapsedSec >= 1)) throw new FileError("Its row in the archive's list has no duration.");
    return {
        ...sportFromWords(type),
        ...{ source: "manual", utcOffsetMin: null, ...identity },
        ...{ samples: null, pauses: [], laps: [], segments: [], details: null },
        // A form's empty box is listed as zero.
        totals: { ...statedFigures({ ...figures, elevGainM: figures.elevGainM || null }), elapsedSec },
        title,
        choices: { notes },
    };
}
