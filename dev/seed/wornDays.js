// What a worn watch notes, for the stand-in platform and the stand-in health store alike.
import { MINUTE_MS } from "../../shared/time/days.js";
import { demoDraft } from "./demoDrafts.js";
import seededRandom from "./drafts/random.js";

const CYCLE = ["light", "deep", "light", "rem"];
const STAGE_COUNT = 20;

/** A `demoDraft` that ends now, unless it is given a `startAt`. */
export function finishedWorkout({ kind = "easyRun", seed = Date.now(), startAt, ...options }) {
    const draft = demoDraft(kind, { seed, ...options });
    return { ...draft, startAt: startAt ?? 1000 * (Math.ceil(Date.now() / 1000) - draft.totals.elapsedSec) };
}

/** A night that ends at `wokeAt`, with its `stages`. Figures that are not given are made up. */
export function sleptNight({ wokeAt = Date.now(), ...given }) {
    const { whole } = seededRandom(wokeAt);
    const figures = { sleepMin: whole(400, 500), hrvMs: whole(58, 78), restingHr: whole(47, 53), ...given };
    const before = (count) => wokeAt - (count * figures.sleepMin * MINUTE_MS) / STAGE_COUNT;
    const stages = Array.from({ length: STAGE_COUNT }, (_, index) => ({
        stage: CYCLE[index % CYCLE.length],
        from: before(STAGE_COUNT - index),
        to: before(STAGE_COUNT - index - 1),
    }));
    return { ...figures, wokeAt, stages };
}
