import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { joinForms, validValues } from "../../../../shared/account/profileForms.js";
import useToday from "../../../hooks/session/useToday.js";
import useAction from "../../../hooks/useAction.js";
import useHardwareBack from "../../../hooks/useHardwareBack.js";
import signOut from "../../../logic/session/signOut.js";
import Button from "../../common/Button.js";
import Screen from "../../common/Screen.js";
import Intro from "../Intro.js";
import StepProgress from "./StepProgress.js";
import STEPS from "./steps.js";

/** One step's form. `onNext` and `onBack` both get its values, so that neither way loses an answer. */
export default function OnboardingStep({ index, answers, onNext, onBack }) {
    const { title, message, form, Fields } = STEPS[index];
    const { schema, defaultValues } = joinForms([form], answers, useToday());
    const { control, handleSubmit, getValues } = useForm({ resolver: zodResolver(schema), defaultValues });
    const next = useAction(onNext);
    const leave = useAction(() => signOut());

    const isFirst = index === 0;
    const goBack = () => next.busy || onBack(validValues(schema, getValues()));
    useHardwareBack(!isFirst, goBack);

    return (
        <Screen
            padded
            back={!isFirst && "back"}
            onBack={goBack}
            actions={isFirst && <Button variant="plain" label="Sign out" onPress={leave.run} />}
            footer={
                <Button
                    label={index === STEPS.length - 1 ? "Finish" : "Continue"}
                    busy={next.busy}
                    onPress={handleSubmit(next.run)}
                />
            }
        >
            <StepProgress index={index} count={STEPS.length} />
            <Intro title={title} message={message} />
            <Fields control={control} athlete={answers} />
        </Screen>
    );
}
