import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import DrawnMap from "../../../frontend/components/maps/DrawnMap.js";
import ContourGround from "./ContourGround.js";

const WHEEL_PER_DOUBLING = 300;

/** The app's own drawn map over an invented landscape, with the mouse wheel in place of a pinch. */
export default function BrowserMap(mapProps) {
    const map = useRef(null);

    function zoomByWheel({ currentTarget, clientX, clientY, deltaY }) {
        const { left, top, width, height } = currentTarget.getBoundingClientRect();
        const focus = { x: clientX - left - width / 2, y: clientY - top - height / 2 };
        map.current.zoomBy(2 ** (-deltaY / WHEEL_PER_DOUBLING), focus);
    }

    return (
        <View style={StyleSheet.absoluteFill} onWheel={mapProps.interactive ? zoomByWheel : undefined}>
            <DrawnMap ref={map} Ground={ContourGround} {...mapProps} />
        </View>
    );
}
