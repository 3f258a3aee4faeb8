import { StyleSheet, View } from "react-native";

import { LAP_ZONES } from "../../../../shared/analysis/laps.js";
import { formatDistance, formatDuration } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { logEvent } from "../../../logic/recording/recorder.js";
import { space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import SegmentedControl from "../../common/SegmentedControl.js";
import TermLabel from "../../common/TermLabel.js";

const ZONE_OPTIONS = Object.entries(LAP_ZONES).map(([value, label]) => ({ value, label }));

export default function LapBand({ lap, sport, indoor }) {
    const units = useUnits();
    const distance = indoor ? "" : `  ·  ${formatDistance(lap.distanceM, units, sport)}`;
    const tag = (zone) => logEvent("tag", { zone: zone === lap.zone ? null : zone });
    return (
        <Band style={styles.band}>
            <View role="group" aria-label="This lap" style={styles.row}>
                <TermLabel variant="heading" color="text" label={`Lap ${lap.index + 1}`} term="currentLap" />
                <AppText variant="figure">{formatDuration(lap.movingSec) + distance}</AppText>
            </View>
            <SegmentedControl label="Tag this lap" options={ZONE_OPTIONS} value={lap.zone} onChange={tag} />
        </Band>
    );
}

const styles = StyleSheet.create({
    band: { marginBottom: 0, paddingVertical: space.sm, gap: space.sm },
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
