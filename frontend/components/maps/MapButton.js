import { StyleSheet } from "react-native";

import { sizes } from "../../theme/index.js";
import IconButton from "../common/IconButton.js";
import { mapColors } from "../../theme/mapLook.js";

export default function MapButton(buttonProps) {
    return <IconButton filled size={sizes.icon} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
    button: { backgroundColor: mapColors.control },
});
