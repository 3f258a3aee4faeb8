import { StyleSheet, Switch, View } from "react-native";

import { colors } from "../../theme/index.js";
import ListRow from "./ListRow.js";
import Tappable from "./Tappable.js";

const TRACK = { false: colors.hairline, true: colors.primary };

/** A ListRow that is one big switch. `inset={false}` drops the gutter inside something that is already padded. */
export default function SwitchRow({ value, onChange, disabled, inset = true, ...rowProps }) {
    const on = Boolean(value);
    return (
        <Tappable
            role="switch"
            aria-checked={on}
            label={rowProps.title}
            accessibilityHint={rowProps.subtitle}
            haptic="select"
            bounce={false}
            disabled={disabled}
            onPress={() => onChange(!on)}
        >
            <ListRow {...rowProps} style={!inset && styles.noGutter}>
                <View aria-hidden style={styles.untouchable}>
                    <Switch value={on} trackColor={TRACK} thumbColor={colors.white} activeThumbColor={colors.white} />
                </View>
            </ListRow>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    noGutter: { paddingHorizontal: 0, paddingVertical: 0, minHeight: 44 },
    untouchable: { pointerEvents: "none" },
});
