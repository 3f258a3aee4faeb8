import { OWNER } from "../../support/rules.js";

const ADDED = { activities: 3, routes: 0, workouts: 0, healthDays: 0 };

export default [
    {
        path: "users/owner/importClaims/id-fit-1",
        data: { activityId: "owner_1" },
        needs: { "activities/owner_1": { ownerId: "owner" }, "activities/stranger_1": { ownerId: "stranger" } },
        forged: [{ activityId: "stranger_1" }, { activityId: "owner_missing" }],
        get: OWNER,
        create: OWNER,
    },
    {
        path: "users/owner/importClaims/id-of-a-deleted-activity",
        data: { activityId: "owner_deleted" },
        change: { activityId: "owner_2" },
        needs: { "activities/owner_2": { ownerId: "owner" } },
        get: OWNER,
        update: OWNER,
    },
    {
        path: "users/owner/imports/first",
        data: {
            name: "export.zip",
            startedAt: 1,
            added: ADDED,
            firstHealthDay: null,
            lastHealthDay: null,
            editedAt: 5,
        },
        change: { added: { ...ADDED, activities: 4 }, editedAt: 6 },
        forged: [
            { added: { ...ADDED, activities: -1 } },
            { firstHealthDay: "May" },
            { name: "x".repeat(101) },
            { editedAt: 4 },
        ],
        get: OWNER,
        list: OWNER,
        create: OWNER,
        update: OWNER,
        delete: OWNER,
    },
];
