import { reserveShare, zoneEdges } from "../../analysis/heartRate.js";
import { mean, median } from "../../arithmetic.js";
import { daysBetween } from "../../time/days.js";
import { formatNumber } from "../../units/format.js";
import { figure, percent } from "../figures.js";
import { legsOf } from "../history.js";
import { inViewOfRace } from "../raceCalendar.js";

const SHORTEST_RUN_SEC = 15 * 60;
// Zone 2 ends at 0.7 of the reserve. A maximum that is only estimated from age needs a wider margin.
const EASY = { days: 21, fewest: 5, share: 0.72, shareIfEstimated: 0.78 };
const PACE = { recentDays: 21, earlierFromDays: 42, fewest: 3, nearShare: 0.07, gain: 0.035, standardErrors: 2.5 };

const runsWithPulse = (history, dayCount) =>
    legsOf(history, "running", dayCount).filter(({ avgHr, movingSec }) => avgHr && movingSec >= SHORTEST_RUN_SEC);

const pulsesOf = (runs) => runs.map(({ avgHr }) => avgHr);

/** A chart has one value a day. */
const meanByDay = (runs, field) =>
    [...new Set(runs.map(({ day }) => day))].map((x) => ({
        x,
        value: mean(runs.filter(({ day }) => day === x).map((run) => run[field])),
    }));

/** The log does not say which runs were meant to be easy, so it looks at the easier half. */
export function easyTooHard(history) {
    const { athlete } = history;
    const runs = runsWithPulse(history, EASY.days);
    if (runs.length < EASY.fewest) return null;
    const middle = median(pulsesOf(runs));
    const easyHr = mean(pulsesOf(runs).filter((pulse) => pulse <= middle));
    const limit = athlete.estimated.includes("hrMax") ? EASY.shareIfEstimated : EASY.share;
    if (reserveShare(easyHr, athlete) < limit) return null;
    const [low, , high] = zoneEdges(athlete);
    return {
        title: "Your easy runs are not easy",
        body: `Even the easier half of your last ${runs.length} runs averaged ${formatNumber(easyHr)} bpm, above zone 2. That tires you without making you much faster.`,
        next: inViewOfRace(
            history,
            `Keep most runs under ${high} bpm, even if that means walking the hills.`,
            "That saves your legs for the hard sessions before",
        ),
        figures: [
            figure("Easier runs", easyHr, "bpm", "easyRuns"),
            figure("Top of zone 2", high, "bpm", "heartRateZones"),
        ],
        chart: {
            type: "dots",
            label: "Heart rate of your runs",
            format: "bpm",
            rows: meanByDay(runs, "avgHr"),
            band: { low, high },
        },
        link: { to: "log" },
    };
}

/** The runs near the athlete's most usual heart rate, each with the speed that it implies at exactly that rate. */
function runsAtUsualPulse(history) {
    const runs = runsWithPulse(history, Infinity).filter(({ distanceM }) => distanceM > 0);
    const usualHr = Math.round(median(pulsesOf(runs)));
    const [usualShare, ...shares] = [usualHr, ...pulsesOf(runs)].map((pulse) => reserveShare(pulse, history.athlete));
    const alike = runs
        .filter((_, index) => Math.abs(shares[index] - usualShare) <= PACE.nearShare)
        .map(({ day, distanceM, movingSec, avgHr }) => ({
            day,
            speedMps: ((distanceM / movingSec) * usualHr) / avgHr,
        }));
    return { usualHr, runs: alike };
}

const variance = (values) => mean(values.map((value) => (value - mean(values)) ** 2));

export function betterPace(history) {
    const { usualHr, runs } = runsAtUsualPulse(history);
    const speedsAged = (fits) =>
        runs.filter(({ day }) => fits(daysBetween(day, history.today))).map((run) => run.speedMps);
    const recent = speedsAged((age) => age < PACE.recentDays);
    const earlier = speedsAged((age) => age >= PACE.earlierFromDays);
    if (Math.min(recent.length, earlier.length) < PACE.fewest) return null;
    const [nowMps, thenMps] = [mean(recent), mean(earlier)];
    const error = Math.sqrt(variance(recent) / (recent.length - 1) + variance(earlier) / (earlier.length - 1));
    const gain = nowMps / thenMps - 1;
    if (gain < PACE.gain || nowMps - thenMps < PACE.standardErrors * error) return null;
    return {
        title: "Faster at the same heart rate",
        body: `At ${usualHr} bpm you now run ${percent(gain)} faster than two months ago. Your aerobic base is growing.`,
        next: inViewOfRace(
            history,
            "Keep the same mix of sessions, and let the pace come by itself.",
            "Look again at your target for",
        ),
        figures: [
            figure("Now", nowMps, "pace", "paceAtHeartRate", "running"),
            figure("Before", thenMps, "pace", "paceAtHeartRate", "running"),
            figure("Heart rate", usualHr, "bpm", "heartRate"),
        ],
        chart: {
            type: "dots",
            label: `Pace at ${usualHr} bpm`,
            format: "pace",
            sport: "running",
            rows: meanByDay(runs, "speedMps"),
        },
        link: { to: "progress" },
    };
}
