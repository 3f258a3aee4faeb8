import OnboardingStep from "../../components/account/onboarding/OnboardingStep.js";
import STEPS from "../../components/account/onboarding/steps.js";
import WatchStep from "../../components/account/onboarding/WatchStep.js";
import Screen from "../../components/common/Screen.js";
import Spinner from "../../components/common/Spinner.js";
import useOnboarding from "../../hooks/account/useOnboarding.js";
import useSignInDetails from "../../hooks/account/useSignInDetails.js";
import useAthlete from "../../hooks/session/useAthlete.js";

export default function Onboarding() {
    const signIn = useSignInDetails();
    const { index, answers, next, back, endOffer } = useOnboarding(STEPS.length);

    if (useAthlete()) return <WatchStep onDone={endOffer} />;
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
