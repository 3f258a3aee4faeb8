import EyeOff from "lucide-react-native/icons/eye-off";

import useGear from "../../../hooks/gear/useGear.js";
import { GEAR_ICONS } from "../../gear/gearIcons.js";
import ActivityTags from "../ActivityTags.js";

const SOURCE_LABELS = { manual: "Manual entry", file: "From a file", watch: "From your watch" };

/** An activity's tags with those that only its owner sees: its gear, its source and what it is kept out of. */
export default function OwnerTags({ activity }) {
    const { gearId, legGear, isMultisport, source, hasTrack, hideMap, excludeFromRecords } = activity;
    const usedIds = isMultisport ? Object.values(legGear) : [gearId];
    const gear = useGear().data.filter(({ id }) => usedIds.includes(id));
    const more = [
        ...gear.map(({ name, type }) => ({ label: name, icon: GEAR_ICONS[type] })),
        SOURCE_LABELS[source] && { label: SOURCE_LABELS[source] },
        hasTrack && hideMap && { label: "Only you see the map", icon: EyeOff },
        excludeFromRecords && { label: "Not in records" },
    ];
    return <ActivityTags activity={activity} more={more} />;
}
