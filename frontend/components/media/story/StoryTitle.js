import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../../shared/sports.js";
import { sportColors } from "../../../theme/index.js";
import { formatDay } from "../../../utils/formatDates.js";
import SportIcon from "../../common/SportIcon.js";
import { useGrid } from "./storyScale.js";
import StoryText from "./StoryText.js";

const LONG_TITLE = 36;

export default function StoryTitle({ activity: { sport, day, title }, color = sportColors[sport] }) {
    const grid = useGrid();
    const fit = title.length > LONG_TITLE ? { size: 20, lines: 3 } : { size: 30, lines: 2 };
    return (
        <View style={grid({ gap: 6 })}>
            <View style={[styles.row, grid({ gap: 7 })]}>
                <SportIcon sport={sport} color={color} {...grid({ size: 16 })} />
                <StoryText caps size={11} color={color}>{`${SPORTS[sport].noun} · ${formatDay(day)}`}</StoryText>
            </View>
            <StoryText face="extraBold" {...fit}>
                {title}
            </StoryText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
});
