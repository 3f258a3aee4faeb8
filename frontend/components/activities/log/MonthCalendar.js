import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../../shared/sports.js";
import { addMonths, calendarDays, monthOf } from "../../../../shared/time/months.js";
import useToday from "../../../hooks/session/useToday.js";
import { colors, radius, sizes, space } from "../../../theme/index.js";
import { formatDay, formatMonth, formatWeekday } from "../../../utils/formatDates.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import IconButton from "../../common/IconButton.js";
import SportIcon from "../../common/SportIcon.js";
import Tappable from "../../common/Tappable.js";

const MOST_ICONS = 2;
const MONTHS_AHEAD = 12;

const nameOf = ({ sport, isPlanned }) => SPORTS[sport].noun + (isPlanned ? " planned" : "");

function DayCell({ day, entries, isInMonth, isChosen, onPress }) {
    const today = useToday();
    const shown = entries.length > MOST_ICONS ? entries.slice(0, MOST_ICONS - 1) : entries;
    const ink = isInMonth ? "text" : "muted";
    return (
        <Tappable
            label={[formatDay(day, today), ...entries.map(nameOf)].join(", ")}
            aria-selected={isChosen}
            haptic="select"
            onPress={onPress}
            style={[styles.cell, styles.day, isChosen && styles.chosen]}
        >
            <AppText variant={isInMonth ? "label" : "caption"} color={day === today ? "primary" : ink}>
                {Number(day.slice(8))}
            </AppText>
            <View style={styles.icons}>
                {shown.map(({ sport, isPlanned }, index) => (
                    <View key={index} style={isPlanned && styles.planned}>
                        <SportIcon
                            sport={sport}
                            size={isPlanned ? 12 : sizes.iconSmall}
                            color={isPlanned ? "secondary" : undefined}
                        />
                    </View>
                ))}
                {shown.length < entries.length && (
                    <AppText variant="tiny" color="secondary">{`+${entries.length - shown.length}`}</AppText>
                )}
            </View>
        </Tappable>
    );
}

/** A `month` ("YYYY-MM") with the sports done or only planned on each day. Tapping the chosen day chooses none. */
export default function MonthCalendar({ month, onChangeMonth, activities, plans, chosenDay, onChooseDay }) {
    const lastMonth = addMonths(monthOf(useToday()), MONTHS_AHEAD);
    const days = calendarDays(month);
    const entries = [
        ...[...activities].sort((a, b) => a.startAt - b.startAt),
        ...plans.filter(({ result }) => !result).map(({ date, sport }) => ({ day: date, sport, isPlanned: true })),
    ];

    function step(label, icon, count) {
        const target = addMonths(month, count);
        return (
            <IconButton
                icon={icon}
                label={label}
                size={sizes.icon}
                color="secondary"
                disabled={count > 0 && month >= lastMonth}
                onPress={() => onChangeMonth(target < lastMonth ? target : lastMonth)}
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
                        entries={entries.filter((entry) => entry.day === day)}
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
    planned: {
        padding: 2,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: colors.muted,
    },
    icons: { flexDirection: "row", alignItems: "center", gap: space.xxs },
});
