import { unpackSamples } from "../samples/packing.js";

/** The draft that an activity was made from, rebuilt from its documents. Analysed again, it gives the same figures. */
export default function storedDraft({ activity, own, sampleParts, laps = [] }) {
    const { sport, indoor, assisted, startAt, utcOffsetMin, source, externalId, title, details, effort } = activity;
    const { limits, body, pauses, totals, segments } = own;
    return {
        ...{ sport, indoor, assisted, startAt, utcOffsetMin, source, externalId, title, details, effort },
        ...{ limits, body, pauses, totals, segments },
        samples: unpackSamples(sampleParts),
        laps: laps.map(({ id, pending, index, editedAt, ...lap }) => lap),
    };
}
