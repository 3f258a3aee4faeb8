import { distanceName } from "../../../../shared/progress/describeRecord.js";
import { formatDuration, formatTempo, tempoParts } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import Band from "../../common/Band.js";
import DataTable from "../../common/DataTable.js";

export default function BestEffortsSection({ sport, fastestSec }) {
    const units = useUnits();
    const rows = Object.entries(fastestSec).map(([metres, seconds]) => ({
        distance: distanceName(metres),
        time: formatDuration(seconds),
        tempo: formatTempo(sport, metres / seconds, units),
    }));
    if (rows.length === 0) return null;
    const columns = [
        { key: "distance", label: "Distance" },
        { key: "time", label: "Time" },
        { key: "tempo", label: tempoParts(sport, null, units).label },
    ];
    return (
        <Band title="Best efforts" term="bestEfforts">
            <DataTable label="Best efforts" columns={columns} rows={rows} />
        </Band>
    );
}
