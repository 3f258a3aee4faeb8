import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet } from "react-native";
import deleteComment from "../../../../backend/social/deleteComment.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useAction from "../../../hooks/useAction.js";
import { confirm } from "../../../state/overlayStore.js";
import { sizes } from "../../../theme/index.js";
import MenuButton from "../../common/MenuButton.js";
import ReportSheet from "../ReportSheet.js";

const QUESTION = {
    title: "Delete this comment?",
    message: "Its likes go with it.",
    confirmLabel: "Delete",
    destructive: true,
};

export default function CommentMenu({ activity, comment }) {
    const { id: uid } = useAthlete();
    const [isReporting, setReporting] = useState(false);
    const remove = useAction(async () => (await confirm(QUESTION)) && deleteComment(activity.id, comment));
    const isAuthor = comment.authorId === uid;
    const mayDelete = isAuthor || activity.ownerId === uid;

    return (
        <>
            <MenuButton
                label="Comment options"
                size={sizes.icon}
                color="secondary"
                disabled={remove.busy}
                style={styles.button}
                title="Comment options"
                actions={[
                    !isAuthor && { label: "Report comment", icon: Flag, onPress: () => setReporting(true) },
                    mayDelete && { label: "Delete comment", icon: Trash, destructive: true, onPress: remove.run },
                ]}
            />
            <ReportSheet
                open={isReporting}
                onClose={() => setReporting(false)}
                athleteId={comment.authorId}
                comment={{ activityId: activity.id, commentId: comment.id }}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: "flex-start" },
});
