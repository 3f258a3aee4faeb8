import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileUp from "lucide-react-native/icons/file-up";
import List from "lucide-react-native/icons/list";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import useAthlete from "../../../hooks/session/useAthlete.js";
import { sizes, space } from "../../../theme/index.js";
import ActionPill from "../../common/ActionPill.js";
import ActionSheet from "../../common/ActionSheet.js";
import ChipRow from "../../common/ChipRow.js";
import IconButton from "../../common/IconButton.js";
import SearchField from "../../common/SearchField.js";
import { SPORT_OPTIONS } from "../../common/sportIcons.js";

const OTHER_VIEW = {
    list: { view: "calendar", label: "Show calendar", icon: CalendarDays },
    calendar: { view: "list", label: "Show list", icon: List },
};

/** `filters` are `{ view, sport, search }`, and `onChange` takes those that changed. */
export default function LogControls({ filters: { view, sport, search }, onChange }) {
    const navigation = useNavigation();
    const { sports } = useAthlete();
    const [adding, setAdding] = useState(false);
    const other = OTHER_VIEW[view];
    const isUsual = ({ value }) => Number(sports.includes(value));
    const usualFirst = [...SPORT_OPTIONS].sort((a, b) => isUsual(b) - isUsual(a));

    const ways = [
        {
            label: "Enter manually",
            subtitle: "Any sport, on any date",
            icon: PencilLine,
            onPress: () => navigation.navigate("ManualEntry", sport ? { sport } : {}),
        },
        {
            label: "Import files",
            subtitle: "FIT, GPX, TCX or a whole export",
            icon: FileUp,
            onPress: () => navigation.navigate("Import"),
        },
    ];

    return (
        <View style={styles.controls}>
            <View style={styles.row}>
                <SearchField
                    label="Search by title"
                    onSearch={(typed) => onChange({ search: typed })}
                    style={styles.wide}
                />
                {!search && (
                    <IconButton
                        filled
                        size={sizes.icon}
                        icon={other.icon}
                        label={other.label}
                        onPress={() => onChange({ view: other.view })}
                    />
                )}
                <ActionPill icon={Plus} label="Add" onPress={() => setAdding(true)} />
            </View>
            <ChipRow
                inset
                label="Sport"
                options={[{ value: null, label: "All sports" }, ...usualFirst]}
                value={sport}
                onChange={(chosen) => onChange({ sport: chosen })}
            />
            <ActionSheet open={adding} onClose={() => setAdding(false)} title="Add an activity" actions={ways} />
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: space.sm, paddingVertical: space.sm },
    row: { flexDirection: "row", alignItems: "center", gap: space.sm, marginHorizontal: space.gutter },
    wide: { flex: 1 },
});
