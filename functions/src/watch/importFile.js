import FileError from "../../../shared/files/FileError.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import { DAY_MS } from "../../../shared/time/days.js";
import arrivalFields from "../../../shared/watch/arrivalFields.js";
import readRows from "../common/readRows.js";
import storeImportedActivity from "../files/storeImportedActivity.js";

/** Stores a file's activities. Resolves with how many were new, and with its health readings. */
export default async function importFile(context, { athlete, connectedAt }, bytes) {
    const { activities, health } = readWorkoutFile(bytes, { timeZone: athlete.timeZone });
    let added = 0;
    for (const found of activities) {
        if (found.startAt === null || found.startAt > context.clock.now() + DAY_MS) {
            throw new FileError("This workout has no date that can be true. Import its file to give it one.");
        }
        const draft = { ...found, source: "watch" };
        const fields = await arrivalFields((spec) => readRows(context.db, spec), { draft, athlete, connectedAt });
        if (await storeImportedActivity(context, { draft, athlete, fields })) added += 1;
    }
    return { added, readings: health };
}
