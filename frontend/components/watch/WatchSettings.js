import useHasSources from "../../hooks/watch/useHasSources.js";
import WatchSources from "./WatchSources.js";

export default function WatchSettings() {
    return useHasSources() && <WatchSources title="Watch sync" term="watchSync" />;
}
