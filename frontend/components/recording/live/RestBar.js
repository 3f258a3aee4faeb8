import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../../../shared/units/format.js";
import useTickingNow from "../../../hooks/recording/useTickingNow.js";
import { restFor } from "../../../logic/recording/restTimer.js";
import { colors, radius, space } from "../../../theme/index.js";
import ActionPill from "../../common/ActionPill.js";
import AppText from "../../common/AppText.js";

const EXTRA_SEC = 15;

export default function RestBar({ untilAt }) {
    const leftSec = (untilAt - useTickingNow(untilAt)) / 1000;
    if (leftSec <= 0) return null;
    return (
        <View role="timer" aria-label="Rest" style={styles.bar}>
            <AppText variant="strong" color="accent">
                Rest
            </AppText>
            <AppText variant="figureLarge" style={styles.time}>
                {formatDuration(leftSec)}
            </AppText>
            <ActionPill label={`+${EXTRA_SEC} s`} color="accent" onPress={() => restFor(leftSec + EXTRA_SEC)} />
            <ActionPill label="Skip" color="accent" onPress={() => restFor(0)} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingVertical: space.xxs,
        paddingHorizontal: space.lg,
        borderRadius: radius.lg,
        backgroundColor: colors.selected,
    },
    time: { flex: 1 },
});
