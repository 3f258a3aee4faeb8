import { athletePath } from "../../../shared/account/paths.js";
import combineReadings from "../../../shared/files/combineReadings.js";
import FileError from "../../../shared/files/FileError.js";
import { DAY_MS } from "../../../shared/time/days.js";
import readDocument from "../common/readDocument.js";
import storeHealthReadings from "../health/storeHealthReadings.js";
import importFile from "./importFile.js";
import WatchError from "./WatchError.js";

const OPEN_DAYS = 7;
const SKIPPED_KEPT = 5;
const LONGEST_OWED_MS = 30 * DAY_MS;

const endsTheSync = ({ waitMs, failure }) => waitMs > 0 || failure === "expired" || failure === "notConnected";

function reasonToSkip(error, owedMs) {
    if (error instanceof FileError || error instanceof RangeError) return error.message;
    return owedMs > LONGEST_OWED_MS ? "The platform has failed to deliver this file for a month." : null;
}

async function storeDays(context, { id: uid, connectedAt }, days) {
    let changedDays = 0;
    for (const isHistory of [true, false]) {
        const readings = days.filter(({ measuredAt }) => isHistory === measuredAt < connectedAt);
        changedDays += await storeHealthReadings(context, { uid, readings, isHistory });
    }
    return changedDays;
}

/**
 * Imports files and summaries, counts what was new in `tally`, and resolves with the link's new progress. A day comes
 * in several files, so the latest days stay open for more. A file that fails is owed, or skipped if it can never be read.
 */
export default async function importItems(context, { ask, link, tally }, items) {
    if (items.length === 0) return {};
    const athlete = await readDocument(context.db, athletePath(link.id));
    if (!athlete) throw new WatchError("notConnected");
    const now = context.clock.now();
    const days = new Map(link.openDays.map((reading) => [reading.date, reading]));
    const owedFiles = link.owedFiles.filter((owed) => !items.some(({ id }) => id === owed.id));
    const skipped = [...link.skipped];

    async function takeFile({ type, id, owedSince = now }) {
        try {
            const bytes = await ask("downloadFile", id);
            const { added, readings } = await importFile(context, { athlete, connectedAt: link.connectedAt }, bytes);
            tally.activities += added;
            for (const reading of readings) days.set(reading.date, combineReadings(days.get(reading.date), reading));
        } catch (error) {
            if (endsTheSync(error)) throw error;
            const reason = reasonToSkip(error, now - owedSince);
            if (reason) skipped.push({ at: now, reason });
            else owedFiles.push({ type, id, owedSince });
        }
    }

    for (const item of items) {
        if (item.type === "file") await takeFile(item);
        if (item.type === "summary") days.set(item.reading.date, { ...days.get(item.reading.date), ...item.reading });
    }

    const readings = [...days.values()].sort((a, b) => a.date.localeCompare(b.date));
    const changed = readings.filter((reading) => !link.openDays.includes(reading));
    tally.healthDays += await storeDays(context, link, changed);
    return { openDays: readings.slice(-OPEN_DAYS), owedFiles, skipped: skipped.slice(-SKIPPED_KEPT) };
}
