import useWorkoutBuilder from "../../../hooks/coaching/useWorkoutBuilder.js";
import Button from "../../common/Button.js";
import Loaded from "../../common/Loaded.js";
import FormScreen from "../../forms/FormScreen.js";
import WorkoutBuilder from "./WorkoutBuilder.js";

function Editor({ noun, workout, save }) {
    const form = useWorkoutBuilder(workout, save);
    return (
        <WorkoutBuilder
            title={`Edit ${noun}`}
            form={form}
            footer={<Button label={`Save ${noun}`} {...form.saveButton} />}
        />
    );
}

/** The builder on a stored plan or template, once its `result` has loaded. */
export default function WorkoutEditor({ noun, result, save }) {
    if (result.data) return <Editor noun={noun} workout={result.data} save={save} />;
    return (
        <FormScreen noun={noun}>
            <Loaded result={result} empty={{ title: `This ${noun} is no longer here` }} />
        </FormScreen>
    );
}
