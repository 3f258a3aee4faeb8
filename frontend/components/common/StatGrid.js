import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";
import Stat from "./Stat.js";

/** `stats` are Stat's props; false and null entries are skipped. Three or more columns use the small figure. */
export default function StatGrid({ stats, columns = 2, size = columns > 2 ? "small" : "medium", align, style }) {
    const cell = { width: `${Math.floor(1000 / columns) / 10}%`, paddingRight: align ? 0 : space.sm };
    return (
        <View style={[styles.grid, style]}>
            {stats.filter(Boolean).map((stat) => (
                <Stat key={stat.label} size={size} align={align} style={cell} {...stat} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.lg },
});
