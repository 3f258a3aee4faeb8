import { StyleSheet } from "react-native";

import { MAX_ZONE_RADIUS_M, MIN_ZONE_RADIUS_M } from "../../../shared/privacy/zones.js";
import { formatElevation } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { colors, radius, sizes } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import FieldFrame from "../forms/FieldFrame.js";
import Stepper from "../forms/Stepper.js";

const STEP_M = 100;

export default function RadiusField({ value, onChange }) {
    const units = useUnits();
    return (
        <FieldFrame label="Radius" term="zoneRadius">
            <Stepper
                labels={["Smaller radius", "Larger radius"]}
                value={value}
                min={MIN_ZONE_RADIUS_M}
                max={MAX_ZONE_RADIUS_M}
                step={STEP_M}
                onChange={onChange}
                style={styles.stepper}
            >
                <AppText variant="figureSmall" align="center" aria-live="polite">
                    {formatElevation(value, units)}
                </AppText>
            </Stepper>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    stepper: { gap: 0, minHeight: sizes.control, borderRadius: radius.md, backgroundColor: colors.input },
});
