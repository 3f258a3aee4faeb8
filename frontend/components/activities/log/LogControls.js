import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import useAthlete from "../../../hooks/session/useAthlete.js";
import { space } from "../../../theme/index.js";
import ActionPill from "../../common/ActionPill.js";
import ActionSheet from "../../common/ActionSheet.js";
import ChipRow from "../../common/ChipRow.js";
import SearchField from "../../common/SearchField.js";
import SegmentedControl from "../../common/SegmentedControl.js";
import { SPORT_OPTIONS } from "../../common/sportIcons.js";

const VIEWS = [
    { value: "list", label: "List" },
    { value: "calendar", label: "Calendar" },
];

/** `filters` are `{ view, sport, search }`, and `onChange` takes those that changed. */
export default function LogControls({ filters: { view, sport, search }, onChange }) {
    const navigation = useNavigation();
    const { sports } = useAthlete();
    const [adding, setAdding] = useState(false);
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
                <ActionPill icon={Plus} label="Add" onPress={() => setAdding(true)} />
            </View>
            {!search && (
                <SegmentedControl
                    label="View"
                    options={VIEWS}
                    value={view}
                    onChange={(chosen) => onChange({ view: chosen })}
                    style={styles.inset}
                />
            )}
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
    inset: { marginHorizontal: space.gutter },
    wide: { flex: 1 },
});
