import { SPORTS, TRIATHLON_SEGMENTS } from "../sports.js";

/** A short name for each leg: Swim, T1, Bike, T2, Run. A sport that comes again is numbered. */
export default function legLabels(legs) {
    return legs.map(({ sport }, order) => {
        const turn = legs.slice(0, order + 1).filter((leg) => leg.sport === sport).length;
        if (sport === "transition") return `T${turn}`;
        const name = TRIATHLON_SEGMENTS.find((segment) => segment.sport === sport)?.label ?? SPORTS[sport].noun;
        return legs.filter((leg) => leg.sport === sport).length > 1 ? `${name} ${turn}` : name;
    });
}
