// A Strava archive keeps titles, descriptions and corrected sports in activities.csv, not in the files.
import { strFromU8 } from "fflate";
import Papa from "papaparse";
import { withCadenceInSteps } from "../drafts/cadence.js";
import { baseName } from "../fileNames.js";
import sportFromWords from "../sportFromWords.js";

export const LISTING_NAME = "activities.csv";

/** Each file's name, mapped to its row. The headings are in the athlete's language, so columns go by their place. */
export function readListing(bytes) {
    const listing = new Map();
    for (const [, , title, type, notes, ...rest] of Papa.parse(strFromU8(bytes)).data) {
        const path = rest.find((cell) => cell.startsWith("activities/"));
        if (path) listing.set(baseName(path), { title, type, notes });
    }
    return listing;
}

export function withListing(draft, { title, type, notes }) {
    const { sport, indoor, assisted } = sportFromWords(type);
    const titled = { ...draft, title: title || draft.title, choices: { notes, ...draft.choices } };
    if (sport === "other" || draft.segments.length > 0) return titled;
    if (sport === draft.sport)
        return { ...titled, indoor: indoor || draft.indoor, assisted: assisted || draft.assisted };
    return withCadenceInSteps({ ...titled, sport, indoor: indoor || draft.indoor, assisted, details: null });
}
