import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { MEALS, foodTotals } from "../../../shared/nutrition/foods.js";
import { formatQuantity } from "../../../shared/units/format.js";
import useAction from "../../hooks/useAction.js";
import { copyMeal, deleteWithUndo } from "../../logic/nutrition/foodActions.js";
import { space } from "../../theme/index.js";
import { notifyError } from "../../utils/notify.js";
import ActionPill from "../common/ActionPill.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import SwipeRow from "../common/SwipeRow.js";
import WaitingTag from "../common/WaitingTag.js";
import FoodLine from "./FoodLine.js";

const kcalOf = (entries) => formatQuantity(foodTotals(entries).kcal, "kcal");

/** A meal's `entries`. While it has none, `earlier` (the same meal on the day before) can be copied. */
function MealBand({ meal, day, isToday, entries, earlier }) {
    const navigation = useNavigation();
    const title = MEALS[meal];
    const copying = useAction(() => copyMeal(earlier, { date: day, meal }));
    const total = entries.length > 0 && (
        <AppText variant="figureSmall" color="accent">
            {kcalOf(entries)}
        </AppText>
    );

    return (
        <Band flush title={title} action={total}>
            {entries.map((entry) => (
                <SwipeRow key={entry.id} label={entry.name} onDelete={() => deleteWithUndo(entry).catch(notifyError)}>
                    <FoodLine
                        food={entry}
                        verb="Edit"
                        onPress={() => navigation.navigate("EditFood", { day, entryId: entry.id })}
                    >
                        {entry.pending && <WaitingTag />}
                    </FoodLine>
                </SwipeRow>
            ))}
            <View style={styles.actions}>
                <ActionPill
                    icon={Plus}
                    label="Add food"
                    onPress={() => navigation.navigate("AddFood", { day, meal })}
                />
                {entries.length === 0 && earlier.length > 0 && (
                    <ActionPill
                        icon={Copy}
                        color="secondary"
                        label={`Copy ${isToday ? "yesterday" : "day before"} · ${kcalOf(earlier)}`}
                        busy={copying.busy}
                        onPress={copying.run}
                    />
                )}
            </View>
        </Band>
    );
}

// Every snapshot brings new row objects, though at most one meal has changed.
const versionOf = ({ day, isToday, entries, earlier }) =>
    [day, isToday, ...[...entries, ...earlier].map(({ id, editedAt, pending }) => [id, editedAt, pending])].join();

export default memo(MealBand, (before, after) => versionOf(before) === versionOf(after));

const styles = StyleSheet.create({
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: space.sm,
        paddingHorizontal: space.gutter,
        paddingBottom: space.sm,
    },
});
