import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DETAIL_LIMITS } from "../../../../shared/recording/details.js";
import { GRADE_SCALES, gradeRank } from "../../../../shared/recording/grades.js";
import { nounFor } from "../../../../shared/text/plurals.js";
import { DASH } from "../../../../shared/units/format.js";
import { sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Button from "../../common/Button.js";
import IconButton from "../../common/IconButton.js";
import SegmentedControl from "../../common/SegmentedControl.js";
import FieldRow from "../../forms/FieldRow.js";
import Stepper from "../../forms/Stepper.js";
import { changedAt, removedAt } from "./editList.js";
import TickBox from "./TickBox.js";

const SCALE_OPTIONS = Object.entries(GRADE_SCALES).map(([value, { label }]) => ({ value, label }));

const moderateGrade = (scale) => ({ scale, rank: Math.floor(GRADE_SCALES[scale].grades.length / 4) });

function startingGrade(climbs) {
    const last = climbs.at(-1);
    return last && gradeRank(last) >= 0 ? { scale: last.scale, rank: gradeRank(last) } : moderateGrade("v");
}

export default function ClimbsEditor({ value: climbs = [], onChange }) {
    const [{ scale, rank }, setGrade] = useState(() => startingGrade(climbs));
    const { grades } = GRADE_SCALES[scale];
    const isFull = climbs.length >= DETAIL_LIMITS.climbs;
    const add = (sent) => onChange([...climbs, { scale, grade: grades[rank], attempts: 1, sent }]);
    const rows = climbs.map((climb, index) => (
        <ClimbRow
            key={index}
            label={`Climb ${index + 1}`}
            climb={climb}
            onEdit={(changes) => onChange(changedAt(climbs, index, changes))}
            onRemove={() => onChange(removedAt(climbs, index))}
        />
    ));

    return (
        <View style={styles.editor}>
            <SegmentedControl
                label="Grade scale"
                options={SCALE_OPTIONS}
                value={scale}
                onChange={(next) => setGrade(moderateGrade(next))}
            />
            <Stepper
                labels={["Easier grade", "Harder grade"]}
                value={rank}
                min={0}
                max={grades.length - 1}
                onChange={(next) => setGrade({ scale, rank: next })}
                style={styles.gradeStepper}
            >
                <AppText aria-live="polite" variant="figureLarge" align="center">
                    {grades[rank]}
                </AppText>
            </Stepper>
            <FieldRow>
                <Button
                    label="Log a try"
                    icon={Plus}
                    variant="secondary"
                    disabled={isFull}
                    onPress={() => add(false)}
                />
                <Button
                    label="Log a send"
                    icon={Check}
                    variant="secondary"
                    disabled={isFull}
                    onPress={() => add(true)}
                />
            </FieldRow>
            {rows.reverse()}
        </View>
    );
}

function ClimbRow({ label, climb, onEdit, onRemove }) {
    return (
        <View role="group" aria-label={label} style={styles.row}>
            <View style={styles.grade}>
                <AppText variant="title">{climb.grade ?? DASH}</AppText>
                <AppText variant="caption" color={climb.sent ? "success" : "secondary"}>
                    {climb.sent ? "Sent" : "Not sent"}
                </AppText>
            </View>
            <Stepper
                labels={["One attempt fewer", "One attempt more"]}
                value={climb.attempts}
                min={1}
                max={DETAIL_LIMITS.attempts}
                onChange={(attempts) => onEdit({ attempts })}
                style={styles.attempts}
            >
                <AppText variant="figureSmall" align="center">
                    {climb.attempts}
                </AppText>
                <AppText variant="tiny" color="secondary" align="center">
                    {nounFor(climb.attempts, "attempt")}
                </AppText>
            </Stepper>
            <TickBox label="Sent" ticked={climb.sent} onChange={(sent) => onEdit({ sent })} />
            <IconButton icon={Trash} size={sizes.icon} color="muted" label={`Remove ${label}`} onPress={onRemove} />
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: space.md },
    gradeStepper: { width: 220, alignSelf: "center" },
    row: { flexDirection: "row", alignItems: "center", gap: space.xs },
    grade: { flex: 1 },
    attempts: { width: 148, gap: 0, marginRight: space.sm },
});
