// Strava and Garmin keep titles, descriptions and corrected sports in lists beside the files, not in them.
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import { z } from "zod/v3";
import { baseName } from "../fileNames.js";
import { MAX_XML_BYTES, checkSize } from "../limits.js";
import typedDraft from "./typedDraft.js";
import { entryBytes } from "./zipEntries.js";

const words = z.string().catch("");
const garminRow = z.object({
    beginTimestamp: z.number().catch(0),
    name: words,
    description: words,
    activityType: words,
});
const garminSchema = z.array(z.object({ summarizedActivitiesExport: z.array(garminRow) }));

// The headings are in the athlete's language, so unless they are English a column is found by its usual place.
const STRAVA_COLUMNS = { "Activity Name": 2, "Activity Type": 3, "Activity Description": 4 };

function addStravaRows(text, { byName, typed }) {
    const options = { skipEmptyLines: "greedy", transform: (cell) => cell.trim() };
    const [headings, ...rows] = Papa.parse(text.replace(/\r\n/g, "\n"), options).data;
    const isEnglish = headings.some((heading) => Object.hasOwn(STRAVA_COLUMNS, heading));
    const columns = Object.entries(STRAVA_COLUMNS).map(([name, usual]) => (isEnglish ? headings.indexOf(name) : usual));
    for (const cells of rows) {
        const [title, type, notes] = columns.map((column) => cells[column] ?? "");
        const rest = cells.filter((_, column) => !columns.includes(column));
        const path = rest.find((cell) => cell.startsWith("activities/"));
        const headed = () => Object.fromEntries(headings.map((heading, column) => [heading, cells[column]]));
        if (path) byName.set(baseName(path), { title, type, notes });
        else typed.push({ title: title || cells[0], draft: typedDraft(headed()) });
    }
}

function addGarminRows(text, { byStart }) {
    for (const row of garminSchema.parse(JSON.parse(text)).flatMap((part) => part.summarizedActivitiesExport)) {
        // A race's first leg starts when the race does.
        if (byStart.get(row.beginTimestamp)?.type === "multi_sport") continue;
        byStart.set(row.beginTimestamp, { title: row.name, type: row.activityType, notes: row.description });
    }
}

const READERS = [
    [/(^|\/)activities\.csv$/, addStravaRows],
    [/(^|\/)(?!\._)[^/]*summarizedActivities\.json$/, addGarminRows],
];

/**
 * What an archive's lists say: rows `{ title, type, notes }` by a file's name or an activity's start, the activities
 * that were `typed` and have no file, and the names of the lists that are `unreadable`.
 */
export default async function readListings(source, entries) {
    const listings = { byName: new Map(), byStart: new Map(), typed: [], unreadable: [] };
    for (const [pattern, addRows] of READERS) {
        for (const entry of entries.filter(({ path }) => pattern.test(path))) {
            try {
                checkSize(entry.size, MAX_XML_BYTES);
                addRows(legacyHookDecode(await entryBytes(source, entry)), listings);
            } catch {
                listings.unreadable.push(baseName(entry.path));
            }
        }
    }
    return listings;
}
