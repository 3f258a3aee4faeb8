import { useMemo, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { prepareRoute } from "../../../shared/routes/follower.js";
import { placeAlong } from "../../../shared/routes/course.js";
import { distanceParts, elevationParts } from "../../../shared/units/format.js";
import useDecodedTrack from "../../hooks/maps/useDecodedTrack.js";
import useUnits from "../../hooks/session/useUnits.js";
import Band from "../common/Band.js";
import StatGrid from "../common/StatGrid.js";
import WaitingTag from "../common/WaitingTag.js";
import TrackMap from "../maps/TrackMap.js";
import RouteProfile from "./RouteProfile.js";
import TurnList from "./TurnList.js";

/** A route's map, which stays in view and marks whatever is touched in the profile or the turns below it. */
export default function RouteOverview({ route }) {
    const units = useUnits();
    const track = useDecodedTrack(route.trackPolyline);
    const course = useMemo(() => prepareRoute(track[0]), [track]);
    const [touched, setTouched] = useState(null);
    const marker = touched && placeAlong(course, touched.alongM ?? touched.share * course.lengthM);
    const stats = [
        { label: "Distance", term: "routeDistance", ...distanceParts(route.distanceM, units) },
        route.elevGainM !== null && {
            label: "Elevation gain",
            term: "routeClimb",
            ...elevationParts(route.elevGainM, units),
        },
        { label: "Turns", term: "routeTurns", value: String(course.turns.length) },
    ];

    return (
        <>
            <TrackMap label="Map of the route" route={track} marker={marker} style={styles.map} />
            <ScrollView style={styles.facts}>
                <Band>
                    <StatGrid stats={stats} columns={3} size="medium" />
                    {route.pending && <WaitingTag />}
                </Band>
                {route.profileM && <RouteProfile route={route} onScrub={setTouched} />}
                <TurnList turns={course.turns} distanceM={route.distanceM} onShow={setTouched} />
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    map: { height: "44%" },
    facts: { flex: 1 },
});
