import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { PICKABLE_SPORTS } from "../../../shared/sports.js";
import { colors, radius, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import SportIcon from "../common/SportIcon.js";
import Tappable from "../common/Tappable.js";
import FieldFrame from "../forms/FieldFrame.js";

export default function SportsField({ control }) {
    const { field, fieldState } = useController({ control, name: "sports" });
    return (
        <FieldFrame error={fieldState.error?.message}>
            <View role="group" aria-label="Sports" style={styles.grid}>
                {PICKABLE_SPORTS.map(({ id, label }) => {
                    const chosen = field.value.includes(id);
                    const others = field.value.filter((sport) => sport !== id);
                    return (
                        <Tappable
                            key={id}
                            role="checkbox"
                            aria-checked={chosen}
                            label={label}
                            haptic="select"
                            onPress={() => field.onChange(chosen ? others : [...others, id])}
                            style={[styles.tile, chosen && styles.chosen]}
                        >
                            <SportIcon sport={id} size={28} />
                            <AppText variant="label" align="center" style={styles.name}>
                                {label}
                            </AppText>
                        </Tappable>
                    );
                })}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm, columnGap: "2.3%" },
    tile: {
        width: "31.7%",
        minHeight: 96,
        alignItems: "center",
        padding: space.xs,
        paddingTop: space.lg,
        borderRadius: radius.md,
        borderWidth: 1.5,
        borderColor: colors.card,
        backgroundColor: colors.card,
    },
    name: { marginVertical: "auto" },
    chosen: { borderColor: colors.primary, backgroundColor: colors.selected },
});
