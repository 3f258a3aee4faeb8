import Repeat from "lucide-react-native/icons/repeat";
import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, space } from "../../../theme/index.js";

/** The box around a repeat's steps. `header` stands beside its icon. */
export default function RepeatFrame({ times, header, children }) {
    return (
        <View role="group" aria-label={`Repeat ${times} times`} style={styles.frame}>
            <View style={styles.header}>
                <Repeat size={sizes.iconSmall} color={colors.accent} />
                {header}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        marginVertical: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        gap: space.xs,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.input,
    },
    header: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
