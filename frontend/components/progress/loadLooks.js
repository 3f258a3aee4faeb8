import { formatNumber } from "../../../shared/units/format.js";

/** For each balance: its headline, its colour, and advice to the athlete. */
export const LOAD_READINGS = {
    none: ["Resting", "secondary", "Nothing in the last six weeks. Come back gently."],
    starting: ["Getting started", "accent", "After five weeks of training you will see how each week compares."],
    fresh: [
        "Fresh",
        "accent",
        "A lighter week than you are used to. Good before a race, but fitness fades if it lasts.",
    ],
    steady: ["Holding steady", "success", "This week is much like your last six, which keeps your fitness."],
    building: ["Building", "success", "A little more than you are used to. This is how fitness grows."],
    high: ["Ramping up fast", "warning", "Well above what you are used to. Plan an easy day soon."],
    spike: ["Overloaded", "danger", "Far above what you are used to. Ease off for a few days."],
};

export const loadStats = ({ acute, chronic, ratio }) => [
    { label: "Acute", term: "acuteLoad", value: formatNumber(acute), note: "7 days", color: "pink" },
    { label: "Chronic", term: "chronicLoad", value: formatNumber(chronic), note: "42 days", color: "blue" },
    { label: "Balance", term: "loadBalance", value: formatNumber(ratio, 2), note: "acute ÷ chronic" },
];
