import { untilCopiesStored } from "../../../backend/data/storedCopies.js";
import clock from "./clock.js";
import DevicePanel from "./DevicePanel.js";
import { useDeviceState } from "./deviceState.js";
import files from "./files.js";
import network from "./network.js";
import storage from "./storage.js";

export default {
    services: { clock, files, network, storage },
    controls: {
        async setAirplaneMode(airplaneMode) {
            useDeviceState.setState({ airplaneMode });
            // A phone writes a file at once, but a reload of the page would cut the browser's write short.
            await untilCopiesStored();
        },
        setDiskFull: (diskFull) => void useDeviceState.setState({ diskFull }),
        clock,
    },
    Panel: DevicePanel,
};
