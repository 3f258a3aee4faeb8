import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { durationField } from "../../../../shared/input/fields.js";
import { RACE_PRESET } from "../../../../shared/recording/details.js";
import { formatQuantity } from "../../../../shared/units/format.js";
import { space } from "../../../theme/index.js";
import ActionPill from "../../common/ActionPill.js";
import Button from "../../common/Button.js";
import Heading from "../../common/Heading.js";
import ListRow from "../../common/ListRow.js";
import AmountInput from "./AmountInput.js";
import CourseSheet from "./CourseSheet.js";
import { changedAt } from "./editList.js";

const SPLIT = durationField({ max: 10 * 3600 });

export default function StationsEditor({ value: stations, onChange }) {
    const [editing, setEditing] = useState(false);
    if (!stations) {
        const begin = () => onChange(RACE_PRESET.map((row) => ({ ...row, durationSec: null })));
        return <Button label="Add run and station splits" icon={Plus} variant="secondary" onPress={begin} />;
    }
    return (
        <View>
            <Heading
                title="Splits"
                term="raceSplits"
                action={<ActionPill label="Edit course" onPress={() => setEditing(true)} />}
            />
            {stations.map((row, index) => (
                <ListRow
                    key={index}
                    title={row.name}
                    subtitle={row.distanceM && formatQuantity(row.distanceM, "m")}
                    style={styles.row}
                >
                    <AmountInput
                        label={`Time of ${row.name}`}
                        placeholder="m:ss"
                        field={SPLIT}
                        value={row.durationSec}
                        onChange={(durationSec) => onChange(changedAt(stations, index, { durationSec }))}
                        style={styles.time}
                    />
                </ListRow>
            ))}
            <CourseSheet open={editing} onClose={() => setEditing(false)} stations={stations} onChange={onChange} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 0, paddingVertical: space.xs },
    time: { width: 110 },
});
