import Heart from "lucide-react-native/icons/heart";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { likesOn } from "../../../../shared/queries/social.js";
import { likePath } from "../../../../shared/social/reactionPaths.js";
import { countOf } from "../../../../shared/text/plurals.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useProfile from "../../../hooks/session/useProfile.js";
import useCommentDraft from "../../../hooks/social/useCommentDraft.js";
import useOpenProfile from "../../../hooks/social/useOpenProfile.js";
import useReaction from "../../../hooks/social/useReaction.js";
import useTimeAgo from "../../../hooks/social/useTimeAgo.js";
import { sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";
import Sheet from "../../common/Sheet.js";
import Tappable from "../../common/Tappable.js";
import WaitingTag from "../../common/WaitingTag.js";
import AthleteList from "../AthleteList.js";
import HeartButton from "../HeartButton.js";
import CommentMenu from "./CommentMenu.js";
import CommentText from "./CommentText.js";

function TextAction({ label, onPress }) {
    return (
        <Tappable onPress={onPress} style={styles.action}>
            <AppText variant="label" color="secondary">
                {label}
            </AppText>
        </Tappable>
    );
}

function ReplyAction({ activityId, handle, onReplying }) {
    const [draft, setDraft] = useCommentDraft(activityId);

    function reply() {
        if (!draft.includes(`@${handle} `)) setDraft(`@${handle} ${draft}`);
        onReplying();
    }

    return <TextAction label="Reply" onPress={reply} />;
}

export default function CommentRow({ activity, comment, onReplying, onLayout }) {
    const { id: uid } = useAthlete();
    const { id: commentId, authorId } = comment;
    const author = useProfile(authorId);
    const openProfile = useOpenProfile();
    const age = useTimeAgo(comment.createdAt);
    const [showsLikes, setShowsLikes] = useState(false);
    const path = likePath(activity.id, commentId, uid);
    const like = useReaction({ path, recipientId: authorId, label: "Liking a comment" }, comment.likeCount);
    const name = author?.displayName ?? "Athlete";

    return (
        <View role="listitem" onLayout={onLayout} style={styles.row}>
            <Tappable label={`Profile of ${name}`} onPress={() => openProfile(authorId)} style={styles.author}>
                <Avatar profile={author} />
            </Tappable>
            <View style={styles.body}>
                <View style={styles.line}>
                    <AppText variant="strong" color="secondary" numberOfLines={1} style={styles.name}>
                        {name}
                    </AppText>
                    {comment.pending ? (
                        <WaitingTag />
                    ) : (
                        <AppText variant="caption" color="muted" style={styles.age}>
                            {age}
                        </AppText>
                    )}
                </View>
                <CommentText comment={comment} />
                <View style={styles.line}>
                    {author && authorId !== uid && (
                        <ReplyAction activityId={activity.id} handle={author.handle} onReplying={onReplying} />
                    )}
                    {like.count > 0 && (
                        <TextAction label={countOf(like.count, "like")} onPress={() => setShowsLikes(true)} />
                    )}
                    <CommentMenu activity={activity} comment={comment} />
                </View>
            </View>
            <HeartButton reaction={like} giveLabel="Like" takeBackLabel="Take back like" size={sizes.icon} />

            <Sheet open={showsLikes} onClose={() => setShowsLikes(false)} title="Liked by" flush>
                <AthleteList
                    query={likesOn({ activityId: activity.id, commentId })}
                    empty={{ icon: Heart, title: "No likes yet" }}
                />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        gap: space.xs,
        paddingLeft: space.gutter,
        paddingRight: space.sm,
        paddingTop: space.xs,
    },
    author: { width: sizes.target, height: sizes.target },
    body: { flex: 1 },
    line: { flexDirection: "row", alignItems: "center", gap: space.sm },
    name: { flexShrink: 1 },
    age: { flexShrink: 0 },
    action: { minWidth: sizes.target, minHeight: sizes.target, justifyContent: "center" },
});
