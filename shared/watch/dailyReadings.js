import { mean } from "../arithmetic.js";
import { localDay, localMinuteOfDay } from "../time/days.js";
import sleepsOf from "./sleepsOf.js";

const END_OF_MORNING = 10 * 60;
// The two cannot be converted or averaged together, so a day has the first of them that was measured.
const HRV_METHODS = ["rmssd", "sdnn"];
const LATEST_OF_DAY = ["restingHr", "weightKg", "bodyFatPct"];

export const DAILY_KINDS = ["sleep", ...HRV_METHODS, ...LATEST_OF_DAY];

// A figure worked out from more samples has to count as newer, or it would not replace the earlier one.
const workedOutAt = (instant, samples) => instant + samples.length;

/** By day, the samples of the night, or else of the morning: HRV later in the day mostly shows what one is doing. */
function restingSamples(samples, nights, timeZone) {
    const [asleep, morning] = [new Map(), new Map()];
    const add = (days, date, sample) => days.get(date)?.push(sample) ?? days.set(date, [sample]);
    for (const sample of samples) {
        const night = nights.find(({ from, to }) => sample.from >= from && sample.from <= to);
        if (night) add(asleep, night.date, sample);
        else if (localMinuteOfDay(sample.from, timeZone) < END_OF_MORNING) {
            add(morning, localDay(sample.from, timeZone), sample);
        }
    }
    return new Map([...morning, ...asleep]);
}

function variability(samples, nights, timeZone) {
    const days = new Map();
    for (const hrvMethod of HRV_METHODS) {
        for (const [date, resting] of restingSamples(samples[hrvMethod] ?? [], nights, timeZone)) {
            const hrvMs = mean(resting, ({ value }) => value);
            const measuredAt = workedOutAt(Math.max(...resting.map(({ to }) => to)), resting);
            if (!days.has(date)) days.set(date, { date, hrvMs, hrvMethod, measuredAt });
        }
    }
    return [...days.values()];
}

/** A day's night is the longest sleep that ends on it. */
function nightsOf(stretches, timeZone) {
    const sleeps = sleepsOf(stretches).map((sleep) => ({ ...sleep, date: localDay(sleep.to, timeZone) }));
    return [...new Map(sleeps.sort((a, b) => a.sleepMin - b.sleepMin).map((sleep) => [sleep.date, sleep])).values()];
}

/** Health readings from a health store's samples, which are lists of `{ from, to, value, origin }` by their kind. */
export default function dailyReadings(samples, timeZone) {
    const nights = nightsOf(samples.sleep ?? [], timeZone);
    return [
        ...nights.map(({ date, sleepMin, to, stretches }) => ({
            date,
            sleepMin,
            measuredAt: workedOutAt(to, stretches),
        })),
        ...variability(samples, nights, timeZone),
        ...LATEST_OF_DAY.flatMap((measure) =>
            (samples[measure] ?? []).map(({ from, to, value }) => ({
                date: localDay((from + to) / 2, timeZone),
                [measure]: value,
                measuredAt: to,
            })),
        ),
    ];
}
