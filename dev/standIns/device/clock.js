import phoneClock from "../../../frontend/services/device/clock.js";
import { useDeviceState } from "./deviceState.js";

const { getState, setState } = useDeviceState;

let heldAt = null;

const now = () => (heldAt ?? phoneClock.now()) + getState().clockAheadMs;
const advance = (ms) => void setState({ clockAheadMs: getState().clockAheadMs + Math.round(ms) });

/** The real clock, which can be moved forward so that a long track plays in seconds, or held still. */
export default {
    ...phoneClock,
    now,
    // Moving the clock here stands for time that passes.
    awakeMs: now,
    advance,
    hold(held) {
        const realNow = phoneClock.now();
        if (heldAt !== null) advance(heldAt - realNow);
        heldAt = held ? realNow : null;
    },
};
