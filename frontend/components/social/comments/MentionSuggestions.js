import { ScrollView, StyleSheet, View } from "react-native";
import useMentionSuggestions from "../../../hooks/social/useMentionSuggestions.js";
import { colors, radius, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";
import Tappable from "../../common/Tappable.js";

/** One row that scrolls sideways, so that it fits above the keyboard of a small phone. */
export default function MentionSuggestions({ activity, typed, onPick }) {
    const profiles = useMentionSuggestions(activity, typed);
    if (profiles.length === 0) return null;

    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.row}
        >
            {profiles.map((profile) => (
                <Tappable
                    key={profile.id}
                    label={`Mention ${profile.displayName}, @${profile.handle}`}
                    onPress={() => onPick(profile.handle)}
                    style={styles.suggestion}
                >
                    <Avatar profile={profile} size={32} />
                    <View style={styles.words}>
                        <AppText variant="label" numberOfLines={1}>
                            {profile.displayName}
                        </AppText>
                        <AppText variant="tiny" color="secondary" numberOfLines={1}>
                            @{profile.handle}
                        </AppText>
                    </View>
                </Tappable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { gap: space.sm },
    suggestion: {
        minHeight: sizes.target,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingLeft: 6,
        paddingRight: space.lg,
        borderRadius: radius.pill,
        backgroundColor: colors.well,
    },
    words: { maxWidth: 150 },
});
