import Sparkles from "lucide-react-native/icons/sparkles";
import { useCallback, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { COACH_MODES } from "../../../shared/insights/modes.js";
import { latestInsights } from "../../../shared/queries/insights.js";
import AppText from "../../components/common/AppText.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import ConsentBand from "../../components/insights/ConsentBand.js";
import Exchange from "../../components/insights/Exchange.js";
import QuestionComposer from "../../components/insights/QuestionComposer.js";
import ShowMore from "../../components/social/ShowMore.js";
import useCoachChat from "../../hooks/insights/useCoachChat.js";
import useCoachMode from "../../hooks/insights/useCoachMode.js";
import useLiveCards from "../../hooks/insights/useLiveCards.js";
import { space } from "../../theme/index.js";

const NO_CHAT = {
    icon: Sparkles,
    title: "Ask about your training",
    message: "The coach knows your load, recovery, food, goals and races.",
};

export default function CoachChat({ route, navigation }) {
    const { settings, mode } = useCoachMode();
    const { kept, exchanges, ask, retry, remove } = useCoachChat();
    const card = useLiveCards(latestInsights).data.find(({ id }) => id === route.params?.insightId);
    const hasAgreed = mode === COACH_MODES.ai;

    const scrollRef = useRef(null);
    const followsEnd = useRef(true);
    const showEnd = useCallback(() => followsEnd.current && scrollRef.current?.scrollToEnd({ animated: false }), []);
    useEffect(() => {
        const keyboard = Keyboard.addListener("keyboardDidShow", showEnd);
        return () => keyboard.remove();
    }, [showEnd]);

    function loadMore() {
        followsEnd.current = false;
        kept.loadMore();
    }

    function send(question) {
        followsEnd.current = true;
        ask(question, card);
    }

    const composer = hasAgreed && (
        <QuestionComposer
            card={card}
            onDropCard={() => navigation.setParams({ insightId: undefined })}
            // The server has to know of the agreement before it gets a question.
            waiting={Boolean(settings.data.pending) || exchanges.some(({ answer, problem }) => !answer && !problem)}
            onAsk={send}
        />
    );

    return (
        <Screen title="AI coach" footer={composer} scrollRef={scrollRef}>
            <View onLayout={showEnd}>
                <AppText variant="caption" color="muted" align="center" style={styles.caveat}>
                    An AI can be wrong, and this is not medical advice.
                </AppText>
                <ShowMore paged={{ ...kept, loadMore }} label="Earlier messages" />
                <Loaded result={{ ...kept, data: exchanges }} empty={hasAgreed && NO_CHAT}>
                    {() => (
                        <View role="list" aria-label="Chat">
                            {exchanges.map((exchange) => (
                                <Exchange key={exchange.id} exchange={exchange} onRetry={retry} onRemove={remove} />
                            ))}
                        </View>
                    )}
                </Loaded>
                {!hasAgreed && (
                    <Loaded compact result={settings}>
                        {() => <ConsentBand />}
                    </Loaded>
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    caveat: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
