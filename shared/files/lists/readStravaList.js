import Papa from "papaparse";
import FileError from "../FileError.js";
import { baseName } from "../fileNames.js";
import stravaColumns, { TOP_ROWS, isHeadings } from "./stravaColumns.js";
import stravaDate from "./stravaDate.js";
import sportInEnglish from "./stravaSports.js";
import stravaTotals from "./stravaTotals.js";
import typedDraft from "./typedDraft.js";

const UNKNOWN_LANGUAGE =
    "It was typed in, and activities.csv is in a language that Tercet does not know. Set Strava to English and request a new archive.";
// A spreadsheet rounds a long id to "1.12E+10", which many then share.
const WHOLE_ID = /^\d+(\.0)?$/;

function tableOf(text) {
    const lines = text.replace(/\r\n?/g, "\n");
    const parse = (delimiter = ",", preview = 0) =>
        Papa.parse(lines, { delimiter, preview, skipEmptyLines: "greedy", transform: (cell) => cell.trim() });
    const { data, errors } = parse([";", "\t"].find((delimiter) => parse(delimiter, TOP_ROWS).data.some(isHeadings)));
    const fault = errors.find(({ type }) => type === "Quotes");
    if (fault) throw new FileError(`Its row ${fault.row + 1} has a stray quotation mark.`);
    return data;
}

function draftOf(listing, { id: [id], date: [date = ""], ...figures }) {
    const startAt = stravaDate(date);
    const externalId = `strava-${WHOLE_ID.test(id) ? Number(id) : startAt}`;
    return typedDraft(listing, { startAt, externalId, totals: stravaTotals(figures) });
}

/** Adds the rows of Strava's activities.csv to the listings. */
export default function readStravaList(text, { byName, typed }, hasFiles) {
    const { rows, places, width, language } = stravaColumns(tableOf(text));
    const uneven = rows.find((cells) => cells.length !== width && cells.some((cell) => WHOLE_ID.test(cell)));
    if (uneven) throw new FileError(`Its row "${uneven[0]}" has ${uneven.length} cells under ${width} headings.`);
    // Every row would pass for a typed entry, and double its file.
    if (hasFiles && places.file.length === 0) throw new FileError("It has no column that names each activity's file.");

    for (const cells of rows.filter(({ length }) => length === width)) {
        const filled = ([column, each]) => [column, each.map((place) => cells[place]).filter(Boolean)];
        const row = Object.fromEntries(Object.entries(places).map(filled));
        const [title, named, notes, path] = [row.title, row.type, row.notes, row.file].map((each) => each?.[0] ?? "");
        const type = language === "English" ? named : sportInEnglish(named);
        const listing = {
            title,
            type: (type ?? named).normalize("NFKC"),
            notes,
            media: row.media[0]?.split("|").map(baseName) ?? [],
        };
        function toDraft() {
            if (language === "unknown") throw new FileError(UNKNOWN_LANGUAGE);
            return draftOf(listing, row);
        }
        if (path) byName.set(baseName(path), listing);
        // With neither, it is a spreadsheet's row of sums or units.
        else if (title || row.date?.[0])
            typed.push({ ...listing, title: title || cells[0], toDraft, unknownSport: type === null && named });
    }
}
