import Sparkles from "lucide-react-native/icons/sparkles";
import endOfQuietHours from "../../../shared/insights/endOfQuietHours.js";
import { COACH_MODES } from "../../../shared/insights/modes.js";
import { latestInsights } from "../../../shared/queries/insights.js";
import Band from "../../components/common/Band.js";
import EmptyState from "../../components/common/EmptyState.js";
import Heading from "../../components/common/Heading.js";
import Loaded from "../../components/common/Loaded.js";
import Page from "../../components/common/Page.js";
import AdviceBand from "../../components/insights/AdviceBand.js";
import ChatBox from "../../components/insights/ChatBox.js";
import ConsentBand from "../../components/insights/ConsentBand.js";
import InsightCard from "../../components/insights/InsightCard.js";
import useCoachMode from "../../hooks/insights/useCoachMode.js";
import useLiveCards from "../../hooks/insights/useLiveCards.js";
import useReadOnLeaving from "../../hooks/insights/useReadOnLeaving.js";
import useTodaysAdvice from "../../hooks/insights/useTodaysAdvice.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { useMinuteStore } from "../../state/minuteStore.js";

const NOTHING_TO_SAY = (
    <Band>
        <EmptyState
            compact
            icon={Sparkles}
            title="Nothing to point out"
            message="Keep logging, and add your next race. The coach looks at each new activity and morning, and speaks when it sees a pattern."
        />
    </Band>
);

function Insights({ isUndecided }) {
    const { timeZone } = useAthlete();
    const isQuiet = useMinuteStore(({ now }) => endOfQuietHours(now, timeZone) !== null);
    const cards = useLiveCards(latestInsights);
    const advice = useTodaysAdvice(cards.data);
    const shown = cards.data.filter(({ kind }) => kind !== "push" || advice.data?.level !== "rest");
    useReadOnLeaving(cards.data);

    return (
        <>
            <AdviceBand result={advice} />
            <ChatBox />
            <Heading
                inset
                title="Insights"
                term="insights"
                subtitle={isQuiet && "Quiet hours: new ones wait until 07:00."}
            />
            <Loaded result={{ ...cards, data: shown }} empty={NOTHING_TO_SAY}>
                {() => shown.map((card) => <InsightCard key={card.id} card={card} />)}
            </Loaded>
            {isUndecided && <ConsentBand mayDecline />}
        </>
    );
}

export default function InsightsPage() {
    const { settings, mode, setMode } = useCoachMode();
    const isUndecided = settings.status === "ready" && !settings.data;
    return (
        <Page>
            {mode === COACH_MODES.off ? (
                <EmptyState
                    icon={Sparkles}
                    title="The coach is off"
                    message="It does not look at your training, and sends nothing anywhere."
                    action={{ label: "Turn it on", onPress: () => setMode(COACH_MODES.ownWords) }}
                />
            ) : (
                <Insights isUndecided={isUndecided} />
            )}
        </Page>
    );
}
