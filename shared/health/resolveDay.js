import { IMPORT_SOURCES, MEASURE_NAMES } from "./measures.js";

const isSdnn = (reading) => Number(reading.method === "sdnn");

/** The newest imported reading of a measure, with its source. rMSSD goes before SDNN, so that days stay comparable. */
export function importedReading(document, measure) {
    const [best] = IMPORT_SOURCES.filter((source) => document?.[source]?.[measure])
        .map((source) => ({ ...document[source][measure], source }))
        .sort((a, b) => isSdnn(a) - isSdnn(b) || b.at - a.at);
    return best ?? null;
}

/** A stored day as one value a measure, with `sources: { [measure]: { source, at } }`. What was typed wins. */
export function resolveDay(document) {
    const day = { date: document.date, sources: {} };
    for (const measure of MEASURE_NAMES) {
        const typed = document.manual?.[measure];
        const isTyped = Number.isFinite(typed?.value);
        const reading = isTyped ? { ...typed, source: "manual" } : importedReading(document, measure);
        day[measure] = reading?.value ?? null;
        if (measure === "hrvMs") day.hrvMethod = reading?.method ?? null;
        if (reading) day.sources[measure] = { source: reading.source, at: reading.at };
    }
    return day;
}
