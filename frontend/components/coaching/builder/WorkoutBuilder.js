import { StyleSheet, View } from "react-native";
import { usualName } from "../../../../shared/coaching/describe.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { space } from "../../../theme/index.js";
import Band from "../../common/Band.js";
import Screen from "../../common/Screen.js";
import ScreenHeader from "../../common/ScreenHeader.js";
import TextField from "../../forms/TextField.js";
import WorkoutShape from "../workouts/WorkoutShape.js";
import SportField from "./SportField.js";
import StepsField from "./StepsField.js";

/** The screen of a `form` from useWorkoutBuilder. The profile stays in sight above the fields. */
export default function WorkoutBuilder({ title, form, footer, children }) {
    const { control, values } = form;
    const name = usualName(values, useUnits());
    const header = (
        <View>
            <ScreenHeader title={title} back="close" />
            {values.steps.length > 0 && (
                <Band style={styles.shape}>
                    <WorkoutShape compact workout={values} />
                </Band>
            )}
        </View>
    );
    return (
        <Screen padded header={header} footer={footer}>
            <TextField control={control} name="name" label="Name" placeholder={name || "Track Tuesday"} />
            <SportField form={form} />
            <StepsField control={control} sport={values.sport} />
            <TextField control={control} name="notes" label="Notes" placeholder="What to focus on" multiline />
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    shape: { marginBottom: 0, paddingVertical: space.sm },
});
