import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, space } from "../../theme/index.js";

/** Still placeholders shaped like a list of `rows`. `blockHeight` adds a picture or chart under each. */
export default function Skeleton({ rows = 3, blockHeight = 0 }) {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
            {Array.from({ length: rows }, (_, index) => (
                <View key={index} style={[styles.item, { opacity: 1 - index / (rows + 1) }]}>
                    <View style={styles.row}>
                        <View style={styles.circle} />
                        <View style={styles.lines}>
                            <View style={[styles.line, styles.long]} />
                            <View style={styles.line} />
                        </View>
                    </View>
                    {blockHeight > 0 && <View style={[styles.block, { height: blockHeight }]} />}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { padding: space.gutter, gap: space.xl },
    item: { gap: space.md },
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    circle: { width: sizes.target, aspectRatio: 1, borderRadius: radius.pill, backgroundColor: colors.well },
    lines: { flex: 1, gap: space.sm },
    line: { width: "35%", height: 10, borderRadius: radius.pill, backgroundColor: colors.well },
    long: { width: "65%" },
    block: { borderRadius: radius.md, backgroundColor: colors.well },
});
