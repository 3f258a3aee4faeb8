import { StyleSheet } from "react-native";

import useAthleteSetting from "../../../hooks/account/useAthleteSetting.js";
import { space } from "../../../theme/index.js";
import Band from "../../common/Band.js";
import TimeZoneRow from "../TimeZoneRow.js";
import UnitsControl from "../UnitsControl.js";

export default function PreferencesSection() {
    const units = useAthleteSetting("units");
    const timeZone = useAthleteSetting("timeZone");
    return (
        <Band flush title="Preferences">
            <UnitsControl {...units} style={styles.control} />
            <TimeZoneRow {...timeZone} />
        </Band>
    );
}

const styles = StyleSheet.create({
    control: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
