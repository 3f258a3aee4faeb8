import { START_AT } from "./fitFiles.js";

/** A row of Garmin's list for something that a watch recorded. */
export const recordedRow = (fields) => ({
    ...{ activityId: 1, name: "City 10K", activityType: "running", deviceId: 3_400_000_001, maxSpeed: 0.41 },
    ...{ beginTimestamp: START_AT, startTimeGmt: START_AT, duration: 20_000, elapsedDuration: 20_000 },
    ...fields,
});

/** One for a ride of 45 km, 2 hours, 320 m and 900 kcal that was typed in, two hours east of Greenwich. */
export const typedRow = (startAt, fields) => ({
    ...{ activityId: 2, name: "To the lake", description: "No watch", activityType: "e_bike_fitness", deviceId: 0 },
    ...{ beginTimestamp: startAt + 849, startTimeGmt: startAt, startTimeLocal: startAt + 7_200_000 },
    ...{ duration: 7_200_000, elapsedDuration: 0, distance: 4_500_000, elevationGain: 32_000, calories: 3771.018 },
    ...fields,
});

export const garminList = (...rows) => Buffer.from(JSON.stringify([{ summarizedActivitiesExport: rows }]));
