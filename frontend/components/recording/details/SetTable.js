import { StyleSheet, View } from "react-native";

import { numberField, weightField } from "../../../../shared/input/fields.js";
import { DETAIL_LIMITS } from "../../../../shared/recording/details.js";
import { DASH } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { colors, radius, sizes, space, tint } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import AmountInput from "./AmountInput.js";
import { changedAt } from "./editList.js";
import setWords from "./setWords.js";
import TickBox from "./TickBox.js";

const REPS = numberField({ whole: true, min: 1, max: DETAIL_LIMITS.reps });

const isComplete = ({ reps, weightKg }) => reps > 0 && !Number.isNaN(weightKg);

/** An exercise's sets. With `onSetDone`, as in a live session, each shows its last time and can be ticked off. */
export default function SetTable({ sets, lastSets, onChange, onSetDone }) {
    const units = useUnits();
    const weight = weightField(units, { min: 0, max: DETAIL_LIMITS.weightKg, digits: 2 });
    const live = Boolean(onSetDone);
    const heads = [
        ["Set", styles.number],
        live && ["Last time", styles.last],
        [weight.unit, styles.amount],
        ["Reps", styles.amount],
        live && ["Done", styles.tick],
    ];

    function edit(index, changes) {
        const set = { ...sets[index], ...changes };
        onChange(changedAt(sets, index, live ? { ...set, done: set.done && isComplete(set) } : set));
        if (changes.done) onSetDone();
    }

    return (
        <View style={styles.table}>
            <View style={styles.row}>
                {heads.filter(Boolean).map(([label, style]) => (
                    <AppText key={label} variant="overline" color="muted" align="center" style={style}>
                        {label}
                    </AppText>
                ))}
            </View>
            {sets.map((set, index) => (
                <View key={index} style={[styles.row, set.done && styles.done]}>
                    <View style={[styles.cell, styles.number]}>
                        <AppText variant="figureSmall">{index + 1}</AppText>
                    </View>
                    {live && (
                        <View style={[styles.cell, styles.last]}>
                            <AppText variant="cell" color="secondary" align="center">
                                {lastSets[index] ? setWords(lastSets[index], units) : DASH}
                            </AppText>
                        </View>
                    )}
                    <AmountInput
                        label={`Set ${index + 1} weight`}
                        placeholder={DASH}
                        field={weight}
                        value={set.weightKg}
                        onChange={(weightKg) => edit(index, { weightKg })}
                        style={styles.amount}
                    />
                    <AmountInput
                        label={`Set ${index + 1} reps`}
                        field={REPS}
                        value={set.reps}
                        onChange={(reps) => edit(index, { reps })}
                        style={styles.amount}
                    />
                    {live && (
                        <TickBox
                            label={`Set ${index + 1} done`}
                            ticked={set.done}
                            disabled={!isComplete(set)}
                            onChange={(done) => edit(index, { done })}
                        />
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { gap: space.xxs, marginHorizontal: -space.xs },
    row: { flexDirection: "row", gap: 6, padding: space.xs, borderRadius: radius.md + space.xs },
    done: { backgroundColor: tint(colors.success, 0.14) },
    cell: { height: sizes.control, alignItems: "center", justifyContent: "center" },
    number: { width: 30 },
    last: { flex: 1.3 },
    amount: { flex: 1 },
    tick: { width: sizes.target },
});
