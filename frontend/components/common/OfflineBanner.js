import CloudOff from "lucide-react-native/icons/cloud-off";
import { StyleSheet, View } from "react-native";

import useOnline from "../../hooks/session/useOnline.js";
import { colors, sizes, space, tint } from "../../theme/index.js";
import AppText from "./AppText.js";

export default function OfflineBanner() {
    if (useOnline()) return null;
    return (
        <View role="status" aria-live="polite" style={styles.strip}>
            <CloudOff size={sizes.iconSmall} color={colors.warning} />
            <AppText variant="label" color="warning">
                You are offline
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        flexDirection: "row",
        justifyContent: "center",
        alignItems: "center",
        gap: space.sm,
        padding: 6,
        backgroundColor: tint(colors.warning, 0.12),
    },
});
