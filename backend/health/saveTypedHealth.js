import { importedReading } from "../../shared/health/resolveDay.js";
import { latestWeighing } from "../../shared/health/weight.js";
import updateAthlete from "../account/updateAthlete.js";
import { connection } from "../connection.js";
import saveHealthReadings from "./saveHealthReadings.js";

/** Saves the `changes` of a form opened on the day's `document`. `days` are the resolved days as they stood before. */
export default async function saveTypedHealth({ date, changes, document, days, today }) {
    // Later than what is being corrected, even on a phone whose clock is behind.
    const typedTimes = Object.values(document?.manual ?? {}).map(({ at }) => at + 1);
    const measuredAt = Math.max(connection.clock.now(), ...typedTimes);
    await saveHealthReadings([{ ...changes, date, measuredAt }], "manual");

    if (changes.weightKg === undefined || date < latestWeighing(days, today)?.date) return;
    const weightKg = changes.weightKg ?? importedReading(document, "weightKg")?.value;
    const latest = latestWeighing([...days.filter((day) => day.date !== date), { date, weightKg }], today);
    if (latest) await updateAthlete({ weightKg: latest.weightKg });
}
