import { roundTo } from "../units/conversions.js";

function loadsByDay(entries) {
    const loads = {};
    for (const { day, load } of entries) loads[day] = roundTo((loads[day] ?? 0) + load, 1);
    return loads;
}

function volumeByDay(entries) {
    const days = {};
    for (const { day, legs } of entries) {
        for (const leg of legs) {
            const { movingSec = 0, distanceM = 0, vo2max = null } = days[day]?.[leg.sport] ?? {};
            const sum = {
                movingSec: movingSec + leg.movingSec,
                distanceM: distanceM + leg.distanceM,
                vo2max: Math.max(vo2max, leg.vo2max) || null,
            };
            days[day] = { ...days[day], [leg.sport]: sum };
        }
    }
    return days;
}

/** For each collection of year documents, what it holds about a month's ledger entries. */
export const DAY_TOTALS = {
    loadYears: loadsByDay,
    sharedLoadYears: (entries) => loadsByDay(entries.filter((entry) => !entry.isPrivate)),
    volumeYears: volumeByDay,
};
