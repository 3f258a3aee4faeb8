import { memo, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMap, { Circle, Marker, Polyline } from "react-native-maps";
import Svg, { Path } from "react-native-svg";

import { tint } from "../../theme/index.js";
import { ARROW, HALO_OPACITY, mapColors, RING_WIDTH } from "../../theme/mapLook.js";

const GLIDE_MS = 400;
const CENTRED = { x: 0.5, y: 0.5 };
const HALO_SCALE = 3;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const nativeRegion = (region) => ({
    ...coordinateOf(region),
    latitudeDelta: region.latSpan,
    longitudeDelta: region.lngSpan,
});
const disc = (width) => ({ width, height: width, borderRadius: width / 2 });

const Line = memo(function Line({ line, order }) {
    return (
        <Polyline
            coordinates={line.places.map(coordinateOf)}
            strokeColor={line.color}
            strokeWidth={line.width}
            lineCap="round"
            lineJoin="round"
            zIndex={order}
        />
    );
});

function Dot({ dot, order }) {
    const halo = dot.halo && { ...disc(dot.size * HALO_SCALE), backgroundColor: tint(dot.color, HALO_OPACITY) };
    const core = { ...disc(dot.size + 2 * RING_WIDTH), backgroundColor: dot.color, borderColor: dot.ring };
    return (
        <Marker coordinate={coordinateOf(dot)} anchor={CENTRED} zIndex={order}>
            <View collapsable={false} style={[styles.centred, halo]}>
                <View style={[styles.centred, styles.core, core]}>
                    {dot.heading !== undefined && (
                        <Svg width={dot.size} height={dot.size} viewBox="-5 -5 10 10">
                            <Path {...ARROW} transform={`rotate(${dot.heading})`} />
                        </Svg>
                    )}
                </View>
            </View>
        </Marker>
    );
}

/**
 * The MapView service: Apple's map on iOS and Google's on Android. It glides to each new `region`, draws `circles`,
 * `lines` and `dots`, and when `interactive` reports a tapped place to `onPick` and a drag to `onMove`.
 */
export default function PhoneMap({ region, lines, dots, circles, interactive, onPick, onMove }) {
    const map = useRef(null);
    const [firstRegion] = useState(() => nativeRegion(region));
    const [isReady, setReady] = useState(false);
    // Google's map throws when it is asked to fit a region before it has a size.
    const [hasSize, setHasSize] = useState(false);

    useEffect(() => {
        if (isReady && hasSize) map.current.animateToRegion(nativeRegion(region), GLIDE_MS);
    }, [region, isReady, hasSize]);

    function pick({ nativeEvent: { coordinate } }) {
        onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }

    return (
        <View style={[StyleSheet.absoluteFill, !interactive && styles.still]}>
            <NativeMap
                ref={map}
                style={StyleSheet.absoluteFill}
                initialRegion={firstRegion}
                userInterfaceStyle="dark"
                mapType={Platform.OS === "ios" ? "mutedStandard" : "standard"}
                loadingBackgroundColor={mapColors.ground}
                scrollEnabled={interactive}
                zoomEnabled={interactive}
                rotateEnabled={false}
                pitchEnabled={false}
                toolbarEnabled={false}
                moveOnMarkerPress={false}
                poiClickEnabled={false}
                showsScale
                onMapReady={() => setReady(true)}
                onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
                onPanDrag={onMove}
                onDoublePress={onMove}
                onPress={pick}
            >
                {circles.map((circle, index) => (
                    <Circle
                        key={index}
                        center={coordinateOf(circle)}
                        radius={circle.radiusM}
                        fillColor={mapColors.zoneFill}
                        strokeColor={mapColors.zone}
                        strokeWidth={1.5}
                    />
                ))}
                {lines.map((line, index) => (
                    <Line key={line.key} line={line} order={index + 1} />
                ))}
                {dots.map((dot, index) => (
                    <Dot key={dot.key} dot={dot} order={index} />
                ))}
            </NativeMap>
        </View>
    );
}

const styles = StyleSheet.create({
    still: { pointerEvents: "none" },
    centred: { alignItems: "center", justifyContent: "center" },
    core: { borderWidth: RING_WIDTH },
});
