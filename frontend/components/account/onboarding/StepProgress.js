import { StyleSheet, View } from "react-native";

import { colors, radius, space } from "../../../theme/index.js";

export default function StepProgress({ index, count }) {
    return (
        <View accessible role="img" aria-label={`Step ${index + 1} of ${count}`} style={styles.bars}>
            {Array.from({ length: count }, (_, step) => (
                <View key={step} style={[styles.bar, step <= index && styles.reached]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bars: { flexDirection: "row", gap: 6, marginBottom: space.sm },
    bar: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.input },
    reached: { backgroundColor: colors.primary },
});
