import { useNavigation } from "@react-navigation/native";
import AtSign from "lucide-react-native/icons/at-sign";
import Bell from "lucide-react-native/icons/bell";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserX from "lucide-react-native/icons/user-x";
import { StyleSheet, View } from "react-native";
import useProfile from "../../../hooks/session/useProfile.js";
import useTimeAgo from "../../../hooks/social/useTimeAgo.js";
import { colors, radius, sizes, space, tint } from "../../../theme/index.js";
import InboxPlanStatus from "../../coaching/plans/InboxPlanStatus.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";
import Tappable from "../../common/Tappable.js";
import RequestAnswers from "../RequestAnswers.js";

const MARKS = {
    kudos: [Heart, colors.liked],
    like: [Heart, colors.liked],
    comment: [MessageCircle, colors.primary],
    mention: [AtSign, colors.amber],
    follow: [UserPlus, colors.success],
    followRequest: [UserPlus, colors.success],
    followApproved: [UserCheck, colors.success],
    coachInvitation: [ClipboardList, colors.accent],
    coachAccepted: [UserCheck, colors.success],
    coachingEnded: [UserX, colors.amber],
    workoutPlanned: [CalendarPlus, colors.pink],
    workoutCancelled: [CalendarX, colors.amber],
};

export default function InboxRow({ item, isNew }) {
    const navigation = useNavigation();
    const actor = useProfile(item.actorId);
    const age = useTimeAgo(item.createdAt);
    const [Mark, backgroundColor] = MARKS[item.kind] ?? [Bell, colors.accent];

    return (
        <View role="listitem" style={isNew && styles.new}>
            <Tappable
                bounce={false}
                onPress={() => navigation.navigate(item.route.name, item.route.params)}
                style={styles.row}
            >
                <View>
                    <Avatar profile={actor} size={sizes.target} />
                    <View style={[styles.mark, { backgroundColor }]}>
                        <Mark size={11} color={colors.onPrimary} strokeWidth={3} />
                    </View>
                </View>
                <View style={styles.words}>
                    <AppText numberOfLines={3}>
                        <AppText variant="strong">{actor?.displayName ?? item.actorName}</AppText> {item.text}
                    </AppText>
                    {Boolean(item.quote) && (
                        <AppText color="secondary" numberOfLines={2}>
                            “{item.quote}”
                        </AppText>
                    )}
                    <AppText variant="caption" color={isNew ? "accent" : "muted"}>
                        {isNew ? `New · ${age}` : age}
                    </AppText>
                </View>
            </Tappable>
            {item.kind === "workoutPlanned" && (
                <View style={[styles.answers, styles.plan]}>
                    <InboxPlanStatus {...item.route.params} />
                </View>
            )}
            {item.kind === "followRequest" && (
                <View style={styles.answers}>
                    <RequestAnswers uid={item.actorId} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    new: { backgroundColor: tint(colors.primary, 0.08) },
    row: {
        flexDirection: "row",
        alignItems: "flex-start",
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingVertical: space.md,
    },
    mark: {
        position: "absolute",
        right: -space.xs,
        bottom: -space.xs,
        padding: 3,
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: colors.page,
    },
    plan: { marginTop: -space.xs, paddingBottom: space.md, paddingRight: space.gutter },
    words: { flex: 1, gap: space.xxs },
    answers: { marginTop: -space.md, paddingBottom: space.xs, paddingLeft: space.gutter + sizes.target + space.md },
});
