import { OWNER } from "../../support/rules.js";

export default [
    {
        path: "users/owner/insights/spike",
        data: { kind: "rest", title: "Your load has jumped", body: "Rest.", status: "read", showFrom: 5, showUntil: 9 },
        change: { status: "dismissed" },
        forged: [{ status: "starred" }, { status: "new" }, { body: "Push on." }, { kind: "push" }, { showFrom: 1 }],
        get: OWNER,
        list: OWNER,
        update: OWNER,
    },
    {
        path: "users/owner/coachChat/first",
        data: { question: "Should I rest?", answer: "Yes.", about: null, createdAt: 5 },
        change: { answer: "No." },
        get: OWNER,
        list: OWNER,
    },
    { path: "users/owner/coachCounts/chat", data: { day: "2027-01-07", tries: 30, failures: 0 }, change: { tries: 0 } },
    {
        path: "users/owner/settings/aiCoach",
        data: { mode: "ownWords", editedAt: 5 },
        change: { mode: "ai", editedAt: 6 },
        forged: [{ mode: "unlimited" }, { editedAt: 4 }],
        get: OWNER,
        create: OWNER,
        update: OWNER,
    },
];
