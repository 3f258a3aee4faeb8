import perform from "./drafts/perform.js";
import seededRandom from "./drafts/random.js";
import SESSIONS from "./drafts/sessions.js";

/** Where every generated loop starts and ends: a lawn in a public park. */
export const DEMO_HOME = { lat: 48.1642, lng: 11.6056 };

export const DEMO_KINDS = Object.keys(SESSIONS);

/**
 * A believable draft of one of `DEMO_KINDS`, for an athlete with heart-rate limits of 50 and 190. The same options
 * give the same draft. `fitness` scales speed, power and weights; `distanceM` sets the length of a steady session;
 * `inTown` keeps a run to streets; any other option (`title`, `source`, `externalId`, …) is copied onto the draft.
 */
export function demoDraft(
    kind,
    { startAt, seed = 1, fitness = 1, distanceM, stepSec = 5, home = DEMO_HOME, inTown, ...rest },
) {
    const random = seededRandom(seed);
    const {
        sport,
        indoor = false,
        blocks,
        legs,
        totals,
        details = null,
    } = SESSIONS[kind]({ random, fitness, distanceM });
    const done = perform(legs ?? [{ sport, blocks }], { home, inTown, indoor, fitness, stepSec, random });
    const segments = (legs ?? []).map((leg, index) => {
        const { startSec, durationSec } = done.legs[index];
        return { kind: leg.kind, sport: leg.sport, startSec, durationSec };
    });

    return {
        sport,
        indoor,
        assisted: false,
        startAt,
        utcOffsetMin: null,
        source: "gps",
        externalId: null,
        samples: done.samples,
        pauses: [],
        laps: done.legs[0].blocks.filter((block) => block.zone),
        segments,
        totals: { elapsedSec: done.elapsedSec, ...totals },
        details,
        ...rest,
    };
}
