import { StyleSheet } from "react-native";
import { colors, radius, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Tappable from "../../common/Tappable.js";
import ProfileChart from "../workouts/ProfileChart.js";

export default function StarterTile({ workout, onPress }) {
    return (
        <Tappable label={`Begin from ${workout.name}`} onPress={onPress} style={styles.tile}>
            <ProfileChart workout={workout} height={32} />
            <AppText variant="label" align="center" numberOfLines={1}>
                {workout.name}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    tile: { padding: space.md, gap: space.sm, borderRadius: radius.md, backgroundColor: colors.card },
});
