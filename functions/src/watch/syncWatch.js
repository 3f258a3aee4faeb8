import { isDeepStrictEqual } from "node:util";
import { historyStart } from "../../../shared/watch/connection.js";
import changeLink from "./changeLink.js";
import importItems from "./importItems.js";
import WatchError from "./WatchError.js";
import withPlatform from "./withPlatform.js";

// With this many files failing, the fault is the platform's, and the list waits where it is.
const MOST_OWED = 100;

const placeOf = ({ cursor, owedFiles }) => ({ cursor, owedFiles });

/** Of two syncs that took the same step, the first moves the link on, and the other goes on from there. */
const saveProgress = (context, link, progress) =>
    changeLink(context, link, (stored) =>
        isDeepStrictEqual(placeOf(stored), placeOf(link))
            ? { link: progress, connection: progress.skipped && { skipped: progress.skipped } }
            : null,
    );

async function catchUp(context, { ask, link: opened, tally }) {
    let link = opened;
    let page;
    do {
        page = await ask("listChanges", { cursor: link.cursor, since: historyStart(link.connectedAt) });
        if (page.cursor === link.cursor) break;
        const progress = await importItems(context, { ask, link, tally }, page.items);
        if (progress.owedFiles?.length > MOST_OWED) break;
        link = await saveProgress(context, link, { ...progress, cursor: page.cursor });
    } while (page.hasMore);

    const owedBefore = link.owedFiles.filter((owed) => opened.owedFiles.some(({ id }) => id === owed.id));
    if (owedBefore.length > 0) {
        link = await saveProgress(context, link, await importItems(context, { ask, link, tally }, owedBefore));
        if (link.owedFiles.length === 0) return catchUp(context, { ask, link, tally });
    }
    if (link.owedFiles.length > 0) throw new WatchError("platform", `${link.owedFiles.length} files are still owed.`);
}

/**
 * Imports what the platform has that is new, and resolves with `{ failure, activities, healthDays }`. The cursor moves
 * only past what is stored or noted as owed, so a sync can stop anywhere and lose nothing.
 */
export default async function syncWatch(context, uid) {
    const tally = { activities: 0, healthDays: 0 };
    const { failure } = await withPlatform(context, uid, async (ask, link) => {
        const show = (connection) => changeLink(context, link, () => ({ connection }));
        try {
            await catchUp(context, { ask, link, tally });
        } catch (error) {
            if (error.failure !== "expired") await show({ isBehind: true });
            throw error;
        }
        await show({ isBehind: false, lastSyncAt: context.clock.now() });
    });
    return { failure, ...tally };
}
