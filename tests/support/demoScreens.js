/**
 * Every way to open a route on the demo data: each of its path's parameters filled with a document that the viewer
 * may see. An activity's own page is opened once for each sport, and once for someone else's.
 */
export default function visitsOf({ name, path }, { demo, documents }, viewer) {
    const rowsIn = (collection) =>
        Object.entries(documents)
            .filter(([key]) => key.slice(0, key.lastIndexOf("/")) === collection)
            .map(([key, data]) => ({ ...data, id: key.split("/").at(-1) }));
    const own = (collection) => rowsIn(`users/${viewer.id}/${collection}`).at(-1);
    const largest = (groups) => rowsIn(groups).sort((one, other) => other.memberCount - one.memberCount)[0];
    const activitiesOf = ({ id }) => rowsIn("activities").filter(({ ownerId }) => ownerId === id);

    if (name === "ActivityDetail") {
        const bySport = new Map(activitiesOf(viewer).map((activity) => [activity.sport, activity]));
        return [...bySport.values(), activitiesOf(demo.friends[0])[0]].map(({ id }) => ({ activityId: id }));
    }
    if (name === "MediaViewer") {
        return rowsIn("activities").flatMap(({ id, media }) => media.map((mediaId) => ({ activityId: id, mediaId })));
    }
    const samples = {
        activityId: activitiesOf(viewer).find(({ isMultisport }) => isMultisport)?.id,
        uid: viewer.id === demo.coach.id ? demo.athlete.id : viewer.id,
        day: own("foodEntries")?.date ?? demo.today,
        entryId: own("foodEntries")?.id,
        raceId: own("races")?.id,
        routineId: own("routines")?.id,
        routeId: own("routes")?.id,
        planId: rowsIn(`users/${demo.athlete.id}/workoutPlans`).find(({ coachId, result }) => coachId && result)?.id,
        templateId: own("workoutTemplates")?.id,
        athleteId: demo.athlete.id,
        coachId: demo.coach.id,
        clubId: largest("clubs").id,
        challengeId: largest("challenges").id,
        list: "followers",
        order: "0",
    };
    // Without a sample, the screen shows how it meets a link to something that is gone.
    return [Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, key]) => [key, samples[key] ?? "gone"]))];
}
