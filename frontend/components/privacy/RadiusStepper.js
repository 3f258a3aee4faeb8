import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { clamp } from "../../../shared/arithmetic.js";
import { MAX_ZONE_RADIUS_M, MIN_ZONE_RADIUS_M } from "../../../shared/privacy/zones.js";
import { formatElevation } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { colors, radius, sizes } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import IconButton from "../common/IconButton.js";
import FieldFrame from "../forms/FieldFrame.js";

const STEP_M = 100;

export default function RadiusStepper({ value, onChange }) {
    const units = useUnits();

    function stepProps(stepM) {
        const next = clamp(value + stepM, MIN_ZONE_RADIUS_M, MAX_ZONE_RADIUS_M);
        return { size: sizes.icon, disabled: next === value, onPress: () => onChange(next) };
    }

    return (
        <FieldFrame label="Radius" term="zoneRadius">
            <View style={styles.stepper}>
                <IconButton icon={Minus} label="Smaller radius" {...stepProps(-STEP_M)} />
                <AppText variant="figureSmall" align="center" aria-live="polite" style={styles.figure}>
                    {formatElevation(value, units)}
                </AppText>
                <IconButton icon={Plus} label="Larger radius" {...stepProps(STEP_M)} />
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    stepper: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: sizes.control,
        borderRadius: radius.md,
        backgroundColor: colors.input,
    },
    figure: { flex: 1 },
});
