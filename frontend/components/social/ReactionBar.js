import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { kudosOn } from "../../../shared/queries/social.js";
import { kudosPath } from "../../../shared/social/reactionPaths.js";
import { countOf } from "../../../shared/text/plurals.js";
import { formatNumber } from "../../../shared/units/format.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useReaction from "../../hooks/social/useReaction.js";
import { colors, sizes, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Sheet from "../common/Sheet.js";
import Tappable from "../common/Tappable.js";
import AthleteList from "./AthleteList.js";
import CommentsSheet from "./comments/CommentsSheet.js";
import HeartButton from "./HeartButton.js";

const NO_KUDOS = { icon: Heart, title: "No kudos yet", message: "Tap the heart to give the first." };

/** An activity's kudos and comments, with their sheets. `show` opens the "kudos" or the "comments". */
export default function ReactionBar({ activity, show = null }) {
    const { id: activityId, ownerId, title, reactionCount, commentCount = 0 } = activity;
    const [choice, setChoice] = useState({ show, sheet: show });
    const sheet = choice.show === show ? choice.sheet : show;
    const setSheet = (next) => setChoice({ show, sheet: next });
    const path = kudosPath(activityId, useAthlete().id);
    const kudos = useReaction({ path, recipientId: ownerId, label: `Kudos for ${title}` }, reactionCount);
    const close = () => setSheet(null);

    return (
        <View style={styles.bar}>
            <Tappable
                accessibilityHint="Shows who gave them"
                bounce={false}
                onPress={() => setSheet("kudos")}
                style={styles.givers}
            >
                <AppText variant="label" color={kudos.count > 0 ? "text" : "muted"}>
                    {kudos.count > 0 ? countOf(kudos.count, "kudos", "kudos") : "No kudos yet"}
                </AppText>
            </Tappable>
            <HeartButton reaction={kudos} giveLabel="Give kudos" takeBackLabel="Take back kudos" />
            <Tappable
                label={countOf(commentCount, "comment")}
                onPress={() => setSheet("comments")}
                style={styles.comments}
            >
                <MessageCircle size={sizes.iconLarge - 2} color={colors.secondary} />
                {commentCount > 0 && <AppText variant="label">{formatNumber(commentCount)}</AppText>}
            </Tappable>

            <Sheet open={sheet === "kudos"} onClose={close} title="Kudos" flush>
                <AthleteList query={kudosOn({ activityId })} empty={NO_KUDOS} />
            </Sheet>
            <CommentsSheet activity={activity} open={sheet === "comments"} onClose={close} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: "row", alignItems: "center", gap: space.xs },
    givers: { flex: 1, minHeight: sizes.target, justifyContent: "center" },
    comments: {
        minWidth: sizes.target,
        minHeight: sizes.target,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
    },
});
