import { StyleSheet, View } from "react-native";
import useProfile from "../../hooks/session/useProfile.js";
import useOpenProfile from "../../hooks/social/useOpenProfile.js";
import { sizes, space } from "../../theme/index.js";
import Avatar from "../common/Avatar.js";
import ListRow from "../common/ListRow.js";
import Tappable from "../common/Tappable.js";

/** A link to an athlete, from a `profile` or a `uid`. Children stand at the right. */
export default function AthleteRow({ profile: given, uid = given.id, subtitle, children }) {
    const fetched = useProfile(given ? null : uid);
    const openProfile = useOpenProfile();
    const profile = given ?? fetched;

    return (
        <View role="listitem" style={styles.row}>
            <Tappable bounce={false} onPress={() => openProfile(uid)} style={styles.athlete}>
                <ListRow
                    leading={<Avatar profile={profile} size={sizes.target} />}
                    title={profile?.displayName ?? "Athlete"}
                    subtitle={subtitle ?? (profile && `@${profile.handle}`)}
                    style={styles.words}
                />
            </Tappable>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingRight: space.gutter },
    athlete: { flex: 1 },
    words: { paddingRight: 0 },
});
