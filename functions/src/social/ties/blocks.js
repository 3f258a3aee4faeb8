import { HttpsError } from "firebase-functions/v2/https";
import { linkPath } from "../../../../shared/coaching/links.js";
import { commentsWrittenTo, inboxItemsFrom, kudosGivenTo, likesGivenTo } from "../../../../shared/queries/social.js";
import { followPath, MOST_BLOCKED } from "../../../../shared/social/circle.js";
import { formatNumber } from "../../../../shared/units/format.js";
import closeLinks from "../../coaching/closeLinks.js";
import readDocument from "../../common/readDocument.js";
import deleteMatching from "../deleteMatching.js";
import changeFollow from "./changeFollow.js";
import { changeCircle, readCircle } from "./circles.js";
import requireAthletes from "./requireAthletes.js";

const everythingGiven = (uid, recipientId) => [
    kudosGivenTo({ uid, recipientId }),
    likesGivenTo({ uid, recipientId }),
    commentsWrittenTo({ uid, recipientId }),
    inboxItemsFrom({ uid: recipientId, actorId: uid }),
];

export async function startBlock(context, uid, athleteId) {
    const { db } = context;
    await db.runTransaction(async (transaction) => {
        await requireAthletes(db, transaction, uid, athleteId);
        const [circle, ...follows] = await Promise.all([
            readCircle(db, uid, transaction),
            readDocument(db, followPath(uid, athleteId), transaction),
            readDocument(db, followPath(athleteId, uid), transaction),
        ]);
        if (circle.blocked.length >= MOST_BLOCKED) {
            throw new HttpsError("resource-exhausted", `You can block at most ${formatNumber(MOST_BLOCKED)} athletes.`);
        }
        const linkPaths = [linkPath(uid, athleteId), linkPath(athleteId, uid)];
        const links = await Promise.all(linkPaths.map((path) => readDocument(db, path, transaction)));
        closeLinks(context, transaction, links);
        for (const follow of follows.filter(Boolean)) changeFollow(context, transaction, follow, null);
        changeCircle(db, transaction, uid, athleteId, { blocked: true });
        changeCircle(db, transaction, athleteId, uid, { blockedBy: true });
    });
    const exchanged = [...everythingGiven(uid, athleteId), ...everythingGiven(athleteId, uid)];
    await Promise.all(exchanged.map((spec) => deleteMatching(db, spec)));
}

export function endBlock({ db }, uid, athleteId) {
    return db.runTransaction(async (transaction) => {
        const { blocked } = await readCircle(db, uid, transaction);
        if (!blocked.includes(athleteId)) return;
        changeCircle(db, transaction, uid, athleteId, { blocked: false });
        changeCircle(db, transaction, athleteId, uid, { blockedBy: false });
    });
}
