const EARLIEST_FIRST = [["date", "asc"]];

const plansOf = (uid) => `users/${uid}/workoutPlans`;
const privateResultsOf = (uid) => `users/${uid}/privateResults`;
const templatesOf = (uid) => `users/${uid}/workoutTemplates`;

const between = (from, { fromDay, toDay }, ...filters) => ({
    from,
    where: [...filters, ["date", ">=", fromDay], ["date", "<=", toDay]],
    orderBy: EARLIEST_FIRST,
});

export const plansBetween = (range) => between(plansOf(range.uid), range);

export const privateResultsBetween = (range) => between(privateResultsOf(range.uid), range);

export const assignedPlansBetween = (range) => between(plansOf(range.uid), range, ["coachId", "==", range.coachId]);

// The next two name no date, so that yesterday's stored copy still answers them offline today.
export const latestPlans = ({ uid }) => ({ from: plansOf(uid), orderBy: [["date", "desc"]], limit: 40 });

export const latestPrivateResults = ({ uid, limit }) => ({
    from: privateResultsOf(uid),
    orderBy: [["date", "desc"]],
    limit,
});

export const plansDoneIn = ({ uid, activityId }) => ({
    from: plansOf(uid),
    where: [["result.activityId", "==", activityId]],
});

export const assignedPlansDoneIn = ({ uid, coachId, activityId }) => ({
    from: plansOf(uid),
    where: [
        ["coachId", "==", coachId],
        ["result.activityId", "==", activityId],
    ],
});

export const privateResultsDoneIn = ({ uid, activityId }) => ({
    from: privateResultsOf(uid),
    where: [["result.activityId", "==", activityId]],
});

export const someAssignedPlans = ({ uid, coachId }) => ({
    from: plansOf(uid),
    where: [["coachId", "==", coachId]],
    limit: 100,
});

export const plansAssignedBy = ({ uid }) => ({ group: "workoutPlans", where: [["coachId", "==", uid]] });

export const owedRemovals = ({ uid }) => ({ from: `users/${uid}/owedRemovals` });

export const activitiesNamingPlan = ({ uid, planId }) => ({
    from: "activities",
    where: [
        ["ownerId", "==", uid],
        ["planId", "==", planId],
    ],
    limit: 10,
});

export const ownTemplates = ({ uid }) => ({ from: templatesOf(uid), orderBy: [["editedAt", "desc"]], limit: 50 });

export const templatesNamed = ({ uid, name }) => ({ from: templatesOf(uid), where: [["name", "==", name]] });

export const templatesOfImport = ({ uid, importId }) => ({
    from: templatesOf(uid),
    where: [["importId", "==", importId]],
    limit: 100,
});

const linksAs =
    (role, ...filters) =>
    ({ uid }) => ({ from: "coachLinks", where: [[role, "==", uid], ...filters] });

const NOT_ENDED = ["status", "in", ["invited", "active"]];

export const linksAsCoach = linksAs("coachId");
export const linksAsAthlete = linksAs("athleteId");
export const openLinksAsCoach = linksAs("coachId", NOT_ENDED);
export const openLinksAsAthlete = linksAs("athleteId", NOT_ENDED);
