// On foot, Tercet counts steps a minute, and the file formats count the strides of one leg.
import { indexAtLeast } from "../../samples/columns.js";

// Nobody takes more strides than this, so a file that mostly does counts steps already.
const MOST_STRIDES = { running: 125, walking: 80 };

function scaleOnFoot(draft, factorOf) {
    if (!draft.samples?.cadence) return draft;
    const { timeSec } = draft.samples;
    const cadence = draft.samples.cadence.slice();
    const legs = draft.segments.length > 0 ? draft.segments : [{ sport: draft.sport, startSec: 0 }];
    legs.forEach(({ sport, startSec }, order) => {
        if (!MOST_STRIDES[sport]) return;
        const endSec = legs[order + 1]?.startSec ?? Infinity;
        const values = cadence.subarray(indexAtLeast(timeSec, startSec), indexAtLeast(timeSec, endSec));
        const factor = factorOf(values, MOST_STRIDES[sport]);
        for (let index = 0; index < values.length; index++) values[index] *= factor;
    });
    return { ...draft, samples: { ...draft.samples, cadence } };
}

function stepsPerCount(values, mostStrides) {
    let votes = 0;
    for (let index = 0; index < values.length; index++) {
        if (values[index] > 0) votes += values[index] > mostStrides ? -1 : 1;
    }
    return votes > 0 ? 2 : 1;
}

export const withCadenceInSteps = (draft) => scaleOnFoot(draft, stepsPerCount);

export const withCadenceInStrides = (draft) => scaleOnFoot(draft, () => 0.5);
