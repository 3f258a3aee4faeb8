import { sum } from "../arithmetic.js";
import { MINUTE_MS } from "../time/days.js";

const LONGEST_WAKE_MS = 180 * MINUTE_MS;
// A source that saw less than this of the longest account was taken off, or ran flat.
const LEAST_SHARE = 0.75;

/** Groups stretches, which are in order of their start, wherever they lie at most `gapMs` apart. */
function runsOf(stretches, gapMs) {
    const runs = [];
    for (const stretch of stretches) {
        const last = runs.at(-1);
        if (last && stretch.from - last.to <= gapMs) {
            last.to = Math.max(last.to, stretch.to);
            last.stretches.push(stretch);
        } else runs.push({ from: stretch.from, to: stretch.to, stretches: [stretch] });
    }
    return runs;
}

/** Of several accounts of one sleep, the most finely staged: a coarse one counts the time awake too. */
function asleepMs(stretches) {
    const accounts = [...new Set(stretches.map(({ origin }) => origin))].map((origin) => {
        const own = stretches.filter((stretch) => stretch.origin === origin);
        return { count: own.length, ms: sum(runsOf(own, 0), ({ from, to }) => to - from) };
    });
    const longestMs = Math.max(...accounts.map(({ ms }) => ms));
    const whole = accounts.filter(({ ms }) => ms >= LEAST_SHARE * longestMs);
    return whole.sort((a, b) => b.count - a.count || b.ms - a.ms)[0].ms;
}

/** The nights and naps, each `{ from, to, stretches, sleepMin }`, in stretches asleep from any number of sources. */
export default function sleepsOf(stretches) {
    const inOrder = [...stretches].sort((a, b) => a.from - b.from);
    return runsOf(inOrder, LONGEST_WAKE_MS).map((run) => ({ ...run, sleepMin: asleepMs(run.stretches) / MINUTE_MS }));
}
