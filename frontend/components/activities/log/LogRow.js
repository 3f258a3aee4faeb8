import { StyleSheet, View } from "react-native";

import useOpenActivity from "../../../hooks/activities/useOpenActivity.js";
import useToday from "../../../hooks/session/useToday.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { colors, sizes, space } from "../../../theme/index.js";
import { formatStart } from "../../../utils/formatDates.js";
import AppText from "../../common/AppText.js";
import SportIcon from "../../common/SportIcon.js";
import Tappable from "../../common/Tappable.js";
import { statsOf } from "../activityStats.js";
import ActivityTags from "../ActivityTags.js";

const textOf = ({ value, unit }) => (unit ? `${value} ${unit}` : value);

export default function LogRow({ activity }) {
    const open = useOpenActivity(activity);
    const today = useToday();
    const [first, second] = statsOf(activity, useUnits());
    return (
        <Tappable role="link" bounce={false} onPress={open} style={styles.row}>
            <SportIcon sport={activity.sport} disc />
            <View style={styles.words}>
                <AppText variant="subheading" numberOfLines={1}>
                    {activity.title}
                </AppText>
                <AppText variant="caption" color="secondary">
                    {formatStart(activity, today)}
                </AppText>
                <ActivityTags activity={activity} />
            </View>
            <View style={styles.figures}>
                <AppText variant="figureSmall">{textOf(first)}</AppText>
                {second && (
                    <AppText variant="caption" color="secondary">
                        {textOf(second)}
                    </AppText>
                )}
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.md,
        borderTopWidth: sizes.hairline,
        borderColor: colors.divider,
    },
    words: { flex: 1, gap: space.xxs },
    figures: { alignItems: "flex-end", gap: space.xxs },
});
