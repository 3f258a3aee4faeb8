import { zonesPath } from "../../../shared/privacy/zones.js";
import cutActivity from "./cutActivity.js";
import hideCountedCopy from "./hideCountedCopy.js";
import { continueRecut, recutPath, startRecut } from "./recutHistory.js";

// A new start time counts, because it can move an activity past the place that a running re-cut has reached.
const CUT_FIELDS = ["trackRevision", "hideMap", "startAt"];

export default {
    async onActivity(context, { activityId, ownerId, before, after }) {
        await hideCountedCopy(context, { activityId, before, after });
        const needsCut = after?.hasSamples && CUT_FIELDS.some((field) => before?.[field] !== after[field]);
        if (needsCut) await cutActivity(context, { activityId, ownerId });
    },
    triggers: {
        privacyZonesWritten: {
            document: zonesPath("{uid}"),
            run: (context, { params }) => startRecut(context, params.uid),
        },
        recutStepDue: {
            document: recutPath("{uid}"),
            options: { timeoutSeconds: 300, memory: "512MiB" },
            run: (context, { params }) => continueRecut(context, params.uid),
        },
    },
};
