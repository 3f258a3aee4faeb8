import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import useToday from "../../../hooks/session/useToday.js";
import { formatDayTitle } from "../../../utils/formatDates.js";
import ActionPill from "../../common/ActionPill.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import LogRow from "./LogRow.js";

/** The day chosen in the calendar. */
export default function DayBand({ day, activities }) {
    const navigation = useNavigation();
    const today = useToday();
    const add = () => navigation.navigate("ManualEntry", { day });
    return (
        <Band
            title={formatDayTitle(day, today)}
            action={<ActionPill icon={Plus} label="Add to this day" onPress={add} />}
        >
            <View>
                {activities.map((activity) => (
                    <LogRow key={activity.id} activity={activity} />
                ))}
                {activities.length === 0 && <AppText color="secondary">Nothing logged on this day.</AppText>}
            </View>
        </Band>
    );
}
