import { z } from "zod/v3";
import { documentId } from "../../../shared/input/documentId.js";
import { reportFields } from "../../../shared/social/inputs.js";
import fileReport from "./fileReport.js";
import removeComment from "./reactions/removeComment.js";
import { endBlock, startBlock } from "./ties/blocks.js";
import { approveFollow, endFollow, startFollow } from "./ties/follows.js";

const commentAddress = z.strictObject({ activityId: documentId, commentId: documentId });

const withAthlete = (change) => ({
    input: z.strictObject({ athleteId: documentId }),
    run: (context, { uid, input }) => change(context, uid, input.athleteId),
});

const withFollower = (change) => withAthlete((context, uid, followerId) => change(context, followerId, uid));

export default {
    followAthlete: withAthlete(startFollow),
    unfollowAthlete: withAthlete(endFollow),
    approveFollower: withFollower(approveFollow),
    removeFollower: withFollower(endFollow),
    blockAthlete: withAthlete(startBlock),
    unblockAthlete: withAthlete(endBlock),
    reportAthlete: {
        input: z.strictObject({ ...reportFields.shape, athleteId: documentId, comment: commentAddress.nullish() }),
        run: (context, { uid, input }) => fileReport(context, uid, input),
    },
    removeComment: { input: commentAddress, run: (context, { uid, input }) => removeComment(context, uid, input) },
};
