import { StyleSheet, View } from "react-native";

import useOpenActivity from "../../hooks/activities/useOpenActivity.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useUnits from "../../hooks/session/useUnits.js";
import { colors, radius, sizes, space, text } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Stat from "../common/Stat.js";
import StatGrid from "../common/StatGrid.js";
import Tappable from "../common/Tappable.js";
import MediaStrip from "../media/MediaStrip.js";
import ActivityPicture from "../privacy/ActivityPicture.js";
import RecordMedals from "../progress/RecordMedals.js";
import DetailsSummary from "../recording/details/DetailsSummary.js";
import ActivityByline from "./ActivityByline.js";
import { statsOf } from "./activityStats.js";
import ActivityTags from "./ActivityTags.js";
import SegmentTable from "./SegmentTable.js";

const PICTURE_HEIGHT = 200;
const TITLE_OVERHANG = (sizes.target - text.heading.lineHeight) / 2;

function Figures({ activity }) {
    const stats = statsOf(activity, useUnits()).map(({ note, ...stat }) => stat);
    const isOwn = useAthlete().id === activity.ownerId;
    if (!activity.hasTrack || (activity.hideMap && !isOwn)) {
        return <StatGrid stats={stats.slice(0, 3)} columns={3} size="medium" />;
    }
    return (
        <View style={styles.pictureRow}>
            <View style={styles.picture}>
                <ActivityPicture activity={activity} />
            </View>
            <View style={styles.statColumn}>
                {stats.slice(0, 4).map((stat) => (
                    <Stat key={stat.label} size="small" align="right" {...stat} />
                ))}
            </View>
        </View>
    );
}

/** An activity in a feed. A tap anywhere opens it; `footer` goes below, inside the card's gutter. */
export default function ActivityCard({ activity, footer }) {
    const open = useOpenActivity(activity);

    return (
        <View role="article" aria-label={activity.title} style={styles.card}>
            <ActivityByline activity={activity} />
            {/* A screen reader would take one large button for a single item, so it gets the title as the link. */}
            <Tappable role="none" accessible={false} tabIndex={-1} bounce={false} onPress={open} style={styles.body}>
                <View style={styles.words}>
                    <AppText
                        role="link"
                        variant="heading"
                        color="accent"
                        numberOfLines={2}
                        onPress={open}
                        style={styles.title}
                    >
                        {activity.title}
                    </AppText>
                    {Boolean(activity.notes) && <AppText numberOfLines={3}>{activity.notes}</AppText>}
                </View>
                <ActivityTags activity={activity} />
                <RecordMedals activity={activity} compact />
                <Figures activity={activity} />
                {activity.isMultisport && <SegmentTable legs={activity.legs} />}
                <DetailsSummary details={activity.details} compact />
            </Tappable>
            <MediaStrip activity={activity} />
            {footer}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        marginBottom: space.betweenBands,
        paddingHorizontal: space.gutter,
        paddingTop: space.md,
        paddingBottom: space.xs,
        backgroundColor: colors.card,
    },
    body: { gap: space.md, paddingTop: space.sm, paddingBottom: space.md },
    words: { gap: space.xxs },
    title: { paddingVertical: TITLE_OVERHANG, marginVertical: -TITLE_OVERHANG },
    pictureRow: { flexDirection: "row", gap: space.lg, minHeight: PICTURE_HEIGHT },
    picture: { flex: 1, borderRadius: radius.md, overflow: "hidden" },
    statColumn: { justifyContent: "space-around", gap: space.sm, maxWidth: "50%" },
});
