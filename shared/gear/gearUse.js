import { sum } from "../arithmetic.js";
import { GEAR_TYPES } from "./gearTypes.js";

const UNUSED = { distanceM: 0, movingSec: 0, count: 0 };
const NEARLY_WORN_SHARE = 0.9;

/** The `gearId` and `legGear` that a new activity starts with. */
export function defaultGear({ sport, sports, isMultisport }, gear) {
    // Two phones may each have named a default while offline; the later choice holds.
    const inUse = gear.filter((item) => !item.retired).sort((a, b) => b.editedAt - a.editedAt);
    const defaultOf = (wanted) => inUse.find((item) => item.defaultFor.includes(wanted))?.id ?? null;
    if (!isMultisport) return { gearId: defaultOf(sport), legGear: {} };
    return { gearId: null, legGear: Object.fromEntries(sports.filter(defaultOf).map((leg) => [leg, defaultOf(leg)])) };
}

/** What a new item is the default for: its type's main sport, if that has no default yet. */
export function vacantDefaults(type, gear) {
    const [sport] = GEAR_TYPES[type].sports;
    return type === "other" || defaultGear({ sport }, gear).gearId ? [] : [sport];
}

/** `{ [gearId]: { distanceM, movingSec, count } }` with a ledger entry added (sign 1) or taken away (sign -1). */
export function withGearUse(totals, entry, sign) {
    const next = new Map(Object.entries(totals));
    const legs = entry?.legs.filter((leg) => leg.gearId) ?? [];
    for (const gearId of new Set(legs.map((leg) => leg.gearId))) {
        const used = (field) => sum(legs, (leg) => (leg.gearId === gearId ? leg[field] : 0));
        const { distanceM, movingSec, count } = next.get(gearId) ?? UNUSED;
        next.set(gearId, {
            distanceM: distanceM + sign * used("distanceM"),
            movingSec: movingSec + sign * used("movingSec"),
            count: count + sign,
        });
    }
    return Object.fromEntries([...next].filter(([, { count }]) => count > 0));
}

/** An item with its use, its `totalDistanceM`, and its `wear`: null without a limit, "fine", "nearlyWorn" or "worn". */
export function withTotals(item, totals) {
    const use = totals[item.id] ?? UNUSED;
    const totalDistanceM = item.startDistanceM + use.distanceM;
    if (!item.limitM) return { ...item, use, totalDistanceM, wear: null };
    const share = totalDistanceM / item.limitM;
    const wear = share >= 1 ? "worn" : share >= NEARLY_WORN_SHARE ? "nearlyWorn" : "fine";
    return { ...item, use, totalDistanceM, wear };
}
