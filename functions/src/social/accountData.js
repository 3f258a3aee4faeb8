import { FieldValue } from "firebase-admin/firestore";
import * as queries from "../../../shared/queries/social.js";
import { circlePath } from "../../../shared/social/circle.js";
import { CHALLENGE, CLUB } from "../../../shared/social/groups.js";
import readDocument from "../common/readDocument.js";
import handOnGroup from "./groups/handOnGroup.js";
import settleTally from "./settleTally.js";
import { endFollow } from "./ties/follows.js";

const releaseFollow = (context, follow) => endFollow(context, follow.get("followerId"), follow.get("followeeId"));

const takeOff =
    (list) =>
    (_context, { ref }, uid) =>
        ref.update({ [list]: FieldValue.arrayRemove(uid) });

const forgetMention = ({ db }, { ref }, uid) =>
    db.runTransaction(async (transaction) => {
        const comment = await readDocument(db, ref.path, transaction);
        if (!comment) return;
        const isOther = (_, index) => comment.mentions[index] !== uid;
        transaction.update(ref, {
            mentions: comment.mentions.filter(isOther),
            mentionHandles: comment.mentionHandles.filter(isOther),
        });
    });

// The order matters: what the athlete gave goes first, and then each tally that outlives it corrects its count.
export default [
    { query: queries.followsFrom, release: releaseFollow },
    { query: queries.followsTo, release: releaseFollow },
    { query: queries.circlesBlocking, release: takeOff("blocked") },
    { query: queries.circlesBlockedBy, release: takeOff("blockedBy") },
    { path: circlePath },
    { query: queries.reportsInvolving },
    { query: queries.kudosGivenBy },
    { query: queries.likesGivenBy },
    { query: queries.commentsWrittenBy },
    { query: queries.commentsMentioning, release: forgetMention },
    { query: queries.clubMembershipsOf },
    { query: queries.challengeEntriesOf },
    { query: queries.standingsOf },
    { query: queries.boardSharesOf },
    { query: queries.talliesOf, release: ({ db }, tally) => settleTally(db, tally.get("source")) },
    { query: queries.clubsOwnedBy, release: ({ db }, { id }) => handOnGroup(db, CLUB, id) },
    { query: queries.challengesOwnedBy, release: ({ db }, { id }) => handOnGroup(db, CHALLENGE, id) },
    { query: queries.inboxItemsInvolving },
];
