import SatelliteDish from "lucide-react-native/icons/satellite-dish";

import Tag from "../common/Tag.js";

const SIGNALS = {
    searching: { label: "Finding GPS", color: "warning" },
    good: { label: "GPS good", color: "success" },
    lost: { label: "GPS lost", color: "danger" },
};

export default function SignalTag({ signal }) {
    return <Tag icon={SatelliteDish} {...SIGNALS[signal]} />;
}
