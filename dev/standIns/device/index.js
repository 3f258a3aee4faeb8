import clock from "./clock.js";
import DevicePanel from "./DevicePanel.js";
import { useDeviceState } from "./deviceState.js";
import files from "./files.js";
import network from "./network.js";
import storage from "./storage.js";

export default {
    services: { clock, files, network, storage },
    controls: {
        setAirplaneMode: (airplaneMode) => void useDeviceState.setState({ airplaneMode }),
        setDiskFull: (diskFull) => void useDeviceState.setState({ diskFull }),
        clock,
    },
    Panel: DevicePanel,
};
