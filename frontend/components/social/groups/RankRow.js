import { StyleSheet, View } from "react-native";
import useOpenProfile from "../../../hooks/social/useOpenProfile.js";
import useUnblockedProfile from "../../../hooks/social/useUnblockedProfile.js";
import { colors, radius, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";
import Tappable from "../../common/Tappable.js";

export default function RankRow({ uid, rank, text, isOwn }) {
    const profile = useUnblockedProfile(uid);
    const openProfile = useOpenProfile();

    return (
        <View role="listitem">
            <Tappable bounce={false} onPress={() => openProfile(uid)} style={[styles.row, isOwn && styles.own]}>
                <AppText variant="strong" align="center" style={styles.rank}>
                    {rank}
                </AppText>
                <Avatar profile={profile} />
                <View style={styles.names}>
                    <AppText variant="strong" numberOfLines={1}>
                        {profile?.displayName ?? "Athlete"}
                    </AppText>
                    {profile && (
                        <AppText variant="caption" color="secondary" numberOfLines={1}>
                            {isOwn ? "You" : `@${profile.handle}`}
                        </AppText>
                    )}
                </View>
                <AppText variant="figureSmall" color="accent">
                    {text}
                </AppText>
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 60,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingLeft: space.sm,
        paddingRight: space.lg,
        borderRadius: radius.lg,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors.card,
    },
    own: { borderColor: colors.primary },
    rank: { minWidth: 24 },
    names: { flex: 1, paddingLeft: space.xxs },
});
