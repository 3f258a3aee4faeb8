import saveHealthReadings from "../../../backend/health/saveHealthReadings.js";
import { DAY_MS, localDay } from "../../../shared/time/days.js";
import dailyReadings, { DAILY_KINDS } from "../../../shared/watch/dailyReadings.js";

/** The time that the new samples cover, and each kind's mark after them. */
async function findChanges({ reader, link, since }, kinds) {
    const found = { from: Infinity, to: -Infinity, marks: {} };
    for (const kind of kinds) {
        let page = { mark: link.marks[kind], hasMore: true };
        while (page.hasMore) {
            page = await reader.readChanges(kind, page.mark, since);
            found.from = Math.min(found.from, ...page.items.map(({ from }) => from));
            found.to = Math.max(found.to, ...page.items.map(({ to }) => to));
        }
        found.marks[kind] = page.mark;
    }
    return found;
}

/** A night arrives in pieces and from several sources, so each day that has news is worked out whole again. */
async function readDays({ reader, athlete: { timeZone } }, kinds, { from, to }) {
    const around = { from: from - 2 * DAY_MS, to: to + 3 * DAY_MS };
    const samples = await Promise.all(kinds.map(async (kind) => [kind, await reader.readSamples(kind, around)]));
    const [firstDay, lastDay] = [localDay(from, timeZone), localDay(to + DAY_MS, timeZone)];
    return dailyReadings(Object.fromEntries(samples), timeZone).filter(
        ({ date }) => date >= firstDay && date <= lastDay,
    );
}

/** Imports the health samples written since the last read, and resolves with the number of days that they touch. */
export default async function importStoreDays(sync) {
    const kinds = DAILY_KINDS.filter((kind) => sync.reader.kinds.includes(kind));
    const { marks, ...span } = await findChanges(sync, kinds);
    const readings = span.from <= span.to ? await readDays(sync, kinds, span) : [];
    await sync.takeTurn();
    const dayCount = await saveHealthReadings(readings, "healthStore", { isHistory: !sync.link.lastSyncAt });
    await sync.saveMarks(marks);
    return dayCount;
}
