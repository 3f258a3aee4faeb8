import { StyleSheet, View } from "react-native";
import { space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import SportIcon from "../../common/SportIcon.js";
import unbroken from "./unbroken.js";

export default function WorkoutHeadline({ workout, caption }) {
    return (
        <View style={styles.row}>
            <SportIcon sport={workout.sport} size={44} disc />
            <View style={styles.words}>
                <AppText role="heading" variant="title">
                    {unbroken(workout.name)}
                </AppText>
                <AppText variant="caption" color="secondary">
                    {unbroken(caption)}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    words: { flex: 1, gap: space.xxs },
});
