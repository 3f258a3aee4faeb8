import { linksAsAthlete, linksAsCoach, plansAssignedBy } from "../../../shared/queries/coaching.js";
import callables from "./callables.js";
import { handOverPlan } from "./handOverPlans.js";
import { settleResultsAround } from "./settleResults.js";
import { summariseActivity } from "./summaries.js";
import triggers from "./triggers.js";

export default {
    callables,
    triggers,
    async onActivity(context, change) {
        await Promise.all([settleResultsAround(context, change), summariseActivity(context, change)]);
    },
    accountData: [
        { query: linksAsCoach },
        { query: linksAsAthlete },
        { query: plansAssignedBy, release: ({ db }, { ref }) => handOverPlan(db, ref.path) },
    ],
};
