import { z } from "zod/v3";
import { documentId } from "../../../shared/input/documentId.js";
import { acceptCoach, endLink, inviteAthlete, setCoachMode } from "./links.js";
import retrySync from "./retrySync.js";

const linkChange = z.discriminatedUnion("action", [
    z.strictObject({ action: z.enum(["invite", "dismiss"]), athleteId: documentId }),
    z.strictObject({ action: z.literal("accept"), coachId: documentId, sharesHealth: z.boolean() }),
    z.strictObject({ action: z.literal("leave"), coachId: documentId }),
]);

// The caller is always one end of the link, so nobody can act for another.
const LINK_CHANGES = {
    invite: (context, uid, { athleteId }) => inviteAthlete(context, uid, athleteId),
    dismiss: (context, uid, { athleteId }) => endLink(context, uid, athleteId, uid),
    accept: (context, uid, { coachId, sharesHealth }) => acceptCoach(context, coachId, uid, sharesHealth),
    leave: (context, uid, { coachId }) => endLink(context, coachId, uid, uid),
};

export default {
    setCoachMode: {
        input: z.strictObject({ isCoach: z.boolean() }),
        run: (context, { uid, input }) => setCoachMode(context, uid, input.isCoach),
    },
    changeCoachLink: {
        input: linkChange,
        run: (context, { uid, input }) => LINK_CHANGES[input.action](context, uid, input),
    },
    retryWorkoutSync: {
        input: z.strictObject({ athleteId: documentId, planId: documentId }),
        options: { timeoutSeconds: 180 },
        run: (context, { uid, input }) => retrySync(context, uid, input),
    },
};
