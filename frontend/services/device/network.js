import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

export default {
    /** Reports whether the phone has a network, now and on every change. Returns the way to stop. */
    watch(onChange) {
        const report = ({ isConnected }) => onChange(isConnected !== false);
        const ask = () => getNetworkStateAsync().then(report, () => onChange(true));
        // A suspended app hears of no change, so it asks again when it returns.
        const listeners = [addNetworkStateListener(report), AppState.addEventListener("change", ask)];
        ask();
        return () => listeners.forEach((listener) => listener.remove());
    },
};
