import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { colors, sizes, space } from "../../theme/index.js";
import IconButton from "./IconButton.js";
import { Dragging } from "./Tappable.js";

const REVEAL_WIDTH = 96;

const renderDeleteHint = () => (
    <View aria-hidden style={styles.hint}>
        <Trash size={sizes.icon} color={colors.white} />
    </View>
);

/** Swiping left deletes. So does the button "Delete <label>" at the row's end, for those who cannot swipe. */
export default function SwipeRow({ label, onDelete, children }) {
    const swipeable = useRef(null);
    const [dragging, setDragging] = useState(false);

    function deleteBySwipe() {
        // The row stays if the deletion is called off.
        swipeable.current?.close();
        onDelete();
    }

    return (
        <Swipeable
            ref={swipeable}
            rightThreshold={REVEAL_WIDTH * 0.8}
            overshootRight={false}
            renderRightActions={renderDeleteHint}
            onSwipeableOpenStartDrag={() => setDragging(true)}
            onSwipeableClose={() => setDragging(false)}
            onSwipeableOpen={deleteBySwipe}
        >
            <View style={styles.row}>
                <View style={styles.content}>
                    <Dragging value={dragging}>{children}</Dragging>
                </View>
                <IconButton
                    icon={Trash}
                    size={sizes.iconSmall}
                    color="muted"
                    label={`Delete ${label}`}
                    onPress={() => onDelete()}
                />
            </View>
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs, backgroundColor: colors.card },
    content: { flex: 1 },
    hint: { width: REVEAL_WIDTH, alignItems: "center", justifyContent: "center", backgroundColor: colors.badge },
});
