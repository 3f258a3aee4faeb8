import { COACH_MODES } from "../../../shared/insights/modes.js";
import useCoachMode from "../../hooks/insights/useCoachMode.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import Button from "../common/Button.js";

export const WHAT_IS_SENT =
    "The AI service gets your questions and a summary of your training, recovery, food, goals, races and workouts, with their titles and notes, and your age, sex, weight and training zones. It never gets your name, e-mail address or GPS data.";

export default function ConsentBand({ mayDecline = false }) {
    const { setMode } = useCoachMode();
    return (
        <Band title="Let the coach use an AI service?">
            <AppText>It can then answer your questions, and word your cards.</AppText>
            <AppText color="secondary">{WHAT_IS_SENT} You can take this back in Settings.</AppText>
            <Button label="Agree and send this data" onPress={() => setMode(COACH_MODES.ai)} />
            {mayDecline && <Button variant="plain" label="Not now" onPress={() => setMode(COACH_MODES.ownWords)} />}
        </Band>
    );
}
