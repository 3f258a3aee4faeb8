import { StyleSheet, View } from "react-native";

import { figureFields, TRIATHLON_DISTANCES } from "../../../shared/activities/figureFields.js";
import { speedOf } from "../../../shared/analysis/numbers.js";
import { formatDurationWords, formatTempo } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { space } from "../../theme/index.js";
import ChipRow from "../common/ChipRow.js";
import FieldFrame from "../forms/FieldFrame.js";
import TextField from "../forms/TextField.js";

const LEG_SPORTS = { swimM: "swimming", bikeM: "cycling", runM: "running" };

/** Says back how a time was read, and what pace a distance makes, so that a slip shows before it is saved. */
function echoOf(name, { fields, values, units }) {
    const typed = (field) => fields[field].parse(values[field]).value;
    if (name.endsWith("Sec")) return typed(name) && formatDurationWords(typed(name));
    if (name !== "distanceM" && !LEG_SPORTS[name]) return null;
    const speedMps = speedOf(
        typed(name),
        typed(values.sport === "triathlon" ? name.replace(/M$/, "Sec") : "movingSec"),
    );
    return speedMps && formatTempo(LEG_SPORTS[name] ?? values.sport, speedMps, units);
}

function DistancePresets({ form, values, fields }) {
    const textsOf = ({ figures }) =>
        Object.entries(figures).map(([name, metres]) => [name, fields[name].toText(metres)]);
    const isTyped = (preset) => textsOf(preset).every(([name, text]) => values[name] === text);
    return (
        <FieldFrame label="Race distance">
            <ChipRow
                label="Race distance"
                options={TRIATHLON_DISTANCES.map(({ label }, index) => ({ value: index, label }))}
                value={TRIATHLON_DISTANCES.findIndex(isTyped)}
                onChange={(index) => {
                    for (const [name, text] of textsOf(TRIATHLON_DISTANCES[index]))
                        form.setValue(name, text, { shouldDirty: true });
                }}
            />
        </FieldFrame>
    );
}

/** The typed figures called `names`, two to a row. */
export default function FigureFields({ form, values, names }) {
    const units = useUnits();
    const fields = figureFields(units);
    return (
        <>
            {values.sport === "triathlon" && <DistancePresets form={form} values={values} fields={fields} />}
            <View style={styles.grid}>
                {names.map((name) => (
                    <TextField
                        key={name}
                        control={form.control}
                        name={name}
                        label={fields[name].label}
                        unit={name.endsWith("Sec") ? null : fields[name].unit}
                        placeholder={name.endsWith("Sec") ? fields[name].unit : undefined}
                        keyboardType={fields[name].keyboardType}
                        hint={name === "kcal" ? "Estimated if left empty." : echoOf(name, { fields, values, units })}
                        style={styles.cell}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.lg, marginHorizontal: -space.md / 2 },
    cell: { width: "50%", paddingHorizontal: space.md / 2 },
});
