import OnboardingStep from "../../components/account/onboarding/OnboardingStep.js";
import STEPS from "../../components/account/onboarding/steps.js";
import Screen from "../../components/common/Screen.js";
import Spinner from "../../components/common/Spinner.js";
import useOnboarding from "../../hooks/account/useOnboarding.js";
import useSignInDetails from "../../hooks/account/useSignInDetails.js";

export default function Onboarding() {
    const signIn = useSignInDetails();
    const { index, answers, next, back } = useOnboarding(STEPS.length);

    if (!signIn)
        return (
            <Screen header={null}>
                <Spinner fill />
            </Screen>
        );
    return (
        <OnboardingStep
            key={index}
            index={index}
            answers={{ displayName: signIn.displayName, ...answers }}
            onNext={next}
            onBack={back}
        />
    );
}
