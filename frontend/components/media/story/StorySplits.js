import { StyleSheet, View } from "react-native";

import legLabels from "../../../../shared/activities/legLabels.js";
import { speedOf } from "../../../../shared/analysis/numbers.js";
import { SPORTS } from "../../../../shared/sports.js";
import { formatDistance, formatDuration, formatTempo } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { sportColors } from "../../../theme/index.js";
import SportIcon from "../../common/SportIcon.js";
import { useGrid } from "./storyScale.js";
import StoryText from "./StoryText.js";

const MOST_ROWS = 5;

function figuresOf({ sport, distanceM, movingSec }, units) {
    const speedMps = SPORTS[sport].tempo && speedOf(distanceM, movingSec);
    return speedMps ? `${formatDistance(distanceM, units, sport)} · ${formatTempo(sport, speedMps, units)}` : null;
}

function LegRow({ leg, label }) {
    const grid = useGrid();
    const figures = figuresOf(leg, useUnits());
    const isTransition = leg.sport === "transition";
    const look = (size) => (isTransition ? { size: 13, color: "secondary" } : { size });
    return (
        <View style={[styles.row, grid({ gap: 12 })]}>
            <View style={grid({ width: 38 })}>
                {!isTransition && <SportIcon disc sport={leg.sport} {...grid({ size: 38 })} />}
            </View>
            <View style={styles.words}>
                <StoryText {...look(17)}>{label}</StoryText>
                {figures && (
                    <StoryText face="medium" size={12} color="secondary">
                        {figures}
                    </StoryText>
                )}
            </View>
            <StoryText {...look(22)}>{formatDuration(leg.durationSec)}</StoryText>
        </View>
    );
}

/** A multisport activity's total time, each leg's share of it, and the legs. */
export default function StorySplits({ activity: { legs, elapsedSec } }) {
    const grid = useGrid();
    const labels = legLabels(legs);
    return (
        <View style={[styles.splits, grid({ gap: 10 })]}>
            <StoryText face="extraBold" size={60}>
                {formatDuration(elapsedSec)}
            </StoryText>
            <View style={[styles.row, grid({ gap: 2, marginBottom: 12 })]}>
                {legs.map(({ sport, durationSec }, order) => (
                    <View
                        key={order}
                        style={[
                            grid({ height: 8, borderRadius: 2 }),
                            { flexGrow: durationSec, backgroundColor: sportColors[sport] },
                        ]}
                    />
                ))}
            </View>
            {legs.slice(0, MOST_ROWS).map((leg, order) => (
                <LegRow key={order} leg={leg} label={labels[order]} />
            ))}
            {legs.length > MOST_ROWS && (
                <StoryText size={13} color="secondary">{`and ${legs.length - MOST_ROWS} more`}</StoryText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    splits: { flex: 1, justifyContent: "center" },
    row: { flexDirection: "row", alignItems: "center" },
    words: { flex: 1 },
});
