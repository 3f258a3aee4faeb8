import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";

import useAthlete from "../../../hooks/session/useAthlete.js";
import useToday from "../../../hooks/session/useToday.js";
import { formatDayTitle } from "../../../utils/formatDates.js";
import PlanDaySheet from "../../coaching/plans/PlanDaySheet.js";
import PlanRow from "../../coaching/plans/PlanRow.js";
import ActionPill from "../../common/ActionPill.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import LogRow from "./LogRow.js";

/** The day chosen in the calendar. */
export default function DayBand({ day, activities, plans }) {
    const navigation = useNavigation();
    const uid = useAthlete().id;
    const today = useToday();
    const [planning, setPlanning] = useState(false);
    const isAhead = day > today;
    const action = isAhead
        ? { icon: CalendarPlus, label: "Plan workout", onPress: () => setPlanning(true) }
        : { icon: Plus, label: "Add to this day", onPress: () => navigation.navigate("ManualEntry", { day }) };
    return (
        <Band title={formatDayTitle(day, today)} action={<ActionPill {...action} />}>
            <View>
                {activities.map((activity) => (
                    <LogRow key={activity.id} activity={activity} />
                ))}
                {plans.map((plan) => (
                    <PlanRow key={plan.id} plan={plan} />
                ))}
                {activities.length + plans.length === 0 && (
                    <AppText color="secondary">{`Nothing ${isAhead ? "planned" : "logged"} on this day.`}</AppText>
                )}
            </View>
            <PlanDaySheet athleteId={uid} date={planning ? day : null} onClose={() => setPlanning(false)} />
        </Band>
    );
}
