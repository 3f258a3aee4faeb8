import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { MEALS, foodKey, timesPortions } from "../../../shared/nutrition/foods.js";
import useFoodEntries from "../../hooks/nutrition/useFoodEntries.js";
import useFoodsEatenBefore from "../../hooks/nutrition/useFoodsEatenBefore.js";
import useGoBack from "../../hooks/useGoBack.js";
import { eatAgain } from "../../logic/nutrition/foodActions.js";
import { colors, sizes, space } from "../../theme/index.js";
import { notifyError } from "../../utils/notify.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import EmptyState from "../common/EmptyState.js";
import IconButton from "../common/IconButton.js";
import Screen from "../common/Screen.js";
import SearchField from "../common/SearchField.js";
import SegmentedControl from "../common/SegmentedControl.js";
import Skeleton from "../common/Skeleton.js";
import Tag from "../common/Tag.js";
import FieldRow from "../forms/FieldRow.js";
import FoodLine from "./FoodLine.js";

const PORTIONS = [0.5, 1, 1.5, 2].map((value) => ({ value, label: `× ${value}` }));

/** Foods eaten before. "+" logs one at once; `onCompose` opens the form, with a food to start from. */
export default function FoodPicker({ date, meal, onCompose }) {
    const goBack = useGoBack();
    const [search, setSearch] = useState("");
    const [portions, setPortions] = useState(1);
    const { foods, isLoading } = useFoodsEatenBefore(meal, search);
    // Logging a food raises its rank, and the list must not move under the athlete's thumb.
    const [held, setHeld] = useState(null);
    const logged = useFoodEntries(date)
        .data.filter((entry) => entry.date === date && entry.meal === meal)
        .map(foodKey);

    function add(food) {
        if (held?.search !== search) setHeld({ search, foods });
        eatAgain(food, { date, meal }).catch(notifyError);
    }

    function renderFood({ item: { name, perPortion } }) {
        const food = { name, perPortion, portions, ...timesPortions(perPortion, portions) };
        const count = logged.filter((key) => key === foodKey(food)).length;
        return (
            <View style={styles.food}>
                <FoodLine food={food} verb="Adjust" onPress={() => onCompose(food)}>
                    {count > 0 && (
                        <Tag icon={Check} color="success" label={count > 1 ? `Added ${count} times` : "Added"} />
                    )}
                </FoodLine>
                <IconButton
                    filled
                    icon={Plus}
                    size={sizes.icon}
                    color="accent"
                    label={`Add ${name}`}
                    onPress={() => add(food)}
                />
            </View>
        );
    }

    const footer = (
        <FieldRow>
            <Button variant="secondary" icon={Plus} label="New food" onPress={() => onCompose({ name: search })} />
            <Button label="Done" onPress={goBack} />
        </FieldRow>
    );
    const nothingFound = (
        <EmptyState
            icon={SearchX}
            title="No such food in your log"
            message="Tap New food to enter it once. It will be here next time."
        />
    );

    return (
        <Screen back="close" title={`Add to ${MEALS[meal].toLowerCase()}`} scroll={false} footer={footer}>
            <View style={styles.controls}>
                <SearchField label="Search your foods" onSearch={setSearch} />
                <View style={styles.portion}>
                    <AppText variant="label" color="secondary">
                        Portion
                    </AppText>
                    <SegmentedControl
                        label="Portion"
                        options={PORTIONS}
                        value={portions}
                        onChange={setPortions}
                        style={styles.portions}
                    />
                </View>
            </View>
            <FlatList
                data={held?.search === search ? held.foods : foods}
                keyExtractor={foodKey}
                renderItem={renderFood}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                ListEmptyComponent={isLoading ? <Skeleton /> : nothingFound}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    controls: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
    portion: { flexDirection: "row", alignItems: "center", gap: space.md },
    portions: { flex: 1 },
    food: {
        flexDirection: "row",
        alignItems: "center",
        paddingRight: space.gutter,
        paddingVertical: space.xs,
        backgroundColor: colors.card,
        borderTopWidth: sizes.hairline,
        borderColor: colors.divider,
    },
});
