import { useState } from "react";
import { StyleSheet, View } from "react-native";
import postComment from "../../../../backend/social/postComment.js";
import { commentText, LONGEST_COMMENT } from "../../../../shared/social/inputs.js";
import { completeMention, mentionBeingTyped } from "../../../../shared/social/mentions.js";
import { formatNumber } from "../../../../shared/units/format.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useProfile from "../../../hooks/session/useProfile.js";
import useCommentDraft from "../../../hooks/social/useCommentDraft.js";
import useAction from "../../../hooks/useAction.js";
import { space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";
import MessageInput from "../../forms/MessageInput.js";
import MentionSuggestions from "./MentionSuggestions.js";

const COUNTER_FROM = LONGEST_COMMENT - 100;

export default function CommentComposer({ activity, inputRef }) {
    const profile = useProfile(useAthlete().id);
    const [draft, setDraft] = useCommentDraft(activity.id);
    // Counted from the end, which typing leaves as it is: not every platform reports the caret after each letter.
    const [lettersAfterCaret, setLettersAfterCaret] = useState(0);
    const caret = Math.max(0, draft.length - lettersAfterCaret);
    const typedMention = mentionBeingTyped(draft, caret);
    const checked = commentText.safeParse(draft);
    const problem = draft.trim() === "" ? undefined : checked.error?.issues[0].message;

    const post = useAction(async () => {
        await postComment(activity, checked.data);
        setDraft("");
        setLettersAfterCaret(0);
    });

    function pickMention(handle) {
        const completed = completeMention(draft, caret, handle);
        setDraft(completed.text);
        setLettersAfterCaret(completed.text.length - completed.caret);
        inputRef.current.focus();
    }

    function noteCaret({ nativeEvent: { selection, text = draft } }) {
        setLettersAfterCaret(Math.max(0, text.length - selection.end));
    }

    return (
        <View style={styles.composer}>
            {typedMention !== null && (
                <MentionSuggestions activity={activity} typed={typedMention} onPick={pickMention} />
            )}
            {Boolean(problem) && (
                <AppText role="alert" variant="caption" color="danger">
                    {problem}
                </AppText>
            )}
            {draft.length >= COUNTER_FROM && (
                <AppText variant="caption" color="secondary" align="right">
                    {formatNumber(draft.length)} of {formatNumber(LONGEST_COMMENT)}
                </AppText>
            )}
            <MessageInput
                ref={inputRef}
                label="Comment"
                placeholder="Add a comment"
                value={draft}
                invalid={Boolean(problem)}
                onChangeText={setDraft}
                onSelectionChange={noteCaret}
                leading={<Avatar profile={profile} size={34} />}
                sendLabel="Post comment"
                canSend={checked.success && !post.busy}
                onSend={post.run}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: space.sm, padding: space.md },
});
