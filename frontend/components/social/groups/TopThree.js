import { StyleSheet, View } from "react-native";
import useUnblockedProfile from "../../../hooks/social/useUnblockedProfile.js";
import { colors, radius, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";

const STEPS = [
    { backgroundColor: colors.gold, height: 92 },
    { backgroundColor: colors.silver, height: 68 },
    { backgroundColor: colors.bronze, height: 52 },
];

function Step({ uid, rank }) {
    const profile = useUnblockedProfile(uid);
    return (
        <View style={styles.place}>
            <Avatar profile={profile} size={rank === 1 ? 62 : 52} />
            <AppText variant="label" numberOfLines={1}>
                {profile?.displayName ?? "Athlete"}
            </AppText>
            <View style={[styles.step, STEPS[rank - 1]]}>
                <AppText variant="figure" color="onPrimary">
                    {rank}
                </AppText>
            </View>
        </View>
    );
}

/** A picture of what the list below says, so screen readers skip it. */
export default function TopThree({ places: [first, second, third] }) {
    return (
        <View aria-hidden style={styles.stand}>
            {[second, first, third].map(({ uid, rank }) => (
                <Step key={uid} uid={uid} rank={rank} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stand: { flexDirection: "row", alignItems: "flex-end", gap: space.md, paddingTop: space.sm },
    place: { flex: 1, alignItems: "center", gap: space.xs },
    step: {
        alignSelf: "stretch",
        alignItems: "center",
        paddingTop: space.sm,
        borderTopLeftRadius: radius.md,
        borderTopRightRadius: radius.md,
    },
});
