import { challengeMembers, clubMembers } from "../../../../shared/queries/social.js";
import { CLUB, groupPath, membershipPath } from "../../../../shared/social/groups.js";
import readDocument from "../../common/readDocument.js";
import readRows from "../../common/readRows.js";

/** Once its owner has left, a club or challenge passes to whoever joined first, or closes if nobody is left. */
export default async function handOnGroup(db, kind, groupId) {
    const reference = db.doc(groupPath(kind, groupId));
    const members = kind === CLUB ? clubMembers : challengeMembers;
    const isClosed = await db.runTransaction(async (transaction) => {
        const group = await readDocument(db, reference.path, transaction);
        if (!group || (await readDocument(db, membershipPath(kind, groupId, group.ownerId), transaction))) return false;
        const [heir] = await readRows(db, members({ groupId, limit: 1 }), transaction);
        if (heir) transaction.update(reference, { ownerId: heir.userId });
        else transaction.delete(reference);
        return !heir;
    });
    if (isClosed) await db.recursiveDelete(reference);
}
