import { useState } from "react";

/**
 * The region to hand a map view, which moves whenever it is given a new one. It keeps up with `wanted` until the
 * athlete takes over with `hold`; `release`, or a new `focus`, hands the map back.
 */
export default function useMapRegion(wanted, focus) {
    const [shown, setShown] = useState({ region: wanted, focus, isHeld: false });
    const release = () => setShown({ region: { ...wanted }, focus, isHeld: false });
    const hold = () => setShown((last) => (last.isHeld ? last : { ...last, isHeld: true }));

    const hasDrifted = !shown.isHeld && JSON.stringify(shown.region) !== JSON.stringify(wanted);
    if (hasDrifted || focus !== shown.focus) release();

    return { region: shown.region, isHeld: shown.isHeld, hold, release };
}
