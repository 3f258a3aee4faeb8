import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";

import { numberField } from "../../../../shared/input/fields.js";
import { DETAIL_LIMITS } from "../../../../shared/recording/details.js";
import { sizes, space } from "../../../theme/index.js";
import Button from "../../common/Button.js";
import IconButton from "../../common/IconButton.js";
import Sheet from "../../common/Sheet.js";
import SportIcon from "../../common/SportIcon.js";
import BareInput from "../../forms/BareInput.js";
import FieldRow from "../../forms/FieldRow.js";
import AmountInput from "./AmountInput.js";
import { changedAt, removedAt } from "./editList.js";

const METRES = numberField({ unit: "m", min: 1, max: DETAIL_LIMITS.stationM });

/** Edits the runs and stations of a fitness race. Children follow the list. */
export default function CourseSheet({ open, onClose, stations, onChange, children }) {
    const edit = (index, changes) => onChange(changedAt(stations, index, changes));
    const add = (row) => onChange([...stations, { ...row, durationSec: null }]);
    const runs = stations.filter((row) => row.kind === "run");
    const nextRun = { name: `Run ${runs.length + 1}`, kind: "run", distanceM: runs.at(-1)?.distanceM || 1000 };
    const adding = { icon: Plus, variant: "secondary", disabled: stations.length >= DETAIL_LIMITS.stations };

    return (
        <Sheet open={open} onClose={onClose} title="Course" tall>
            <View style={styles.list}>
                {stations.map((row, index) => (
                    <View key={index} style={styles.row}>
                        <BareInput
                            label={`Name of part ${index + 1}`}
                            placeholder={row.kind === "run" ? "Run" : "Station"}
                            leading={<SportIcon sport={row.kind === "run" ? "running" : "strength"} />}
                            maxLength={DETAIL_LIMITS.nameLength}
                            value={row.name}
                            onChangeText={(name) => edit(index, { name })}
                            style={styles.name}
                        />
                        <AmountInput
                            label={`Distance of part ${index + 1}`}
                            unit="m"
                            field={METRES}
                            value={row.distanceM}
                            onChange={(distanceM) => edit(index, { distanceM })}
                            style={styles.distance}
                        />
                        <IconButton
                            icon={Trash}
                            size={sizes.icon}
                            color="muted"
                            label={`Remove part ${index + 1}`}
                            disabled={stations.length === 1}
                            onPress={() => onChange(removedAt(stations, index))}
                        />
                    </View>
                ))}
                <FieldRow>
                    <Button {...adding} label="Add run" onPress={() => add(nextRun)} />
                    <Button
                        {...adding}
                        label="Add station"
                        onPress={() => add({ name: "", kind: "station", distanceM: null })}
                    />
                </FieldRow>
                {children}
                <Button label="Done" onPress={onClose} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.sm },
    row: { flexDirection: "row", alignItems: "flex-start", gap: space.xs },
    name: { flex: 1 },
    distance: { width: 84 },
});
