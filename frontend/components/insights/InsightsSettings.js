import MessageCircle from "lucide-react-native/icons/message-circle";
import Sparkles from "lucide-react-native/icons/sparkles";
import { COACH_MODES } from "../../../shared/insights/modes.js";
import useCoachMode from "../../hooks/insights/useCoachMode.js";
import Band from "../common/Band.js";
import Loaded from "../common/Loaded.js";
import SwitchRow from "../common/SwitchRow.js";
import { WHAT_IS_SENT } from "./ConsentBand.js";

const { off, ownWords, ai } = COACH_MODES;

export default function InsightsSettings() {
    const { settings, mode, setMode } = useCoachMode();
    return (
        <Band flush title="AI coach">
            <Loaded compact result={settings}>
                {() => (
                    <>
                        <SwitchRow
                            icon={Sparkles}
                            title="Advice and insights"
                            subtitle="At most 3 cards a day, and none between 22:00 and 07:00."
                            value={mode !== off}
                            onChange={(on) => setMode(on ? ownWords : off)}
                        />
                        {mode !== off && (
                            <SwitchRow
                                icon={MessageCircle}
                                title="Use the AI service"
                                subtitle={WHAT_IS_SENT}
                                value={mode === ai}
                                onChange={(on) => setMode(on ? ai : ownWords)}
                            />
                        )}
                    </>
                )}
            </Loaded>
        </Band>
    );
}
