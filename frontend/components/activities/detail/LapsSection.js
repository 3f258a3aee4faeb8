import { useState } from "react";

import retagLap from "../../../../backend/activities/retagLap.js";
import lapsOfLeg from "../../../../shared/activities/lapsOfLeg.js";
import { combineLaps, LAP_ZONES } from "../../../../shared/analysis/laps.js";
import { lapsOf } from "../../../../shared/queries/activities.js";
import { distanceParts, formatDuration, formatNumber, tempoParts } from "../../../../shared/units/format.js";
import useQuery from "../../../hooks/data/useQuery.js";
import useUnits from "../../../hooks/session/useUnits.js";
import useAction from "../../../hooks/useAction.js";
import { lapZoneColors } from "../../../theme/index.js";
import ActionSheet from "../../common/ActionSheet.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import ChipRow from "../../common/ChipRow.js";
import Loaded from "../../common/Loaded.js";
import StatGrid from "../../common/StatGrid.js";
import LapTable from "./LapTable.js";

const ZONES = Object.entries(LAP_ZONES).map(([value, label]) => ({ value, label, color: lapZoneColors[value] }));
const FILTERS = [{ value: null, label: "All" }, ...ZONES];
const TAGS = [...ZONES, { value: null, label: "No zone" }];

function LapAverages({ sport, laps }) {
    const units = useUnits();
    const { movingSec, distanceM, speedMps, avgHr, avgPowerW } = combineLaps(laps);
    const tempo = tempoParts(sport, speedMps, units);
    const stats = [
        { label: "Laps shown", value: laps.length },
        { label: "Avg time", term: "movingTime", value: formatDuration(movingSec / laps.length) },
        distanceM && {
            label: "Avg distance",
            term: "distance",
            ...distanceParts(distanceM / laps.length, units, sport),
        },
        speedMps && { ...tempo, label: `Avg ${tempo.label.toLowerCase()}` },
        avgHr && { label: "Avg heart rate", term: "heartRate", value: formatNumber(avgHr), unit: "bpm" },
        avgPowerW && { label: "Avg power", term: "power", value: formatNumber(avgPowerW), unit: "W" },
    ];
    return <StatGrid stats={stats} columns={3} />;
}

/** The laps of one leg, with the zone filter. With `canRetag`, a tap on a lap changes its zone. */
export default function LapsSection({ activity, order, canRetag }) {
    const { sport } = activity.legs[order];
    const result = useQuery(activity.lapCount > 0 ? lapsOf({ activityId: activity.id }) : null);
    const [zone, setZone] = useState(null);
    const [tagging, setTagging] = useState({ open: false, lap: { index: 0 } });
    const retag = useAction((value) => retagLap(activity, tagging.lap, value));

    const laps = lapsOfLeg(result.data, activity, order);
    // A single lap without a zone only repeats the totals.
    const isTelling = result.status === "ready" ? laps.length > 1 || laps[0]?.zone : activity.lapCount > 1;
    if (!isTelling) return null;
    const shown = laps.filter((lap) => !zone || lap.zone === zone);
    const startTagging = canRetag ? (lap) => setTagging({ open: true, lap }) : undefined;

    const renderLaps = () =>
        shown.length === 0 ? (
            <AppText color="secondary">{`No ${LAP_ZONES[zone].toLowerCase()} laps.`}</AppText>
        ) : (
            <>
                <LapAverages sport={sport} laps={shown} />
                <LapTable sport={sport} laps={shown} onPressLap={startTagging} />
            </>
        );

    return (
        <Band title="Laps" term="lapZones" subtitle={canRetag && "Tap a lap to change its zone."}>
            <ChipRow label="Lap zone" options={FILTERS} value={zone} onChange={setZone} />
            <Loaded result={result} compact>
                {renderLaps}
            </Loaded>
            <ActionSheet
                open={tagging.open}
                onClose={() => setTagging({ ...tagging, open: false })}
                title={`Zone of lap ${tagging.lap.index + 1}`}
                actions={TAGS.map(({ value, label, color }) => ({
                    label,
                    titleColor: color,
                    selected: value === tagging.lap.zone,
                    onPress: () => retag.run(value),
                }))}
            />
        </Band>
    );
}
