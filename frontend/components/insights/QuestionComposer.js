import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { questionText } from "../../../shared/insights/chat.js";
import useRaces from "../../hooks/races/useRaces.js";
import useLeaveGuard from "../../hooks/useLeaveGuard.js";
import { sizes, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Chip from "../common/Chip.js";
import IconButton from "../common/IconButton.js";
import MessageInput from "../forms/MessageInput.js";

const ABOUT_CARD = ["Why does this matter?", "What should I change?"];
const ABOUT_RACE = "Am I on track for my race?";
const ABOUT_TRAINING = ["What should I do today?", "How is my recovery?", "How was my week?", "Do I eat enough?"];

/** `card` is the one that is being asked about, if any. While `waiting`, nothing more is sent. */
export default function QuestionComposer({ card, onDropCard, waiting, onAsk }) {
    const [draft, setDraft] = useState("");
    const hasRace = useRaces().upcoming.length > 0;
    const isTyping = draft.trim() !== "";
    useLeaveGuard(isTyping);

    const checked = questionText.safeParse(draft);
    const problem = isTyping && checked.error?.issues[0].message;
    const suggestions = card ? ABOUT_CARD : [...(hasRace ? [ABOUT_RACE] : []), ...ABOUT_TRAINING];

    function send() {
        onAsk(checked.data);
        setDraft("");
    }

    return (
        <>
            {card && (
                <View style={styles.topic}>
                    <AppText variant="label" color="accent" numberOfLines={1} style={styles.topicName}>
                        About “{card.title}”
                    </AppText>
                    <IconButton
                        icon={X}
                        label="Ask about something else"
                        color="muted"
                        size={sizes.iconSmall}
                        onPress={onDropCard}
                    />
                </View>
            )}
            {!isTyping && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.scroller}
                    contentContainerStyle={styles.suggestions}
                >
                    {suggestions.map((question) => (
                        <Chip key={question} label={question} disabled={waiting} onPress={() => onAsk(question)} />
                    ))}
                </ScrollView>
            )}
            {Boolean(problem) && (
                <AppText role="alert" variant="caption" color="danger">
                    {problem}
                </AppText>
            )}
            <MessageInput
                label="Message"
                placeholder="Ask the coach"
                value={draft}
                invalid={Boolean(problem)}
                onChangeText={setDraft}
                sendLabel="Send"
                canSend={checked.success && !waiting}
                onSend={send}
            />
        </>
    );
}

const styles = StyleSheet.create({
    topic: { flexDirection: "row", alignItems: "center", marginVertical: -space.sm },
    topicName: { flex: 1 },
    scroller: { marginHorizontal: -space.gutter, marginTop: -space.xs },
    suggestions: { gap: space.sm, paddingHorizontal: space.gutter },
});
