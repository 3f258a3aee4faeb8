import { standingsInClub } from "../../../../shared/queries/social.js";
import { CLUB, groupPath, membershipPath } from "../../../../shared/social/groups.js";
import buildQuery from "../../common/buildQuery.js";
import readDocument from "../../common/readDocument.js";
import settleTally from "../settleTally.js";
import { challengeBoard, clubBoard, shownPeriods } from "./boards.js";
import handOnGroup from "./handOnGroup.js";
import scoreBoard from "./scoreBoard.js";

async function enterBoards({ db, clock }, kind, groupId, uid) {
    const group = await readDocument(db, groupPath(kind, groupId));
    if (!group) return;
    const boards =
        kind === CLUB
            ? shownPeriods(clock.now()).map((period) => clubBoard(group, uid, period))
            : [challengeBoard(group, uid)];
    await Promise.all(boards.map((board) => scoreBoard(db, board)));
}

/** Resolves to whether the athlete is a member. If not, their places on the group's boards have been cleared. */
function clearUnlessMember(db, kind, groupId, uid) {
    const membership = membershipPath(kind, groupId, uid);
    const traces = [db.collection(`${membership}/shares`)];
    if (kind === CLUB) traces.push(buildQuery(db, standingsInClub({ clubId: groupId, uid })));
    return db.runTransaction(async (transaction) => {
        if (await readDocument(db, membership, transaction)) return true;
        const found = await Promise.all(traces.map((query) => transaction.get(query)));
        for (const { ref } of found.flatMap(({ docs }) => docs)) transaction.delete(ref);
        return false;
    });
}

/** Makes a club or challenge agree with whether the athlete is in it now. */
export default async function settleMembership(context, kind, groupId, uid) {
    const { db } = context;
    await settleTally(db, membershipPath(kind, groupId, uid));
    if (await clearUnlessMember(db, kind, groupId, uid)) await enterBoards(context, kind, groupId, uid);
    else await handOnGroup(db, kind, groupId);
}
