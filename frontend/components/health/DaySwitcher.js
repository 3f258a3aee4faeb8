import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { addDays } from "../../../shared/time/days.js";
import { colors, sizes, space } from "../../theme/index.js";
import { formatDayTitle } from "../../utils/formatDates.js";
import ActionPill from "../common/ActionPill.js";
import AppText from "../common/AppText.js";
import IconButton from "../common/IconButton.js";
import Tappable from "../common/Tappable.js";
import DayPicker from "./DayPicker.js";

/** The day's title between arrows. Tapping the title offers any date, and the way back to today. */
export default function DaySwitcher({ day, today, choose }) {
    const [picked, setPicked] = useState(null);
    const title = formatDayTitle(day, today);

    function pick(next) {
        setPicked(next);
        choose(next);
    }

    function goTo(next) {
        setPicked(null);
        choose(next);
    }

    return (
        <View style={styles.switcher}>
            <View style={styles.row}>
                <IconButton icon={ChevronLeft} label="Previous day" onPress={() => goTo(addDays(day, -1))} />
                <Tappable
                    label={`${title}, choose a day`}
                    aria-expanded={picked !== null}
                    onPress={() => setPicked(picked ? null : day)}
                    style={styles.title}
                >
                    <CalendarDays size={sizes.iconSmall} color={colors.accent} />
                    <AppText variant="heading">{title}</AppText>
                </Tappable>
                <IconButton
                    icon={ChevronRight}
                    label="Next day"
                    disabled={day >= today}
                    onPress={() => goTo(addDays(day, 1))}
                />
            </View>
            {picked && (
                <View style={[styles.row, styles.jump]}>
                    <DayPicker day={picked} today={today} onChange={pick} style={styles.picker} />
                    <ActionPill label="Go to today" onPress={() => goTo(today)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    switcher: { backgroundColor: colors.page },
    row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingHorizontal: space.xs },
    title: {
        flex: 1,
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
    },
    jump: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
    picker: { flex: 1 },
});
