// What was typed in at Strava has no file, only its row in activities.csv.
import moment from "moment";
import { LONGEST_ACTIVITY_SEC, statedFigures } from "../../analysis/statedFigures.js";
import sportFromWords from "../sportFromWords.js";

const DATE_FORMATS = ["MMM D, YYYY, h:mm:ss A", "D MMM YYYY, HH:mm:ss"];

function instantOf(text = "") {
    return moment.utc(text.replace(/\s+/g, " ").replace("Sept", "Sep").trim(), DATE_FORMATS, "en", true).valueOf();
}

/**
 * The draft of a row, given by its English headings, or null if its date or time cannot be read. Of two columns
 * with one heading the row must hold the later, which is in metres and seconds.
 */
export default function typedDraft(row) {
    const [startAt, elapsedSec] = [instantOf(row["Activity Date"]), Number(row["Elapsed Time"] || row["Moving Time"])];
    if (!(startAt > 0 && elapsedSec >= 1 && elapsedSec <= LONGEST_ACTIVITY_SEC && "Moving Time" in row)) return null;
    const totals = statedFigures({
        movingSec: Number(row["Moving Time"]),
        distanceM: Number(row.Distance),
        elevGainM: Number(row["Elevation Gain"]) || null,
    });
    return {
        ...sportFromWords(row["Activity Type"]),
        ...{
            startAt,
            utcOffsetMin: null,
            source: "manual",
            externalId: `strava-${Number(row["Activity ID"]) || startAt}`,
        },
        ...{ samples: null, pauses: [], laps: [], segments: [], totals: { ...totals, elapsedSec }, details: null },
        title: row["Activity Name"],
        choices: { notes: row["Activity Description"] },
    };
}
