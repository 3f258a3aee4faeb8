import Inbox from "lucide-react-native/icons/inbox";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import IconDisc from "./IconDisc.js";

/** Says why there is nothing and what to do next. `action` is Button's props; `compact` suits the inside of a band. */
export default function EmptyState({
    icon = Inbox,
    color,
    title,
    message,
    action,
    compact = false,
    titleVariant = compact ? "subheading" : "title",
    children,
}) {
    return (
        <View style={[styles.state, !compact && styles.roomy]}>
            <IconDisc icon={icon} color={color} size={compact ? 48 : 68} />
            <View style={styles.words}>
                {Boolean(title) && (
                    <AppText variant={titleVariant} align="center">
                        {title}
                    </AppText>
                )}
                {Boolean(message) && (
                    <AppText color="secondary" align="center">
                        {message}
                    </AppText>
                )}
            </View>
            {action && <Button variant={compact ? "secondary" : "primary"} style={styles.action} {...action} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { alignItems: "center", justifyContent: "center", gap: space.md, padding: space.lg },
    roomy: { flexGrow: 1, gap: space.lg, padding: space.xxl },
    words: { gap: space.xs, maxWidth: 300 },
    action: { minWidth: 160 },
});
