import legViews from "../analysis/legViews.js";
import { cutTrack, hiddenSamples } from "./cutTrack.js";

/** A draft's `trackPolyline` and chart `legs` as others get them. `circles` are the zones' secret circles. */
export default function shownToOthers(draft, { zones, circles, showsMap }) {
    const hidden = hiddenSamples(draft.samples, circles);
    if (showsMap) return { trackPolyline: cutTrack(draft, hidden, zones), legs: legViews(draft, { hidden }) };
    // An elevation profile can be matched against a map, so it goes with the map.
    const { altitudeM, ...samples } = draft.samples;
    return { trackPolyline: null, legs: legViews({ ...draft, samples }, { hidden, positions: false }) };
}
