// What a viewer may read of other athletes, as far as their ties decide it. The rules have the last word.
import { isActive } from "../coaching/links.js";
import { EMPTY_CIRCLE, isBlockedWith } from "../social/circle.js";

const RECORDS = /users\/([^/"]+)\/(health)?/;
const ACTIVITIES = /(?:activities\/|"activities".*"ownerId","(?:==|in)",\[?")([^/"_]+)/;

/** Whose `part` ("activities", "training" or "health") a document path or a query as JSON asks for; otherwise null. */
export function askedForBy(key) {
    const [, athleteId, health] = key.match(RECORDS) ?? [];
    if (athleteId) return { ownerId: athleteId, part: health ? "health" : "training" };
    const [, ownerId] = key.match(ACTIVITIES) ?? [];
    return ownerId ? { ownerId, part: "activities" } : null;
}

/** "granted", "barred", or "public" where only the athlete's public activities can be read. */
export function accessTo({ ownerId, part }, { uid, circle, coachLinks }) {
    if (ownerId === uid) return "granted";
    const link = coachLinks.find((each) => each.athleteId === ownerId && isActive(each));
    if (link && (part !== "health" || link.sharesHealth)) return "granted";
    const ties = { ...EMPTY_CIRCLE, ...circle };
    if (part !== "activities" || isBlockedWith(ties, ownerId)) return "barred";
    return ties.following.includes(ownerId) ? "granted" : "public";
}
