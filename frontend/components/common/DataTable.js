import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes, space } from "../../theme/index.js";
import AppText from "./AppText.js";
import Tappable from "./Tappable.js";
import TermLabel from "./TermLabel.js";

const sideOf = ({ align }, index) => align ?? (index === 0 ? "left" : "right");

const cellStyle = (column, index) => ({
    flex: column.flex ?? 1,
    alignItems: sideOf(column, index) === "left" ? "flex-start" : "flex-end",
});

/**
 * `columns` are `{ key, label, flex?, align?: "left" | "right", term? }`; the first is set left and the rest right.
 * A row holds a text or an element under each key, and may have an `id` and an `onPress`.
 */
export default function DataTable({ label, columns, rows }) {
    return (
        <View role="table" aria-label={label}>
            <View role="row" style={styles.row}>
                {columns.map((column, index) => (
                    <View key={column.key} role="columnheader" style={cellStyle(column, index)}>
                        <TermLabel variant="overline" color="muted" label={column.label} term={column.term} />
                    </View>
                ))}
            </View>
            {rows.map((row, index) => (
                <BodyRow key={row.id ?? index} row={row} columns={columns} />
            ))}
        </View>
    );
}

function BodyRow({ row, columns }) {
    const cells = columns.map((column, index) => {
        const content = row[column.key] ?? "–";
        return (
            <View key={column.key} role="cell" style={cellStyle(column, index)}>
                {isValidElement(content) ? (
                    content
                ) : (
                    <AppText variant="cell" align={sideOf(column, index)}>
                        {content}
                    </AppText>
                )}
            </View>
        );
    });
    if (!row.onPress)
        return (
            <View role="row" style={[styles.row, styles.ruled]}>
                {cells}
            </View>
        );
    return (
        <Tappable role="row" bounce={false} onPress={row.onPress} style={[styles.row, styles.ruled, styles.target]}>
            {cells}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.sm },
    ruled: { borderTopWidth: sizes.hairline, borderColor: colors.divider },
    target: { minHeight: sizes.target },
});
