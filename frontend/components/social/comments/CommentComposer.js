import SendHorizontal from "lucide-react-native/icons/send-horizontal";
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
import { radius, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";
import IconButton from "../../common/IconButton.js";
import BareInput from "../../forms/BareInput.js";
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
            <BareInput
                ref={inputRef}
                label="Comment"
                placeholder="Add a comment"
                multiline
                value={draft}
                invalid={Boolean(problem)}
                onChangeText={setDraft}
                onSelectionChange={noteCaret}
                leading={<Avatar profile={profile} size={34} />}
                trailing={
                    <IconButton
                        icon={SendHorizontal}
                        label="Post comment"
                        size={sizes.icon}
                        color="primary"
                        disabled={!checked.success || post.busy}
                        onPress={post.run}
                    />
                }
                style={styles.capsule}
                inputStyle={styles.input}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: space.sm, padding: space.md },
    capsule: { borderRadius: radius.sheet, paddingLeft: space.sm, paddingRight: space.xs },
    input: { minHeight: 0, maxHeight: 120, paddingVertical: space.xs, alignContent: "center" },
});
