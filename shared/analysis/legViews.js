import { SPORTS } from "../sports.js";
import { paceUnit } from "../units/conversions.js";
import chartSeries from "./chartSeries.js";
import closeUpHidden from "./closeUpHidden.js";
import splitsOf from "./splitsOf.js";
import stretchesOf from "./stretchesOf.js";
import { legTimeline, timelineOf } from "./timeline.js";

const MOST_SPLITS = 60;
const SPLIT_MULTIPLES = [1, 5, 10, 50, 100, 500, 1000];

function splitsIn(units, timeline, sport, totals) {
    const { size } = paceUnit(units, sport);
    const coveredM = timeline.distanceM.at(-1) - timeline.distanceM[0];
    const multiple = SPLIT_MULTIPLES.find((times) => coveredM / size / times <= MOST_SPLITS) ?? SPLIT_MULTIPLES.at(-1);
    return { lengthM: size * multiple, rows: splitsOf(timeline, size * multiple, totals) };
}

function viewOf(timeline, { sport, totals }, isCut) {
    if (!(timeline?.timeSec.length > 1)) return null;
    const { tempo } = SPORTS[sport];
    if (!(timeline.distanceM?.at(-1) > timeline.distanceM?.[0])) delete timeline.distanceM;
    if (sport === "swimming") delete timeline.altitudeM;
    const splits = (units) => splitsIn(units, timeline, sport, isCut ? null : totals);
    return {
        series: chartSeries(timeline, { isStepped: sport === "swimming" }),
        splits: tempo && timeline.distanceM ? { metric: splits("metric"), imperial: splits("imperial") } : null,
    };
}

/**
 * The charts and splits of each leg: `{ series, splits: { metric, imperial } | null }`, or null for a leg without
 * samples. `hidden` marks samples to leave out, and without `positions` the series holds none.
 */
export default function legViews(draft, { hidden = null, positions = true } = {}) {
    const { timeline } = timelineOf(draft);
    const { lat, lng, ...placeless } = timeline ?? {};
    const shown = timeline && { ...(positions ? timeline : placeless), ...(hidden && { hidden }) };
    return stretchesOf(draft).map((stretch) => {
        const leg = legTimeline(shown, stretch);
        const isCut = Boolean(leg?.hidden?.some(Boolean));
        return viewOf(isCut ? closeUpHidden(leg) : leg, stretch, isCut);
    });
}
