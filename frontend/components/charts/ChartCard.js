import { StyleSheet, View } from "react-native";
import { space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import ChipRow from "../common/ChipRow.js";

const TONES = { good: "success", bad: "danger", warning: "warning" };

/**
 * A Band for a chart: `figure` and `unit`, a `change` (`{ text, tone?: "good" | "bad" | "warning" }`) and a `caption`
 * above the children, and `chips` (ChipRow's props) below them. Other props go to the Band.
 */
export default function ChartCard({ figure, figureColor, unit, change, caption, chips, children, ...bandProps }) {
    const hasFigure = figure !== undefined && figure !== null;
    return (
        <Band {...bandProps}>
            {(hasFigure || Boolean(caption)) && (
                <View style={styles.headline}>
                    {hasFigure && (
                        <View style={styles.figures}>
                            <AppText variant="figure" color={figureColor}>
                                {figure}
                                {Boolean(unit) && (
                                    <AppText variant="subheading" color="secondary">{` ${unit}`}</AppText>
                                )}
                            </AppText>
                            {change && (
                                <AppText variant="label" color={TONES[change.tone] ?? "secondary"}>
                                    {change.text}
                                </AppText>
                            )}
                        </View>
                    )}
                    {Boolean(caption) && (
                        <AppText variant="caption" color="secondary">
                            {caption}
                        </AppText>
                    )}
                </View>
            )}
            {children}
            {chips && <ChipRow label={`${bandProps.title} options`} {...chips} />}
        </Band>
    );
}

const styles = StyleSheet.create({
    headline: { marginTop: -space.sm, gap: space.xxs },
    figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.md },
});
