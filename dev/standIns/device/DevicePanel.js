import { formatDuration } from "../../../shared/units/format.js";
import { useDeviceState } from "./deviceState.js";

function Toggle({ name, label }) {
    const checked = useDeviceState((state) => state[name]);
    return (
        <label>
            <input type="checkbox" checked={checked} onChange={() => useDeviceState.setState({ [name]: !checked })} />
            {label}
        </label>
    );
}

export default function DevicePanel() {
    const clockAheadMs = useDeviceState((state) => state.clockAheadMs);
    return (
        <fieldset>
            <legend>Phone</legend>
            <Toggle name="airplaneMode" label="Airplane mode" />
            <Toggle name="diskFull" label="Storage full" />
            {clockAheadMs > 0 && (
                <button onClick={() => useDeviceState.setState({ clockAheadMs: 0 })}>
                    Reset the clock ({formatDuration(clockAheadMs / 1000)} ahead)
                </button>
            )}
        </fieldset>
    );
}
