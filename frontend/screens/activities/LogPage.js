import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { SPORTS } from "../../../shared/sports.js";
import { calendarDays, monthOf } from "../../../shared/time/months.js";
import DayBand from "../../components/activities/log/DayBand.js";
import LogControls from "../../components/activities/log/LogControls.js";
import MonthCalendar from "../../components/activities/log/MonthCalendar.js";
import WeekBand from "../../components/activities/log/WeekBand.js";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import Loaded from "../../components/common/Loaded.js";
import useLog from "../../hooks/activities/useLog.js";
import usePlansOn from "../../hooks/coaching/usePlansOn.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";
import { sizes } from "../../theme/index.js";

function NothingLogged({ sport, search, isCalendar }) {
    const navigation = useNavigation();
    if (search) {
        const message = sport ? "Try other words, or all sports." : "Try other words from the title.";
        return <EmptyState icon={SearchX} title="No activity found" message={message} />;
    }
    const what = sport && sport !== "other" ? SPORTS[sport].label.toLowerCase() : "activities";
    return (
        <EmptyState
            compact={isCalendar}
            icon={CalendarDays}
            title={`No ${what} ${isCalendar ? "in this month" : "yet"}`}
            message="Record a session, enter one yourself, or bring your history along."
            action={{
                label: "Enter manually",
                onPress: () => navigation.navigate("ManualEntry", sport ? { sport } : {}),
            }}
        >
            <Button variant="plain" label="Import files" onPress={() => navigation.navigate("Import")} />
        </EmptyState>
    );
}

export default function LogPage() {
    const today = useToday();
    const [filters, setFilters] = useState({ view: "list", sport: null, search: "", month: null, day: null });
    const change = (changes) => setFilters((current) => ({ ...current, ...changes }));
    const { view, sport, search, day } = filters;
    const month = filters.month ?? monthOf(today);
    const isCalendar = view === "calendar" && !search;
    const days = isCalendar ? calendarDays(month) : null;
    const log = useLog({ sport, search, days });
    const plans = usePlansOn(useAthlete().id, days).data.filter((plan) => !sport || plan.sport === sport);
    const inMonth = isCalendar ? log.data.flatMap((week) => week.activities) : [];

    const header = (
        <>
            <LogControls filters={filters} onChange={change} />
            {isCalendar && (
                <MonthCalendar
                    month={month}
                    onChangeMonth={(chosen) => change({ month: chosen, day: null })}
                    activities={inMonth}
                    plans={plans}
                    chosenDay={day}
                    onChooseDay={(chosen) => change({ day: chosen })}
                />
            )}
            {isCalendar && day && (
                <DayBand
                    day={day}
                    activities={inMonth.filter((one) => one.day === day)}
                    plans={plans.filter(({ date }) => date === day)}
                />
            )}
        </>
    );

    return (
        <FlatList
            data={log.data}
            keyExtractor={(week) => week.start}
            renderItem={({ item }) => <WeekBand week={item} withTotals={!search} />}
            initialNumToRender={3}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={log.loadMore}
            contentContainerStyle={styles.content}
            ListHeaderComponent={header}
            ListEmptyComponent={
                isCalendar && month > monthOf(today) ? null : (
                    <Loaded result={log} empty={<NothingLogged {...filters} isCalendar={isCalendar} />} />
                )
            }
            ListFooterComponent={
                log.hasMore || log.loadingMore ? (
                    <Button variant="plain" label="Show older" busy={log.loadingMore} onPress={log.loadMore} />
                ) : null
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: sizes.footerClearance },
});
