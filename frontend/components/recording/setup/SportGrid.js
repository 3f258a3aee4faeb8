import { StyleSheet, View } from "react-native";

import { PICKABLE_SPORTS } from "../../../../shared/sports.js";
import { colors, radius, sizes, space, sportColors, tint } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import SportIcon from "../../common/SportIcon.js";
import Tappable from "../../common/Tappable.js";

const GAP = 3;

export default function SportGrid({ value, onChange }) {
    const chosen = { borderColor: sportColors[value], backgroundColor: tint(sportColors[value], 0.16) };
    return (
        <View role="radiogroup" aria-label="Sport" style={styles.grid}>
            {PICKABLE_SPORTS.map(({ id, label, noun }) => (
                <Tappable
                    key={id}
                    role="radio"
                    aria-checked={id === value}
                    haptic="select"
                    onPress={() => onChange(id)}
                    style={styles.slot}
                >
                    <View style={[styles.tile, id === value && chosen]}>
                        <SportIcon sport={id} size={sizes.iconLarge} />
                        <AppText variant="tiny" color={id === value ? "text" : "secondary"} align="center">
                            {id === "other" ? label : noun}
                        </AppText>
                    </View>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP },
    slot: { width: "25%", padding: GAP },
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: space.xs,
        paddingVertical: 10,
        borderWidth: 1,
        borderColor: colors.card,
        borderRadius: radius.md,
        backgroundColor: colors.card,
    },
});
