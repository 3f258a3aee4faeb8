// The server keeps resolved days in summaries, { days: { [date]: [values] } }: one a year, and one of the latest weeks.
const COLUMNS = ["sleepMin", "hrvMs", "hrvMethod", "restingHr", "stress", "bodyEnergy", "weightKg", "bodyFatPct"];

export const RECENT_DAYS = 64;

export const healthDayPath = (uid, day) => `users/${uid}/healthDays/${day}`;

export const healthYearPath = (uid, year) => `users/${uid}/healthYears/${year}`;

export const recentHealthPath = (uid) => `users/${uid}/healthSummary/recent`;

export const packDay = (day) => COLUMNS.map((column) => day[column]);

export const byDate = (a, b) => (a.date < b.date ? -1 : 1);

/** The resolved days of a summary (or of none), oldest first. */
export function summaryDays(summary) {
    const days = Object.entries(summary?.days ?? {}).map(([date, values]) => {
        const day = { date };
        COLUMNS.forEach((column, index) => (day[column] = values[index]));
        return day;
    });
    return days.sort(byDate);
}
