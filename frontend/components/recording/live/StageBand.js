import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../../../shared/units/format.js";
import { colors, radius, space, sportColors } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import SportIcon from "../../common/SportIcon.js";
import TermLabel from "../../common/TermLabel.js";
import { stageName, stageSport } from "./stageLooks.js";

/** Where a triathlon or a fitness race stands. */
export default function StageBand({ stages, stage }) {
    const current = stages[stage.index];
    const colorAt = (index) => (index <= stage.index ? sportColors[stageSport(stages[index])] : colors.input);
    return (
        <Band role="group" aria-label="Under way" style={styles.band}>
            <View style={styles.row}>
                <SportIcon disc sport={stageSport(current)} />
                <AppText variant="display" numberOfLines={2} style={styles.wide}>
                    {stageName(current)}
                </AppText>
                {Boolean(current.sport) && (
                    <TermLabel
                        variant="figureLarge"
                        color="text"
                        label={formatDuration(stage.movingSec)}
                        term="stageTime"
                    />
                )}
            </View>
            <View style={styles.steps}>
                {stages.map((_, index) => (
                    <View key={index} style={[styles.step, { backgroundColor: colorAt(index) }]} />
                ))}
            </View>
        </Band>
    );
}

const styles = StyleSheet.create({
    band: { marginBottom: 0, paddingVertical: space.md, gap: space.sm },
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    wide: { flex: 1 },
    steps: { flexDirection: "row", gap: space.xs },
    step: { flex: 1, height: 5, borderRadius: radius.pill },
});
