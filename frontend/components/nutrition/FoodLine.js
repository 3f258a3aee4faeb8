import { StyleSheet, View } from "react-native";
import { formatNumber } from "../../../shared/units/format.js";
import { sizes, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Tappable from "../common/Tappable.js";

const MACRO_LETTERS = { carbsG: "C", proteinG: "P", fatG: "F" };

function detailOf(food) {
    const macros = Object.entries(MACRO_LETTERS)
        .filter(([name]) => food[name] !== null)
        .map(([name, letter]) => `${letter} ${formatNumber(food[name])} g`);
    return [...(food.portions === 1 ? [] : [`× ${food.portions}`]), ...macros].join(" · ");
}

/** A food's name, portions, macros and kcal. `verb` says what a tap does; children go under the name. */
export default function FoodLine({ food, verb, onPress, children }) {
    const detail = detailOf(food);
    return (
        <Tappable
            label={`${verb} ${food.name}, ${food.kcal} kcal`}
            bounce={false}
            onPress={onPress}
            style={styles.line}
        >
            <View style={styles.words}>
                <AppText numberOfLines={2}>{food.name}</AppText>
                {detail !== "" && (
                    <AppText variant="caption" color="secondary">
                        {detail}
                    </AppText>
                )}
                {children}
            </View>
            <AppText variant="strong">{formatNumber(food.kcal)}</AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    line: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingVertical: space.sm,
    },
    words: { flex: 1, gap: space.xxs },
});
