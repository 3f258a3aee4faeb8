import { TWO_REPEATS } from "../../support/coaching.js";

const [OWNER, COACH] = [["owner"], ["coach"]];
const BOTH = ["owner", "coach"];

const plan = { ...TWO_REPEATS, athleteId: "owner", date: "2026-06-01", editedAt: 5 };
const notAWorkout = [{ name: "" }, { sport: "flying" }, { steps: [] }, { notes: "?".repeat(1001) }, { editedAt: 4 }];
const planChecks = {
    change: { date: "2026-06-02", name: "Moved", editedAt: 6 },
    forged: [
        ...notAWorkout,
        ...["pending", "sent", "failed"].map((syncStatus) => ({ syncStatus })),
        { syncFailure: "expired" },
        { syncedEdit: 5 },
        { result: { share: 1 } },
        { athleteId: "stranger" },
        { coachId: "stranger" },
        { date: "tomorrow" },
    ],
};

export default [
    {
        path: "coachLinks/coach_owner",
        data: { coachId: "coach", athleteId: "owner", status: "invited", sharesHealth: false },
        change: { status: "active" },
        where: [["coachId", "==", "coach"]],
        ...{ get: BOTH, list: COACH },
    },
    {
        path: "users/owner/workoutPlans/assigned",
        data: { ...plan, coachId: "coach" },
        ...planChecks,
        forged: [...planChecks.forged, { coachId: null }],
        where: [["coachId", "==", "coach"]],
        ...{ get: BOTH, list: BOTH, create: COACH, update: COACH, delete: COACH },
    },
    {
        path: "users/owner/workoutPlans/self-made",
        data: { ...plan, coachId: null },
        ...planChecks,
        ...{ get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
    },
    {
        path: "users/owner/workoutPlans/left-behind",
        data: { ...plan, coachId: "endedCoach" },
        where: [["coachId", "==", "endedCoach"]],
        ...{ get: OWNER, list: OWNER },
    },
    {
        path: "users/owner/privateResults/assigned",
        data: { date: "2026-06-01", result: { share: 1 } },
        ...{ get: OWNER, list: OWNER },
    },
    { path: "users/owner/owedRemovals/cancelled", data: { since: 1 } },
    {
        path: "users/owner/workoutTemplates/repeats",
        data: { ...TWO_REPEATS, importId: null, editedAt: 5 },
        change: { name: "Renamed", editedAt: 6 },
        forged: notAWorkout,
        ...{ get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
    },
];
