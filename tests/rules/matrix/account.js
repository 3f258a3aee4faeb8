import { USUAL_ATHLETE } from "../../../dev/logins.js";
import { SIGNED_IN } from "../../support/rules.js";

export const USER = {
    ...USUAL_ATHLETE,
    displayName: "Test Athlete",
    email: "owner@tercet.example",
    defaultVisibility: "followers",
    isCoach: false,
    editedAt: 5,
};

export const PROFILE = {
    displayName: "Test Athlete",
    handle: "test_athlete",
    bio: "",
    picture: null,
    searchTerms: ["t"],
    approvesFollowers: true,
    followerCount: 1,
    followingCount: 0,
    editedAt: 5,
};

export default [
    { path: "accounts/someone", data: { createdAt: 1 } },
    { path: "erasures/owner", data: { requestedAt: 1 } },
    { path: "handles/test_athlete", data: { uid: "owner" }, get: SIGNED_IN },
    {
        path: "users/owner",
        data: USER,
        change: { units: "imperial", editedAt: 6 },
        forged: [{ isCoach: true }, { email: "other@tercet.example" }, { weightKg: 0 }, { hrMax: 40 }, { editedAt: 4 }],
        get: ["owner"],
        update: ["owner"],
    },
    {
        path: "profiles/owner",
        data: PROFILE,
        change: { bio: "Runs at dawn", editedAt: 6 },
        forged: [
            { handle: "admin" },
            { followerCount: 9 },
            { followingCount: 9 },
            { picture: "https://tercet.example/a.jpg" },
        ],
        get: SIGNED_IN,
        list: SIGNED_IN,
        update: ["owner"],
    },
    {
        path: "users/owner/tombstones/gone",
        data: { deletedAt: 1 },
        change: { deletedAt: 2 },
        get: ["owner"],
        create: ["owner"],
        update: ["owner"],
    },
];
