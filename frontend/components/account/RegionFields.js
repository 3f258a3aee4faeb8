import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { colors, radius } from "../../theme/index.js";
import FieldFrame from "../forms/FieldFrame.js";
import TimeZoneRow from "./TimeZoneRow.js";
import UnitsControl from "./UnitsControl.js";

export default function RegionFields({ control }) {
    const units = useController({ control, name: "units" });
    const zone = useController({ control, name: "timeZone" });
    return (
        <>
            <UnitsControl value={units.field.value} onChange={units.field.onChange} />
            <FieldFrame hint="It decides where your days and weeks begin." error={zone.fieldState.error?.message}>
                <View style={styles.card}>
                    <TimeZoneRow value={zone.field.value} onChange={zone.field.onChange} />
                </View>
            </FieldFrame>
        </>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.md, backgroundColor: colors.card },
});
