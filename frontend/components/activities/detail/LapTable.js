import { View } from "react-native";

import { LAP_ZONES } from "../../../../shared/analysis/laps.js";
import { speedOf } from "../../../../shared/analysis/numbers.js";
import { distanceParts, formatDuration, tempoParts } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { lapZoneColors } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import FoldedTable from "./FoldedTable.js";

function LapName({ lap: { index, zone } }) {
    return (
        <View>
            <AppText variant="label">{`Lap ${index + 1}`}</AppText>
            {zone && (
                <AppText variant="tiny" color={lapZoneColors[zone]}>
                    {LAP_ZONES[zone]}
                </AppText>
            )}
        </View>
    );
}

export default function LapTable({ sport, laps, onPressLap }) {
    const units = useUnits();
    const anyHas = (field) => laps.some((lap) => lap[field]);
    const columns = [
        { key: "name", label: "Lap", flex: 1.5 },
        anyHas("distanceM") && { key: "distance", label: distanceParts(null, units, sport).unit },
        { key: "time", label: "Time", flex: 1.1 },
        anyHas("distanceM") && { key: "tempo", label: tempoParts(sport, null, units).unit, flex: 1.1 },
        anyHas("avgHr") && { key: "avgHr", label: "bpm", flex: 0.8 },
        anyHas("avgPowerW") && { key: "avgPowerW", label: "W", flex: 0.8 },
    ].filter(Boolean);
    const rows = laps.map((lap) => ({
        ...lap,
        name: <LapName lap={lap} />,
        distance: distanceParts(lap.distanceM, units, sport).value,
        time: formatDuration(lap.movingSec),
        tempo: tempoParts(sport, speedOf(lap.distanceM, lap.movingSec), units).value,
        onPress: onPressLap && (() => onPressLap(lap)),
    }));
    return <FoldedTable label="Laps" columns={columns} rows={rows} />;
}
