import phoneClock from "../../../frontend/services/device/clock.js";
import { useDeviceState } from "./deviceState.js";

const { getState, setState } = useDeviceState;

/** The real clock, which can be moved forward so that a long track plays in seconds. */
export default {
    ...phoneClock,
    now: () => phoneClock.now() + getState().clockAheadMs,
    advance: (ms) => void setState({ clockAheadMs: getState().clockAheadMs + Math.round(ms) }),
};
