import { athletePath, profilePath } from "../../../shared/account/paths.js";
import { activityPath } from "../../../shared/activities/paths.js";
import { activitiesOwnedBy, handlesOf, tombstonesOf } from "../../../shared/queries/account.js";
import buildQuery from "../common/buildQuery.js";
import { unlessUserIsGone } from "./authUsers.js";

const PAGE_SIZE = 20;

/** Children first: were the parent gone, an interrupted erasure could not find them again. */
async function eraseTree({ db }, { ref }) {
    for (const children of await ref.listCollections()) await db.recursiveDelete(children);
    await ref.delete();
}

// A deleted activity leaves its samples until its trigger has run.
const eraseLeftovers = (context, { id }, uid) =>
    id.startsWith(`${uid}_`) && eraseTree(context, { ref: context.db.doc(activityPath(id)) });

// These go after the domains' rows, which may still need to read them.
const OWN_RECORDS = [
    { query: activitiesOwnedBy },
    { query: tombstonesOf, release: eraseLeftovers },
    { query: handlesOf },
    { path: profilePath },
    { path: athletePath },
];

async function eraseRow(context, uid, { path, query, release }) {
    if (path) return (release ?? eraseTree)(context, await context.db.doc(path(uid)).get(), uid);

    const firstPage = buildQuery(context.db, query({ uid })).limit(PAGE_SIZE);
    let { docs } = await firstPage.get();
    while (docs.length > 0) {
        // Releases run one by one, because they often correct the same counter.
        if (release) for (const snapshot of docs) await release(context, snapshot, uid);
        else await Promise.all(docs.map((snapshot) => eraseTree(context, snapshot)));
        ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
    }
}

/**
 * Removes everything that `accountData` lists, the user's own records, and then the auth user. A row is
 * `{ path(uid) }` or `{ query({ uid }) }`, with a `release` where plain deletion would not do. Safe to run again.
 */
export default async function eraseAccount(context, uid, accountData) {
    for (const row of [...accountData, ...OWN_RECORDS]) await eraseRow(context, uid, row);
    await context.auth.deleteUser(uid).catch(unlessUserIsGone);
    await context.db.doc(`erasures/${uid}`).delete();
}
