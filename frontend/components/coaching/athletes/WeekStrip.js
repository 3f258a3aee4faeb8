import { StyleSheet, View } from "react-native";
import { addDays, dayRange, weekStart } from "../../../../shared/time/days.js";
import { colorOf, colors, radius, sizes, space, tint } from "../../../theme/index.js";
import { formatWeekday } from "../../../utils/formatDates.js";
import AppText from "../../common/AppText.js";
import { OUTCOME_LOOKS } from "../plans/planLooks.js";

// A day with several workouts shows the one that most needs a look.
const WORST_FIRST = ["missed", "partial", "planned", "done"];

/** Monday to Sunday, with what has come of each day's plans. */
export default function WeekStrip({ week, today }) {
    const days = dayRange(weekStart(today), addDays(weekStart(today), 6)).map((day) => {
        const worst = WORST_FIRST.find((outcome) => week.some((plan) => plan.date === day && plan.outcome === outcome));
        return { day, ...OUTCOME_LOOKS[worst] };
    });
    const spoken = days
        .filter(({ label }) => label)
        .map(({ day, label }) => `${formatWeekday(day)} ${label.toLowerCase()}`);
    return (
        <View accessible role="img" aria-label={spoken.join(", ") || "Nothing planned this week"} style={styles.strip}>
            {days.map(({ day, icon: Icon, color }) => (
                <View
                    key={day}
                    style={[
                        styles.day,
                        Icon && { backgroundColor: tint(colorOf(color), 0.14) },
                        day === today && styles.today,
                    ]}
                >
                    <AppText variant="tiny" color={color ?? "muted"} maxFontSizeMultiplier={1.3}>
                        {formatWeekday(day)[0]}
                    </AppText>
                    {Icon && <Icon size={13} color={colorOf(color)} />}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: "row", gap: space.xs },
    day: {
        flex: 1,
        minHeight: sizes.iconLarge + space.xs,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
        borderRadius: radius.sm,
        backgroundColor: colors.divider,
    },
    today: { borderWidth: 1, borderColor: colors.muted },
});
