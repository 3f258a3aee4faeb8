import Band from "../common/Band.js";
import HealthStoreSource from "./HealthStoreSource.js";
import PlatformSource from "./PlatformSource.js";

export default function WatchSources(bandProps) {
    return (
        <Band flush {...bandProps}>
            <PlatformSource />
            <HealthStoreSource />
        </Band>
    );
}
