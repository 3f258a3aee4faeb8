import MessageCircle from "lucide-react-native/icons/message-circle";
import { View } from "react-native";
import useComments from "../../../hooks/social/useComments.js";
import Loaded from "../../common/Loaded.js";
import ShowMore from "../ShowMore.js";
import CommentRow from "./CommentRow.js";

const NO_COMMENTS = {
    icon: MessageCircle,
    title: "No comments yet",
    message: "Write the first. Type @ to mention someone.",
};

export default function CommentThread({ activity, onReplying, onPosted }) {
    const comments = useComments(activity.id);
    return (
        <Loaded result={comments} empty={NO_COMMENTS}>
            {(rows) => (
                <View role="list">
                    <ShowMore paged={comments} label="Show earlier comments" />
                    {rows.map((comment) => (
                        <CommentRow
                            key={comment.id}
                            activity={activity}
                            comment={comment}
                            onReplying={onReplying}
                            onLayout={() => comment.pending && onPosted()}
                        />
                    ))}
                </View>
            )}
        </Loaded>
    );
}
