import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet } from "react-native";
import deleteComment from "../../../../backend/social/deleteComment.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useAction from "../../../hooks/useAction.js";
import { confirm } from "../../../state/overlayStore.js";
import { sizes } from "../../../theme/index.js";
import ActionSheet from "../../common/ActionSheet.js";
import IconButton from "../../common/IconButton.js";
import ReportSheet from "../ReportSheet.js";

const QUESTION = {
    title: "Delete this comment?",
    message: "Its likes go with it.",
    confirmLabel: "Delete",
    destructive: true,
};

export default function CommentMenu({ activity, comment }) {
    const { id: uid } = useAthlete();
    const [sheet, setSheet] = useState(null);
    const remove = useAction(async () => (await confirm(QUESTION)) && deleteComment(activity.id, comment));
    const isAuthor = comment.authorId === uid;
    const mayDelete = isAuthor || activity.ownerId === uid;
    const close = () => setSheet(null);

    return (
        <>
            <IconButton
                icon={Ellipsis}
                label="Comment options"
                size={sizes.icon}
                color="secondary"
                disabled={remove.busy}
                onPress={() => setSheet("menu")}
                style={styles.button}
            />
            <ActionSheet
                open={sheet === "menu"}
                onClose={close}
                title="Comment options"
                actions={[
                    !isAuthor && { label: "Report comment", icon: Flag, onPress: () => setSheet("report") },
                    mayDelete && { label: "Delete comment", icon: Trash, destructive: true, onPress: remove.run },
                ]}
            />
            <ReportSheet
                open={sheet === "report"}
                onClose={close}
                athleteId={comment.authorId}
                comment={{ activityId: activity.id, commentId: comment.id }}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: "flex-start" },
});
