import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { StyleSheet, View } from "react-native";

import { addMonths, calendarDays } from "../../../../shared/activities/calendar.js";
import { monthOf } from "../../../../shared/progress/periods.js";
import { SPORTS } from "../../../../shared/sports.js";
import useToday from "../../../hooks/session/useToday.js";
import { colors, radius, sizes, space } from "../../../theme/index.js";
import { formatDay, formatMonth, formatWeekday } from "../../../utils/formatDates.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import IconButton from "../../common/IconButton.js";
import SportIcon from "../../common/SportIcon.js";
import Tappable from "../../common/Tappable.js";

const MOST_ICONS = 2;

function DayCell({ day, sports, isInMonth, isChosen, onPress }) {
    const today = useToday();
    const shown = sports.length > MOST_ICONS ? sports.slice(0, MOST_ICONS - 1) : sports;
    const ink = isInMonth ? "text" : "muted";
    return (
        <Tappable
            label={[formatDay(day, today), ...sports.map((sport) => SPORTS[sport].noun)].join(", ")}
            aria-selected={isChosen}
            haptic="select"
            disabled={day > today && sports.length === 0}
            onPress={onPress}
            style={[styles.cell, styles.day, isChosen && styles.chosen]}
        >
            <AppText variant={isInMonth ? "label" : "caption"} color={day === today ? "primary" : ink}>
                {Number(day.slice(8))}
            </AppText>
            <View style={styles.icons}>
                {shown.map((sport, index) => (
                    <SportIcon key={index} sport={sport} size={sizes.iconSmall} />
                ))}
                {shown.length < sports.length && (
                    <AppText variant="tiny" color="secondary">{`+${sports.length - shown.length}`}</AppText>
                )}
            </View>
        </Tappable>
    );
}

/** A `month` ("YYYY-MM") with the sports done on each day. Tapping the chosen day again chooses none. */
export default function MonthCalendar({ month, onChangeMonth, activities, chosenDay, onChooseDay }) {
    const thisMonth = monthOf(useToday());
    const days = calendarDays(month);
    const oldestFirst = [...activities].reverse();

    function step(label, icon, count) {
        const target = addMonths(month, count);
        return (
            <IconButton
                icon={icon}
                label={label}
                size={sizes.icon}
                color="secondary"
                disabled={count > 0 && month >= thisMonth}
                onPress={() => onChangeMonth(target < thisMonth ? target : thisMonth)}
            />
        );
    }

    return (
        <Band flush role="group" aria-label="Calendar" style={styles.band}>
            <View style={styles.header}>
                {step("Previous year", ChevronsLeft, -12)}
                {step("Previous month", ChevronLeft, -1)}
                <AppText role="heading" variant="heading" align="center" style={styles.title}>
                    {formatMonth(month)}
                </AppText>
                {step("Next month", ChevronRight, 1)}
                {step("Next year", ChevronsRight, 12)}
            </View>
            <View style={styles.grid}>
                {days.slice(0, 7).map((day) => (
                    <AppText key={day} aria-hidden variant="overline" color="muted" align="center" style={styles.cell}>
                        {formatWeekday(day)}
                    </AppText>
                ))}
            </View>
            <View style={styles.grid}>
                {days.map((day) => (
                    <DayCell
                        key={day}
                        day={day}
                        sports={oldestFirst.filter((activity) => activity.day === day).map(({ sport }) => sport)}
                        isInMonth={monthOf(day) === month}
                        isChosen={day === chosenDay}
                        onPress={() => onChooseDay(day === chosenDay ? null : day)}
                    />
                ))}
            </View>
        </Band>
    );
}

const styles = StyleSheet.create({
    band: { padding: space.sm, gap: space.xs },
    header: { flexDirection: "row", alignItems: "center" },
    title: { flex: 1 },
    grid: { flexDirection: "row", flexWrap: "wrap" },
    cell: { width: "14.28%" },
    day: {
        minHeight: sizes.control,
        alignItems: "center",
        paddingTop: space.xs,
        gap: space.xs,
        borderRadius: radius.md,
    },
    chosen: { backgroundColor: colors.selected },
    icons: { flexDirection: "row", alignItems: "center", gap: space.xxs },
});
