import { useNavigation } from "@react-navigation/native";
import { createElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../shared/sports.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useProfile from "../../hooks/session/useProfile.js";
import useToday from "../../hooks/session/useToday.js";
import { colors, sizes, space } from "../../theme/index.js";
import { formatStart } from "../../utils/formatDates.js";
import AppText from "../common/AppText.js";
import Avatar from "../common/Avatar.js";
import SportIcon from "../common/SportIcon.js";
import Tappable from "../common/Tappable.js";
import { visibilityOption } from "./visibilities.js";

/** Whose activity it is, when it began and which sport it was. Its owner also sees who else can see it. */
export default function ActivityByline({ activity }) {
    const navigation = useNavigation();
    const athlete = useAthlete();
    const today = useToday();
    const isOwn = activity.ownerId === athlete.id;
    const profile = useProfile(activity.ownerId) ?? (isOwn ? athlete : null);
    const audience = visibilityOption(activity.visibility);

    return (
        <View style={styles.row}>
            <Tappable
                role="link"
                bounce={false}
                onPress={() => navigation.navigate("AthleteProfile", { uid: activity.ownerId })}
                style={styles.author}
            >
                <Avatar profile={profile} />
                <View style={styles.words}>
                    <AppText variant="strong" numberOfLines={1}>
                        {profile?.displayName ?? "Athlete"}
                    </AppText>
                    <View style={styles.when}>
                        <AppText variant="caption" color="secondary" style={styles.words}>
                            {formatStart(activity, today)}
                        </AppText>
                        {isOwn && (
                            <View accessible role="img" aria-label={`Visible to: ${audience.label}`}>
                                {createElement(audience.icon, { size: 12, color: colors.secondary })}
                            </View>
                        )}
                    </View>
                </View>
            </Tappable>
            <View accessible role="img" aria-label={SPORTS[activity.sport].label}>
                <SportIcon sport={activity.sport} disc />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.md },
    author: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: space.md, minHeight: sizes.target },
    words: { flexShrink: 1 },
    when: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
});
