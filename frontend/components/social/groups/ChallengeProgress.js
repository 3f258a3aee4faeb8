import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../theme/index.js";
import Ring from "../../charts/Ring.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import Stat from "../../common/Stat.js";

export default function ChallengeProgress({ progress, target, format }) {
    const isDone = progress >= target;
    const percent = `${Math.floor((100 * progress) / target)} %`;

    return (
        <Band title="Your progress" term="challengeProgress">
            <View style={styles.row}>
                <Ring
                    share={progress / target}
                    size={120}
                    color={isDone ? colors.success : colors.primary}
                    label={`${percent} of the target`}
                >
                    <AppText variant="figure">{percent}</AppText>
                </Ring>
                <View style={styles.figures}>
                    <Stat label="So far" value={format(progress)} />
                    {isDone ? (
                        <AppText variant="subheading" color="success">
                            Target reached
                        </AppText>
                    ) : (
                        <Stat label="To go" value={format(target - progress)} color="secondary" size="small" />
                    )}
                </View>
            </View>
        </Band>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.xl },
    figures: { flex: 1, gap: space.md },
});
