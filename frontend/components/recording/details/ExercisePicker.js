import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { COMMON_EXERCISES, DETAIL_LIMITS } from "../../../../shared/recording/details.js";
import { sameExercise } from "../../../../shared/recording/strength.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { space } from "../../../theme/index.js";
import LinkRow from "../../common/LinkRow.js";
import SearchField from "../../common/SearchField.js";
import setWords from "./setWords.js";

/** Offers the athlete's `latest` exercises, then common ones, then whatever is typed. Picks `{ name, sets }`. */
export default function ExercisePicker({ latest, onPick }) {
    const units = useUnits();
    const [search, setSearch] = useState("");
    const isIn = (exercises, name) => exercises.some((exercise) => sameExercise(exercise.name, name));
    const untried = COMMON_EXERCISES.filter((name) => !isIn(latest, name)).map((name) => ({ name, sets: [] }));
    const matches = [...latest, ...untried].filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()));

    return (
        <>
            <SearchField
                label="Exercise"
                placeholder="Search, or name your own"
                autoCapitalize="sentences"
                maxLength={DETAIL_LIMITS.nameLength}
                onSearch={(text) => setSearch(text.replace(/\s+/g, " "))}
                style={styles.search}
            />
            {matches.map((exercise) => (
                <LinkRow
                    key={exercise.name}
                    label={exercise.name}
                    title={exercise.name}
                    subtitle={exercise.sets.map((set) => setWords(set, units)).join(", ")}
                    onPress={() => onPick(exercise)}
                />
            ))}
            {search !== "" && !isIn(matches, search) && (
                <LinkRow icon={Plus} title={`Add “${search}”`} onPress={() => onPick({ name: search, sets: [] })} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
