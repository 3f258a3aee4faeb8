import Plus from "lucide-react-native/icons/plus";
import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { gearTypeFor, sportsForGear } from "../../../shared/gear/gearTypes.js";
import { defaultGear } from "../../../shared/gear/gearUse.js";
import { SPORTS } from "../../../shared/sports.js";
import useGear from "../../hooks/gear/useGear.js";
import { space } from "../../theme/index.js";
import ActionPill from "../common/ActionPill.js";
import Chip from "../common/Chip.js";
import FieldFrame from "../forms/FieldFrame.js";
import { GEAR_ICONS } from "./gearIcons.js";
import GearSheet from "./GearSheet.js";

function GearChoice({ label, sport, gear, chosenId, onChoose }) {
    const [added, setAdded] = useState(null);
    const offered = gear.filter(
        ({ id, type, retired }) => id === chosenId || (!retired && sportsForGear(type).includes(sport)),
    );

    return (
        <FieldFrame label={label}>
            <View role="group" aria-label={label} style={styles.chips}>
                {offered.map(({ id, name, type }) => (
                    <Chip
                        key={id}
                        label={name}
                        icon={GEAR_ICONS[type]}
                        selected={id === chosenId}
                        onPress={() => onChoose(id)}
                    />
                ))}
                {offered.length > 0 && (
                    <Chip
                        label="None"
                        selected={offered.every(({ id }) => id !== chosenId)}
                        onPress={() => onChoose(null)}
                    />
                )}
                <ActionPill label="Add gear" icon={Plus} onPress={() => setAdded({ type: gearTypeFor(sport) })} />
            </View>
            <GearSheet quick item={added} onSaved={onChoose} onClose={() => setAdded(null)} />
        </FieldFrame>
    );
}

/**
 * The form values `gearId` and `legGear`: one choice, or one for each sport of a multisport activity. While `isNew`,
 * they follow the sport's default until the athlete chooses; the form's `resetField` sets that without making it dirty.
 */
export default function GearFields({ control, resetField, sport, sports, isMultisport, isNew }) {
    const gear = useGear().data;
    const { value: gearId, onChange: setGearId } = useController({ control, name: "gearId" }).field;
    const { value: legGear, onChange: setLegGear } = useController({ control, name: "legGear" }).field;
    const [chosenFor, setChosenFor] = useState(null);
    if (chosenFor && chosenFor !== sport) setChosenFor(null);

    const defaults = isNew && chosenFor !== sport && JSON.stringify(defaultGear({ sport, sports, isMultisport }, gear));
    useEffect(() => {
        if (!defaults) return;
        for (const [name, defaultValue] of Object.entries(JSON.parse(defaults))) resetField(name, { defaultValue });
    }, [defaults, resetField]);

    function choose(leg, id) {
        setChosenFor(sport);
        if (isMultisport) setLegGear({ ...legGear, [leg]: id });
        else setGearId(id);
    }

    return (isMultisport ? [...new Set(sports)] : [sport])
        .filter(gearTypeFor)
        .map((leg) => (
            <GearChoice
                key={leg}
                label={isMultisport ? `${SPORTS[leg].noun} gear` : "Gear"}
                sport={leg}
                gear={gear}
                chosenId={isMultisport ? legGear[leg] : gearId}
                onChoose={(id) => choose(leg, id)}
            />
        ));
}

const styles = StyleSheet.create({
    chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
