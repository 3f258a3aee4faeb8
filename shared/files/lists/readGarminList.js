import { z } from "zod/v3";
import { MINUTE_MS } from "../../time/days.js";
import FileError from "../FileError.js";
import typedDraft from "./typedDraft.js";

// Garmin's own factor.
const KILOJOULES_PER_KCAL = 4.19;

const words = z.string().catch("");
// Zero where a row lacks it, and NaN where it is no number.
const figure = z.unknown().transform((value) => Number(value ?? 0));
// Times are in milliseconds, lengths in centimetres, and "calories" in kilojoules.
const FIGURES = [
    ...["activityId", "parentId", "deviceId", "startTimeGmt", "startTimeLocal", "beginTimestamp", "startLatitude"],
    ...["duration", "distance", "elevationGain", "avgHr", "maxHr", "avgPower", "maxSpeed", "calories"],
];
const rowSchema = z.object({
    ...{ name: words, description: words, activityType: words },
    ...Object.fromEntries(FIGURES.map((name) => [name, figure])),
    elapsedDuration: z.unknown(),
});
const listSchema = z.array(z.object({ summarizedActivitiesExport: z.array(rowSchema) }));

/** No field says so. A typed entry has no device and no elapsed time; old recordings lack both, but have peaks. */
const isTyped = ({ deviceId, parentId, startLatitude, elapsedDuration, maxSpeed, maxHr }) =>
    !deviceId && !parentId && (elapsedDuration === 0 || !(startLatitude || maxSpeed || maxHr));

function draftOf(listing, row) {
    const { startAt } = listing;
    const unreadable = FIGURES.find((name) => Number.isNaN(row[name]));
    if (unreadable) throw new FileError(`Its ${unreadable} in Garmin's list is not a number.`);
    const offsetMin = Math.round((row.startTimeLocal - startAt) / MINUTE_MS);
    return typedDraft(listing, {
        startAt,
        utcOffsetMin: Math.abs(offsetMin) <= 14 * 60 ? offsetMin : null,
        externalId: `garmin-${row.activityId || startAt}`,
        totals: {
            elapsedSec: row.duration / 1000,
            distanceM: row.distance / 100,
            elevGainM: row.elevationGain / 100,
            avgHr: row.avgHr,
            avgPowerW: row.avgPower,
            kcal: Math.round(row.calories / KILOJOULES_PER_KCAL),
        },
    });
}

/** Adds the rows of one of Garmin's summarizedActivities.json files to the listings. */
export default function readGarminList(text, { byStart, typed }) {
    for (const row of listSchema.parse([JSON.parse(text)].flat()).flatMap((part) => part.summarizedActivitiesExport)) {
        // A race has no beginTimestamp, and elsewhere it may have milliseconds that the file lacks.
        const startAt = row.startTimeGmt || row.beginTimestamp;
        const listing = { title: row.name, type: row.activityType, notes: row.description, startAt };
        if (isTyped(row)) typed.push({ ...listing, toDraft: () => draftOf(listing, row) });
        // A race's first leg starts when the race does.
        else if (byStart.get(startAt)?.type !== "multi_sport") byStart.set(startAt, listing);
    }
}
