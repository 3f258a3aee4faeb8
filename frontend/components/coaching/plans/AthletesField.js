import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { profilePath } from "../../../../shared/account/paths.js";
import { isActive } from "../../../../shared/coaching/links.js";
import useLinks from "../../../hooks/coaching/useLinks.js";
import useSources from "../../../hooks/data/useSources.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import ActionPill from "../../common/ActionPill.js";
import ChipRow from "../../common/ChipRow.js";
import FieldFrame from "../../forms/FieldFrame.js";

/** The form's `athleteIds`: any of the coach's athletes, and the coach. */
export default function AthletesField({ control }) {
    const { field, fieldState } = useController({ control, name: "athleteIds" });
    const me = { value: useAthlete().id, label: "Me" };
    const ids = useLinks("coach")
        .data.filter(isActive)
        .map(({ athleteId }) => athleteId);
    const athletes = useSources(ids.map((id) => profilePath(id)))
        .map(({ data }, index) => ({ value: ids[index], label: data?.displayName ?? "Athlete" }))
        .sort((a, b) => a.label.localeCompare(b.label));
    const hasAll = ids.every((id) => field.value.includes(id));

    return (
        <FieldFrame label="Athletes" error={fieldState.error?.message}>
            <ChipRow
                wrap
                multiple
                label="Athletes"
                options={[...athletes, me]}
                value={field.value}
                onChange={field.onChange}
            />
            {ids.length > 1 && (
                <ActionPill
                    label={hasAll ? "Choose none" : "Choose all athletes"}
                    onPress={() => field.onChange(hasAll ? [] : [...new Set([...field.value, ...ids])])}
                    style={styles.all}
                />
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    all: { alignSelf: "flex-start" },
});
