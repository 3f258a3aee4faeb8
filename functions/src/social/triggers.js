import { CHALLENGE, CLUB, groupPath, membershipPath } from "../../../shared/social/groups.js";
import { commentPath, kudosPath, likePath } from "../../../shared/social/reactionPaths.js";
import settleMembership from "./groups/settleMembership.js";
import settleReaction from "./reactions/settleReaction.js";

// Only coming and going matter. The server's own updates (counts, mentions, progress) end here.
const onArrivalOrDeparture = (document, settle) => ({
    document,
    async run(context, { params, before, after }) {
        if (!before || !after) await settle(context, params, { isGone: !after });
    },
});

const membershipTrigger = (kind) =>
    onArrivalOrDeparture(membershipPath(kind, "{groupId}", "{uid}"), (context, { groupId, uid }) =>
        settleMembership(context, kind, groupId, uid),
    );

const closingTrigger = (kind) => ({
    document: groupPath(kind, "{groupId}"),
    async run({ db }, { params, after }) {
        if (!after) await db.recursiveDelete(db.doc(groupPath(kind, params.groupId)));
    },
});

export default {
    kudosWritten: onArrivalOrDeparture(kudosPath("{activityId}", "{uid}"), (context, { activityId, uid }) =>
        settleReaction(context, kudosPath(activityId, uid)),
    ),
    commentWritten: onArrivalOrDeparture(
        commentPath("{activityId}", "{commentId}"),
        async (context, { activityId, commentId }, { isGone }) => {
            const path = commentPath(activityId, commentId);
            if (isGone) await context.db.recursiveDelete(context.db.doc(path));
            await settleReaction(context, path);
        },
    ),
    likeWritten: onArrivalOrDeparture(
        likePath("{activityId}", "{commentId}", "{uid}"),
        (context, { activityId, commentId, uid }) => settleReaction(context, likePath(activityId, commentId, uid)),
    ),
    clubMemberWritten: membershipTrigger(CLUB),
    challengeEntryWritten: membershipTrigger(CHALLENGE),
    clubWritten: closingTrigger(CLUB),
    challengeWritten: closingTrigger(CHALLENGE),
};
