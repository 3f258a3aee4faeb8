import { getActionFromState, getStateFromPath } from "@react-navigation/native";
import { untilCopiesStored } from "../../../backend/data/storedCopies.js";
import linkingFor from "../../../frontend/navigation/linkingFor.js";
import { navigationRef } from "../../../frontend/navigation/navigationRef.js";
import routesByPhase from "../../../frontend/navigation/routes.js";
import { PHASE } from "../../../frontend/state/sessionStore.js";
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
        openLink(path) {
            const { config } = linkingFor(routesByPhase[PHASE.ready]);
            navigationRef.dispatch(getActionFromState(getStateFromPath(path, config), config));
        },
        clock,
    },
    Panel: DevicePanel,
};
