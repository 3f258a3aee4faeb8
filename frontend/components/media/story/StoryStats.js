import { StyleSheet, View } from "react-native";

import useUnits from "../../../hooks/session/useUnits.js";
import { statsOf } from "../../activities/activityStats.js";
import { useGrid } from "./storyScale.js";
import StoryText from "./StoryText.js";

// As many characters as fit side by side at the full size.
const ROW_CHARACTERS = 15;

/** An activity's three most telling figures, side by side or `stacked` large. */
export default function StoryStats({ activity, stacked = false }) {
    const grid = useGrid();
    const stats = statsOf(activity, useUnits()).slice(0, 3);
    const characters = stats.map(({ value }) => value).join("").length;
    const size = stacked ? 62 : 27 * Math.min(1, ROW_CHARACTERS / characters);
    return (
        <View style={stacked ? [styles.stack, grid({ gap: 16 })] : styles.row}>
            {stats.map(({ label, value, unit }) => (
                <View key={label}>
                    <StoryText caps size={stacked ? 11 : 9} color="silver">
                        {label}
                    </StoryText>
                    <View style={[styles.figure, grid({ gap: size / 9 })]}>
                        <StoryText face="extraBold" size={size}>
                            {value}
                        </StoryText>
                        <StoryText face="semiBold" size={stacked ? 20 : 11} color="silver">
                            {unit}
                        </StoryText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", justifyContent: "space-between" },
    stack: { flex: 1, justifyContent: "center" },
    figure: { flexDirection: "row", alignItems: "baseline" },
});
