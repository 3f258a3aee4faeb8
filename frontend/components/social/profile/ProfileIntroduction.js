import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { nounFor } from "../../../../shared/text/plurals.js";
import { formatNumber } from "../../../../shared/units/format.js";
import { colors, radius, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";
import Tappable from "../../common/Tappable.js";

function FollowCount({ label, count, onPress }) {
    const Frame = onPress ? Tappable : View;
    return (
        <Frame {...(onPress && { onPress })} style={styles.count}>
            <AppText variant="title">{formatNumber(count)}</AppText>
            <AppText variant="label" color="secondary">
                {label}
            </AppText>
        </Frame>
    );
}

/** Who follows whom is known only to the two of them, so the counts open their lists on one's own profile alone. */
export default function ProfileIntroduction({ profile, isOwn }) {
    const navigation = useNavigation();
    const opener = (list) => (isOwn ? () => navigation.navigate("Follows", { list }) : undefined);

    return (
        <View style={styles.introduction}>
            <View style={styles.top}>
                <FollowCount
                    label={nounFor(profile.followerCount, "Follower")}
                    count={profile.followerCount}
                    onPress={opener("followers")}
                />
                <View style={styles.ring}>
                    <Avatar profile={profile} size={76} />
                </View>
                <FollowCount label="Following" count={profile.followingCount} onPress={opener("following")} />
            </View>
            <AppText role="heading" variant="title" align="center">
                {profile.displayName}
            </AppText>
            {Boolean(profile.bio) && (
                <AppText color="secondary" align="center">
                    {profile.bio}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: space.xs },
    top: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.lg,
        marginBottom: space.sm,
    },
    ring: { padding: 3, borderWidth: 2, borderColor: colors.hairline, borderRadius: radius.pill },
    count: { minWidth: 80, minHeight: sizes.target, alignItems: "center", justifyContent: "center" },
});
