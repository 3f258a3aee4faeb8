import { StyleSheet, View } from "react-native";

import { metresPerPoint, roundStep } from "../../../shared/geo/camera.js";
import { distanceUnit, elevationUnit } from "../../../shared/units/conversions.js";
import { formatQuantity } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { colors, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";

const WIDEST = 96;

export default function ScaleBar({ camera }) {
    const units = useUnits();
    const widestM = WIDEST * metresPerPoint(camera);
    const unit = widestM >= distanceUnit(units).size ? distanceUnit(units) : elevationUnit(units);
    const length = roundStep(widestM / unit.size);
    return (
        <View aria-hidden style={styles.scale}>
            <AppText variant="tiny" color="secondary">
                {formatQuantity(length, unit.label)}
            </AppText>
            <View style={[styles.bar, { width: (WIDEST * length * unit.size) / widestM }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    scale: { position: "absolute", left: space.gutter, bottom: space.md, pointerEvents: "none" },
    bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondary },
});
