import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import analyseDraft from "../../../shared/activities/analyseDraft.js";
import { decodeTrack, draftTrackPolyline } from "../../../shared/geo/track.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { colors, radius, space } from "../../theme/index.js";
import { statsOf } from "../activities/activityStats.js";
import SegmentTable from "../activities/SegmentTable.js";
import StatGrid from "../common/StatGrid.js";
import TrackPicture from "../maps/TrackPicture.js";

/** The load is left out, since the effort chosen below can change it. */
export default function RecordedSummary({ draft }) {
    const athlete = useAthlete();
    const figures = useMemo(() => analyseDraft(draft, athlete), [draft, athlete]);
    const track = useMemo(() => decodeTrack(draftTrackPolyline(draft) ?? ""), [draft]);
    const isMultisport = draft.segments.length > 0;
    const stats = statsOf({ ...figures, sport: draft.sport, isMultisport }, athlete.units);

    return (
        <View role="region" aria-label="Recorded" style={styles.card}>
            {track.length > 0 && (
                <View style={styles.picture}>
                    <TrackPicture track={track} />
                </View>
            )}
            <View style={styles.figures}>
                <StatGrid stats={stats.filter(({ term }) => term !== "load").slice(0, 6)} columns={3} align="center" />
                {isMultisport && <SegmentTable legs={figures.legs} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.lg, overflow: "hidden", backgroundColor: colors.card },
    picture: { height: 140 },
    figures: { paddingVertical: space.lg, paddingHorizontal: space.md, gap: space.md },
});
