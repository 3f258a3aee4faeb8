import Flag from "lucide-react-native/icons/flag";
import Navigation from "lucide-react-native/icons/navigation";
import RouteOff from "lucide-react-native/icons/route-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import { StyleSheet, View } from "react-native";

import { turnWords } from "../../../shared/routes/cueWords.js";
import { formatShortDistance } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { colors, space, tint } from "../../theme/index.js";
import { mapColors } from "../../theme/mapLook.js";
import AppText from "../common/AppText.js";
import IconDisc from "../common/IconDisc.js";
import turnIcon from "./turnIcon.js";

function nextStep({ status, turn, turnInM, leftM, awayM }, distance) {
    const away = awayM === null ? "Waiting for your position" : `${distance(awayM)} away`;
    const ahead = turn
        ? { icon: turnIcon(turn), title: turnWords(turn), detail: `in ${distance(turnInM)}` }
        : { icon: Flag, title: "Keep going", detail: `The end is in ${distance(leftM)}` };
    return {
        approaching: { icon: Navigation, title: "Go to the route", detail: away },
        following: ahead,
        offRoute: { icon: RouteOff, title: "Off route", detail: away, ink: colors.warning },
        wrongWay: { icon: Undo2, title: "Wrong way", detail: "Turn around", ink: colors.warning },
        finished: { icon: Flag, title: "End of the route", detail: "Still recording", ink: colors.success },
    }[status];
}

/** The next thing to do on a route, from the follower's `guidanceOf`. */
export default function RouteGuidance({ guidance }) {
    const units = useUnits();
    const distance = (metres) => formatShortDistance(metres, units);
    const { icon, title, detail, ink = mapColors.route } = nextStep(guidance, distance);
    const isFinished = guidance.status === "finished";
    const doneShare = isFinished ? 1 : 1 - guidance.leftM / guidance.lengthM;

    return (
        <View role="region" aria-label="Route guidance" style={{ backgroundColor: tint(ink, 0.14) }}>
            <View style={styles.row}>
                <IconDisc icon={icon} color={ink} size={54} />
                <View style={styles.words}>
                    <AppText variant="figure">{title}</AppText>
                    <AppText variant="figureSmall" color={ink}>
                        {detail}
                    </AppText>
                </View>
                {!isFinished && (
                    <View>
                        <AppText variant="figureSmall" align="right">
                            {distance(guidance.leftM)}
                        </AppText>
                        <AppText variant="caption" color="secondary" align="right">
                            to the end
                        </AppText>
                    </View>
                )}
            </View>
            <View style={[styles.done, { width: `${100 * doneShare}%`, backgroundColor: ink }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingVertical: space.md,
    },
    words: { flex: 1 },
    done: { height: 3 },
});
