// The recording log: one JSON array a line, each starting with its number. Fixes are nearly all of a log,
// so they are stored by position; every other event is stored as it is.

export const LOG_VERSION = 1;

const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;

/**
 * A write can be cut off midway. The line break comes first so that it cannot spoil the next one, and the text is ASCII
 * because iOS refuses to read a whole file that holds half a character.
 */
export function encodeEvent(number, event) {
    const row =
        event.type === "fix"
            ? [number, event.at, event.lat, event.lng, event.accuracyM, event.altitudeM, event.speedMps]
            : [number, event];
    return `\n${JSON.stringify(row).replace(/[^ -~]/g, escaped)}`;
}

function parseLine(line) {
    try {
        const row = JSON.parse(line);
        return Array.isArray(row) ? row : null;
    } catch {
        return null;
    }
}

/** Visits each event once and returns the next free number. Torn lines, and lines that a retry repeated, are skipped. */
export function readEvents(text, visit) {
    let nextNumber = 0;
    for (const line of text.split("\n")) {
        const row = parseLine(line);
        if (row === null || row[0] < nextNumber) continue;
        nextNumber = row[0] + 1;
        if (row.length === 2) visit(row[1]);
        else
            visit({
                type: "fix",
                at: row[1],
                lat: row[2],
                lng: row[3],
                accuracyM: row[4],
                altitudeM: row[5],
                speedMps: row[6],
            });
    }
    return nextNumber;
}
