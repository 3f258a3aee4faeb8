import ChevronDown from "lucide-react-native/icons/chevron-down";
import Lock from "lucide-react-native/icons/lock";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../../shared/sports.js";
import useGoBack from "../../../hooks/useGoBack.js";
import { space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import IconButton from "../../common/IconButton.js";
import Tag from "../../common/Tag.js";
import SignalTag from "../SignalTag.js";
import statusLooks from "../statusLooks.js";

export default function LiveHeader({ sport, figures: { status, signal }, locked, onLock, onOptions }) {
    const goBack = useGoBack();
    return (
        <View style={styles.header}>
            <IconButton icon={ChevronDown} label="Fold away" disabled={locked} onPress={goBack} />
            <View style={styles.title}>
                <AppText role="heading" variant="title" numberOfLines={1}>
                    {SPORTS[sport].noun}
                </AppText>
                <View role="status" aria-live="polite" style={styles.tags}>
                    <Tag {...statusLooks[status]} />
                    {signal && status !== "paused" && <SignalTag signal={signal} />}
                </View>
            </View>
            <IconButton icon={SlidersHorizontal} label="Options" disabled={locked} onPress={onOptions} />
            <IconButton icon={Lock} label="Lock" disabled={locked} onPress={onLock} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", gap: space.xs, padding: space.sm },
    title: { flex: 1, gap: space.xxs },
    tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
