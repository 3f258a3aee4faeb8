import { gearItem, raceOf } from "../../support/progress.js";
import { OWNER, readBy } from "../../support/rules.js";

const OWNERS_OWN = { ...readBy(OWNER), create: OWNER, update: OWNER, delete: OWNER };
const YEAR = { year: "2026", months: {} };

export default [
    { path: "users/owner/ledgerMonths/2026-06", data: { month: "2026-06", entries: {} }, ...readBy(OWNER) },
    { path: "users/owner/progressTotals/records", data: { byYear: {} }, ...readBy(OWNER) },
    { path: "users/owner/progressTotals/gear", data: { byGear: {} }, ...readBy(OWNER) },
    { path: "users/owner/volumeYears/2026", data: YEAR, ...readBy(OWNER) },
    { path: "users/owner/loadYears/2026", data: YEAR, ...readBy(OWNER) },
    { path: "users/owner/sharedLoadYears/2026", data: YEAR, ...readBy(["owner", "coach"]) },
    {
        path: "users/owner/races/spring",
        data: raceOf(),
        change: { ticks: { number: true }, activityId: "owner_run", editedAt: 6 },
        forged: [
            { name: "" },
            { date: "1 June" },
            { targetSec: -1 },
            { ticks: { number: "yes" } },
            { activityId: "stranger_run" },
            { editedAt: 4 },
        ],
        ...OWNERS_OWN,
    },
    {
        path: "users/owner/goals/running",
        data: { sport: "running", metric: "distance", target: 40_000, editedAt: 5 },
        change: { target: 50_000, editedAt: 6 },
        forged: [{ metric: "kudos" }, { target: 0 }, { sport: "chess" }],
        ...OWNERS_OWN,
    },
    {
        path: "users/owner/routines/morning",
        data: {
            kind: "pre",
            title: "Morning",
            sport: null,
            items: [{ id: "number", text: "Race number" }],
            position: 0,
            editedAt: 5,
        },
        change: { position: 1, sport: "triathlon", editedAt: 6 },
        forged: [{ kind: "during" }, { sport: "chess" }, { items: Array(41).fill({ id: "a", text: "a" }) }],
        ...OWNERS_OWN,
    },
    {
        path: "users/owner/gear/trainers",
        data: gearItem({ defaultFor: ["running"] }),
        change: { retired: true, editedAt: 6 },
        forged: [{ totalDistanceM: 1 }, { type: "rocket" }, { startDistanceM: -1 }, { defaultFor: ["chess"] }],
        ...OWNERS_OWN,
    },
];
