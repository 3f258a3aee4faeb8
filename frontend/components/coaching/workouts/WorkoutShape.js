import { StyleSheet, View } from "react-native";
import { SPORTS } from "../../../../shared/sports.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { space } from "../../../theme/index.js";
import StatGrid from "../../common/StatGrid.js";
import ProfileChart from "./ProfileChart.js";
import totalsText from "./totalsText.js";

/** A workout's profile over its total time and distance. */
export default function WorkoutShape({ workout, compact = false }) {
    const { time, distance } = totalsText(workout, useUnits());
    const stats = [
        { label: "Total time", term: "plannedTotals", value: time },
        (distance || SPORTS[workout.sport].tempo) && {
            label: "Total distance",
            term: "plannedTotals",
            value: distance,
        },
    ];
    return (
        <View style={compact ? styles.compact : styles.shape}>
            <ProfileChart workout={workout} height={compact ? 44 : 76} />
            <StatGrid stats={stats} size={compact ? "small" : "medium"} />
        </View>
    );
}

const styles = StyleSheet.create({
    shape: { gap: space.md },
    compact: { gap: space.sm },
});
