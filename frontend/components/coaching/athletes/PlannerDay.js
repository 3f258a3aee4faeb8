import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../../../theme/index.js";
import { formatShortDay, formatWeekday } from "../../../utils/formatDates.js";
import LogRow from "../../activities/log/LogRow.js";
import AppText from "../../common/AppText.js";
import Tappable from "../../common/Tappable.js";
import PlanRow from "../plans/PlanRow.js";

/** A day of an athlete's week: its plans, and the activities that were none of them. */
export default function PlannerDay({ day, isToday, plans, activities, onAdd }) {
    const name = `${formatWeekday(day)} ${formatShortDay(day)}`;
    return (
        <View role="group" aria-label={name}>
            <Tappable label={`Plan a workout for ${name}`} bounce={false} onPress={onAdd} style={styles.header}>
                <AppText variant="label" color={isToday ? "primary" : "secondary"}>
                    {isToday ? `${name} · Today` : name}
                </AppText>
                <Plus size={sizes.icon} color={colors.primary} />
            </Tappable>
            <View style={styles.rows}>
                {plans.map((plan) => (
                    <PlanRow key={plan.id} plan={plan} />
                ))}
                {activities.map((activity) => (
                    <LogRow key={activity.id} activity={activity} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: sizes.target,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        paddingHorizontal: space.gutter,
        borderTopWidth: sizes.hairline,
        borderColor: colors.hairline,
    },
    rows: { paddingHorizontal: space.gutter },
});
