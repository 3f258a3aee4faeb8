import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getServices } from "../../../state/services.js";
import { colors, radius, shadows, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import IconButton from "../../common/IconButton.js";
import IconDisc from "../../common/IconDisc.js";
import Tappable from "../../common/Tappable.js";

const SHOWN_MS = 5000;

/** Shows each message of the PushGateway for a moment, below the header of whichever screen is open. */
export default function PushBanner() {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const [message, setMessage] = useState(null);

    useEffect(() => getServices().push.onMessage(setMessage), []);
    useEffect(() => getServices().push.register(), []);
    useEffect(() => {
        if (!message) return undefined;
        AccessibilityInfo.announceForAccessibility(message.title);
        const timer = setTimeout(() => setMessage(null), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [message]);

    if (!message) return null;

    function open() {
        setMessage(null);
        navigation.navigate(message.route.name, message.route.params);
    }

    return (
        <View role="status" style={[styles.banner, { top: insets.top + sizes.header }]}>
            <Tappable bounce={false} onPress={open} style={styles.message}>
                <IconDisc icon={Bell} />
                <View style={styles.words}>
                    <AppText variant="strong" numberOfLines={2}>
                        {message.title}
                    </AppText>
                    {Boolean(message.body) && (
                        <AppText variant="caption" color="secondary" numberOfLines={1}>
                            {message.body}
                        </AppText>
                    )}
                </View>
            </Tappable>
            <IconButton icon={X} label="Dismiss" size={sizes.icon} color="secondary" onPress={() => setMessage(null)} />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        position: "absolute",
        left: space.lg,
        right: space.lg,
        flexDirection: "row",
        alignItems: "center",
        borderRadius: radius.lg,
        backgroundColor: colors.well,
        ...shadows.floating,
    },
    message: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md, paddingRight: 0 },
    words: { flex: 1 },
});
