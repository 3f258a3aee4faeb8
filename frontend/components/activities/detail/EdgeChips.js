import { StyleSheet } from "react-native";

import { space } from "../../../theme/index.js";
import ChipRow from "../../common/ChipRow.js";

/** A ChipRow inside a band that scrolls out to the screen's edge instead of being cut at the gutter. */
export default function EdgeChips(props) {
    return <ChipRow inset style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
    row: { marginHorizontal: -space.gutter },
});
