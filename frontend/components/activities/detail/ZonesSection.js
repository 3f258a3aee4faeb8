import { zoneEdges } from "../../../../shared/analysis/heartRate.js";
import { sum } from "../../../../shared/arithmetic.js";
import { formatDuration, formatDurationWords } from "../../../../shared/units/format.js";
import { heartZoneColors } from "../../../theme/index.js";
import ProgressBar from "../../charts/ProgressBar.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";

const ZONE_NAMES = ["Recovery", "Endurance", "Tempo", "Threshold", "Maximum"];

export default function ZonesSection({ zoneSec, limits, movingSec }) {
    const edges = zoneEdges(limits);
    const zonedSec = sum(zoneSec);
    const totalSec = Math.max(1, zonedSec, movingSec);
    const rangeOf = (zone) =>
        zone === zoneSec.length - 1 ? `${edges[zone]}+` : `${edges[zone]}–${edges[zone + 1] - 1}`;

    return (
        <Band title="Heart-rate zones" term="heartRateZones">
            {zoneSec.map((seconds, zone) => (
                <ProgressBar
                    key={zone}
                    share={seconds / totalSec}
                    color={heartZoneColors[zone]}
                    label={`Z${zone + 1} ${ZONE_NAMES[zone]} · ${rangeOf(zone)} bpm`}
                    value={`${formatDuration(seconds)} · ${Math.round((100 * seconds) / totalSec)} %`}
                />
            ))}
            {totalSec - zonedSec >= 60 && (
                <AppText variant="caption" color="secondary">
                    {`${formatDurationWords(totalSec - zonedSec)} below zone 1 or without a reading.`}
                </AppText>
            )}
        </Band>
    );
}
