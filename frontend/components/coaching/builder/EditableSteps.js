import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { LAP_ZONES } from "../../../../shared/analysis/laps.js";
import { isBlock } from "../../../../shared/coaching/steps.js";
import { WORKOUT_LIMITS } from "../../../../shared/coaching/workoutSchema.js";
import { sizes, space } from "../../../theme/index.js";
import ActionPill from "../../common/ActionPill.js";
import AppText from "../../common/AppText.js";
import IconButton from "../../common/IconButton.js";
import Tappable from "../../common/Tappable.js";
import Stepper from "../../forms/Stepper.js";
import RepeatFrame from "../workouts/RepeatFrame.js";
import StepLine from "../workouts/StepLine.js";

/** The builder's rows. Each handler gets a `place`, `{ step, path, name, isLast }`; `onAdd` gets a repeat's path. */
export default function EditableSteps({ steps, listPath = [], ...shared }) {
    const { sport, onEdit, onMenu, onReplace, onAdd } = shared;
    return steps.map((step, index) => {
        const name = LAP_ZONES[step.kind] ?? "Repeat";
        const place = { step, name, path: [...listPath, index], isLast: index === steps.length - 1 };
        const menu = (
            <IconButton
                icon={EllipsisVertical}
                size={sizes.icon}
                color="secondary"
                label={`${name} options`}
                onPress={() => onMenu(place)}
                style={styles.menu}
            />
        );
        if (!isBlock(step)) {
            return (
                <View key={index} style={styles.row}>
                    <Tappable
                        bounce={false}
                        accessibilityHint="Edits this step"
                        onPress={() => onEdit(place)}
                        style={styles.wide}
                    >
                        <StepLine step={step} sport={sport} />
                    </Tappable>
                    {menu}
                </View>
            );
        }
        const header = (
            <>
                <Stepper
                    labels={["Repeat fewer times", "Repeat more times"]}
                    value={step.times}
                    min={1}
                    max={WORKOUT_LIMITS.times}
                    onChange={(times) => onReplace(place, { ...step, times })}
                    style={styles.times}
                >
                    <AppText variant="figureSmall" color="accent" align="center">{`${step.times} ×`}</AppText>
                </Stepper>
                {menu}
            </>
        );
        return (
            <RepeatFrame key={index} times={step.times} header={header}>
                <EditableSteps steps={step.steps} listPath={place.path} {...shared} />
                <ActionPill icon={Plus} label="Add to repeat" onPress={() => onAdd(place.path)} style={styles.add} />
            </RepeatFrame>
        );
    });
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    wide: { flex: 1 },
    menu: { marginLeft: "auto", marginRight: -space.md },
    times: { width: 156 },
    add: { alignSelf: "flex-start" },
});
