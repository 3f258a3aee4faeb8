const reading = (value) => ({ value, at: 5 });
const READERS = ["owner", "coach"];

export default [
    {
        path: "users/owner/healthDays/2027-01-07",
        data: { date: "2027-01-07", isHistory: false, manual: { sleepMin: reading(450) } },
        change: { manual: { sleepMin: reading(null), stress: reading(20) } },
        forged: [
            { date: "2027-01-06" },
            { watch: { sleepMin: reading(480) } },
            { file: { sleepMin: reading(480) } },
            { manual: { readiness: reading(99) } },
            { manual: { stress: reading("20") } },
            { manual: { stress: { ...reading(20), note: "x" } } },
            { manual: { hrvMs: { ...reading(50), method: "other" } } },
        ],
        get: READERS,
        list: READERS,
        create: ["owner"],
        update: ["owner"],
    },
    { path: "users/owner/healthYears/2027", data: { year: 2027, days: {} }, get: READERS, list: READERS },
    { path: "users/owner/healthSummary/recent", data: { days: {} }, get: READERS },
];
