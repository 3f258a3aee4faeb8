import Navigation from "lucide-react-native/icons/navigation";
import Scan from "lucide-react-native/icons/scan";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { cornersOf, regionAround, regionOf, WHOLE_WORLD } from "../../../shared/geo/region.js";
import useMapRegion from "../../hooks/maps/useMapRegion.js";
import { getServices } from "../../state/services.js";
import { space } from "../../theme/index.js";
import DrawnMap from "./DrawnMap.js";
import MapButton from "./MapButton.js";
import { mapColors } from "../../theme/mapLook.js";
import { arrowDots, dotAt, endDots, linesOf } from "./mapMarks.js";

const FOLLOW_SPAN_M = 500;
const NONE = [];

/**
 * A map of a `track` (in `color`, or a colour for each line) over a planned `route` and a faint `backdrop`, all lists
 * of lines, with a live `position`, a `marker`, `waypoints` and `circles`. It fits what it shows, follows the position
 * with `follow`, or goes to a `focus` region. `onPick` gets a tapped place. `buttons` stand at its top right.
 * Give it a height or a flex.
 */
export default function TrackMap({
    track,
    color = "accent",
    route,
    backdrop,
    position,
    marker,
    waypoints = NONE,
    circles = NONE,
    follow = false,
    ends = !follow,
    focus,
    interactive = true,
    onPick,
    label = "Map",
    buttons,
    style,
    children,
}) {
    const MapView = getServices().MapView ?? DrawnMap;
    const faint = useMemo(
        () => linesOf("backdrop", backdrop ?? NONE, { color: mapColors.backdrop, width: 2 }),
        [backdrop],
    );
    const planned = useMemo(() => linesOf("route", route ?? NONE, { color: mapColors.route, width: 4.5 }), [route]);
    const arrows = useMemo(() => arrowDots(route ?? NONE), [route]);
    const travelled = useMemo(() => linesOf("track", track ?? NONE, { color, width: 3.5 }), [track, color]);

    const followed = follow && position ? regionAround(position, FOLLOW_SPAN_M) : null;
    const isFitting = !followed && !focus;
    const fitted = useMemo(() => {
        if (!isFitting) return null;
        const shown = [...(route ?? NONE), ...(track ?? NONE), ...circles.map(cornersOf)];
        return regionOf(shown) ?? regionOf(backdrop?.slice(0, 1) ?? NONE);
    }, [isFitting, route, track, circles, backdrop]);
    const wanted = followed ?? focus ?? fitted ?? (position ? regionAround(position) : WHOLE_WORLD);
    const { region, isHeld, hold, release } = useMapRegion(wanted, focus);

    const dots = [
        ...arrows,
        ...waypoints.map((place, index) => dotAt("waypoint", place, `waypoint${index}`)),
        ...endDots(route ?? (ends && track ? track : NONE)),
        dotAt("marker", marker),
        dotAt("position", position),
    ];

    function pick(place) {
        // The map must not move under a finger that is about to tap again.
        hold();
        onPick(place);
    }

    return (
        <View role="group" aria-label={label} style={[styles.map, style]}>
            <MapView
                region={region}
                lines={[...faint, ...planned, ...travelled]}
                dots={dots.filter((dot) => Number.isFinite(dot?.lat))}
                circles={circles}
                interactive={interactive}
                onMove={hold}
                onPick={onPick && pick}
            />
            {children}
            <View style={styles.buttons}>
                {buttons}
                {isHeld && <MapButton icon={follow ? Navigation : Scan} label="Recentre the map" onPress={release} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    map: { overflow: "hidden", backgroundColor: mapColors.ground },
    buttons: { position: "absolute", top: space.md, right: space.md, gap: space.sm },
});
