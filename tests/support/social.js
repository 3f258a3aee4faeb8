import addActivity from "../../dev/seed/addActivity.js";
import readDocument from "../../functions/src/common/readDocument.js";
import readRows from "../../functions/src/common/readRows.js";
import { inboxItems } from "../../shared/queries/social.js";
import { typedDraft } from "./drafts.js";
import { callAs, isolatedContext, newAthlete } from "./server.js";

/** `follow(context, follower, followee)` makes one account an approved follower of another. */
export * from "../../dev/seed/socialActions.js";

/** Stores a run at 5:00/km without samples. `fields` are those of the Save form, such as title and visibility. */
export function addRun(context, athlete, { startAt = context.clock.now(), distanceM = 5000, ...fields } = {}) {
    const draft = typedDraft("running", { elapsedSec: distanceM * 0.3, distanceM }, { startAt });
    return addActivity(context, { draft, athlete, fields });
}

/** A project of its own with `count` athletes, and short ways to act in it and look into it. */
export async function openCommunity(count, overrides) {
    const context = isolatedContext(overrides);
    const athletes = await Promise.all(Array.from({ length: count }, () => newAthlete(context)));
    const inboxOf = ({ id: uid }) => readRows(context.db, inboxItems({ uid }));
    return {
        context,
        athletes,
        inboxOf,
        newsOf: async (athlete) => (await inboxOf(athlete)).map(({ kind }) => kind).sort(),
        read: (path) => readDocument(context.db, path),
        call: (caller, name, other, input) =>
            callAs(context, caller.id, name, { ...(other && { athleteId: other.id }), ...input }),
    };
}
