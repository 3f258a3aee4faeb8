import { StyleSheet, View } from "react-native";
import { macroGuides } from "../../../shared/nutrition/balance.js";
import { formatNumber } from "../../../shared/units/format.js";
import { colors, macroColors, sizes, space } from "../../theme/index.js";
import ProgressBar from "../charts/ProgressBar.js";
import Ring from "../charts/Ring.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import BalanceSum from "./BalanceSum.js";

const BARS = [
    { name: "carbsG", label: "Carbs", color: macroColors.carbs },
    { name: "proteinG", label: "Protein", color: macroColors.protein },
    { name: "fatG", label: "Fat", color: macroColors.fat },
];

/** A day's food against what it burned: the calorie ring, a bar for each macro, and the balance. */
export default function IntakeBand({ energy }) {
    const { burned, totals, weightKg } = energy;
    const eaten = energy.eaten ?? 0;
    const guides = macroGuides(burned, weightKg);
    return (
        <Band title="Fuel" term="fuel">
            <View style={styles.row}>
                <Ring
                    share={eaten / burned}
                    color={colors.primary}
                    size={132}
                    label={`${eaten} kcal eaten of ${burned} burned`}
                >
                    <AppText variant="display">{formatNumber(eaten)}</AppText>
                    <AppText variant="tiny" color="secondary">{`of ${formatNumber(burned)} kcal`}</AppText>
                </Ring>
                <View style={styles.bars}>
                    {BARS.map(({ name, label, color }) => {
                        const grams = totals?.[name] ?? 0;
                        const value = `${formatNumber(grams)} / ${formatNumber(guides[name])} g`;
                        return (
                            <ProgressBar
                                key={name}
                                label={label}
                                color={color}
                                share={grams / guides[name]}
                                value={value}
                            />
                        );
                    })}
                </View>
            </View>
            <BalanceSum energy={energy} style={styles.sum} />
        </Band>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.gutter },
    bars: { flex: 1, gap: space.md },
    sum: { paddingTop: space.md, borderTopWidth: sizes.hairline, borderColor: colors.grid },
});
