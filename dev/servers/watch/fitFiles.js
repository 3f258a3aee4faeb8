import { FitBaseType, FitEncoder } from "fit-file-parser";
import activityDocuments from "../../../shared/activities/activityDocuments.js";
import { ownAnalysisPath } from "../../../shared/activities/paths.js";
import { FIT_EPOCH_SEC } from "../../../shared/files/fit/fitUnits.js";
import createFitWriter from "../../../shared/files/fit/fitWriter.js";
import { SUMMARY_MESSAGES } from "../../../shared/files/fit/messageNumbers.js";
import { writeActivityMessages } from "../../../shared/files/fit/writeFitActivity.js";
import { USUAL_ATHLETE } from "../../logins.js";

const SLEEP_FILE = 49;
const LEVELS = { awake: 1, light: 2, deep: 3, rem: 4 };

export function activityFile(draft, timeZone) {
    const athlete = { ...USUAL_ATHLETE, timeZone };
    const [{ data: activity }, ...below] = activityDocuments({ id: "watch", draft, athlete, now: draft.startAt });
    const { body } = below.find(({ path }) => path === ownAnalysisPath("watch")).data;
    const writer = createFitWriter("activity", draft.startAt);
    writeActivityMessages(writer, activity, { ...draft, body });
    return writer.close();
}

/** Each row closes a stage, so the first one only opens the night. */
export function sleepFile(stages) {
    const encoder = new FitEncoder();
    const choice = (value) => ({ number: 0, baseType: FitBaseType.Enum, size: 1, value });
    encoder.writeMessage(SUMMARY_MESSAGES.file_id, [choice(SLEEP_FILE)], 0);
    for (const { stage, to } of [{ stage: "awake", to: stages[0].from }, ...stages]) {
        const time = {
            number: 253,
            baseType: FitBaseType.Uint32,
            size: 4,
            value: Math.ceil(to / 1000) - FIT_EPOCH_SEC,
        };
        encoder.writeMessage(SUMMARY_MESSAGES.sleep_level, [time, choice(LEVELS[stage])], 1);
    }
    return encoder.close();
}
