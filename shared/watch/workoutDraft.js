// A health store's workout is `{ externalId, sport, indoor, from, to, writtenAt, utcOffsetMin, title, totals }` with its
// `legs`, `laps` and `stops`, each of which has a `from` and a `to`, and its `points`: `{ at }` and what was read then.
import legsDraft from "../files/drafts/legsDraft.js";
import createSampleBuilder from "../samples/createSampleBuilder.js";
import { MINUTE_MS } from "../time/days.js";

const SETTLING_MS = 5 * MINUTE_MS;

const secondOf = (instant) => Math.round(instant / 1000);
const timed = ({ from, to, ...rest }) => ({
    ...rest,
    start: secondOf(from),
    durationSec: secondOf(to) - secondOf(from),
});

/** Each sensor keeps its own time, so what falls in one second becomes one row. */
function readingsOf(points) {
    const builder = createSampleBuilder();
    for (const point of [...points].sort((a, b) => a.at - b.at)) {
        builder.at(secondOf(point.at));
        for (const name in point) if (name !== "at") builder.set(name, point[name]);
    }
    return builder.build() ?? { timeSec: new Float64Array(0) };
}

/** Watches write a workout first, and its route and heart rate a little later. */
export function isStillArriving({ writtenAt, indoor, points }, now) {
    const has = (name) => points.some((point) => name in point);
    return Math.abs(now - writtenAt) < SETTLING_MS && !(has("hr") && (indoor || has("lat")));
}

export default function workoutDraft({ sport, indoor, from, to, totals = {}, legs, points, ...workout }) {
    const { externalId, utcOffsetMin, title, laps, stops } = workout;
    const isMultisport = new Set(legs.map((leg) => leg.sport)).size > 1;
    const stretches = isMultisport ? legs.map((leg) => ({ ...leg, totals: {} })) : [{ sport, from, to, totals }];
    return legsDraft(
        stretches.map((stretch) => timed({ ...stretch, indoor, assisted: false })),
        {
            source: "watch",
            externalId,
            utcOffsetMin,
            title,
            readings: readingsOf(points),
            laps: isMultisport ? [] : laps.map(timed),
            stops: stops.map((stop) => ({ from: secondOf(stop.from), to: secondOf(stop.to) })),
        },
    );
}
