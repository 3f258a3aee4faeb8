import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { colors, heartZoneColors, radius, sizes, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Tappable from "../common/Tappable.js";
import FieldFrame from "../forms/FieldFrame.js";

const ROWS = [
    [1, 2, 3, 4, 5],
    [6, 7, 8, 9, 10],
];
const FEELINGS = [
    "Very easy: you could go on all day.",
    "Easy: you could chat throughout.",
    "Moderate: you could talk in short sentences.",
    "Hard: you could say only a few words.",
    "All-out: you had little or nothing left.",
];

const bandOf = (effort) => Math.floor((effort - 1) / 2);

/** Perceived effort from 1 to 10, or null. Tapping the chosen number clears it. */
export default function EffortField({ control, name }) {
    const {
        field: { value, onChange },
    } = useController({ control, name });
    const hint = value ? FEELINGS[bandOf(value)] : "Optional. 1 is very easy and 10 is all-out.";

    const renderStep = (effort) => (
        <Tappable
            key={effort}
            role="radio"
            aria-checked={effort === value}
            label={`Effort ${effort}`}
            haptic="select"
            onPress={() => onChange(effort === value ? null : effort)}
            style={[styles.step, effort === value && { backgroundColor: heartZoneColors[bandOf(effort)] }]}
        >
            <AppText variant="figureSmall" color={effort === value ? "onPrimary" : "secondary"}>
                {effort}
            </AppText>
        </Tappable>
    );

    return (
        <FieldFrame label="Perceived effort" term="effort" hint={hint}>
            <View role="radiogroup" aria-label="Perceived effort" style={styles.rows}>
                {ROWS.map((row) => (
                    <View key={row[0]} style={styles.row}>
                        {row.map(renderStep)}
                    </View>
                ))}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    rows: { gap: space.sm },
    row: { flexDirection: "row", gap: space.sm },
    step: {
        flex: 1,
        minHeight: sizes.target,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.md,
        backgroundColor: colors.well,
    },
});
