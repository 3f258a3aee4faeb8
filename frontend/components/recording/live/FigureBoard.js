import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../../shared/sports.js";
import { DASH, formatDuration, tempoParts } from "../../../../shared/units/format.js";
import useSensorReadings from "../../../hooks/recording/useSensorReadings.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { colors, sizes, space, text } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import TermLabel from "../../common/TermLabel.js";
import { CHANNEL_LOOKS } from "../sensors/sensorLooks.js";
import leadFigures from "./leadFigures.js";

// Of the hero size, for a row of one, two and three figures.
const SCALES = [1.25, 0.82, 0.52];

function averageTempo({ sport, stage, whole }, units) {
    const { distanceM, movingSec } = stage ?? whole;
    const parts = tempoParts(sport, distanceM / movingSec, units);
    return { ...parts, label: "Average" };
}

const inRows = (list) => (list.length > 3 ? [list.slice(0, 2), list.slice(2)] : [list]);

/** The figures of a running recording, large enough to read at arm's length. */
export default function FigureBoard({ recording, figures }) {
    const units = useUnits();
    const sensors = Object.values(useSensorReadings()).filter(({ device }) => device);
    const readings = sensors.flatMap(({ values }) =>
        Object.entries(values).map(([channel, value]) => ({ ...CHANNEL_LOOKS[channel], value })),
    );
    const hasAverage = !recording.setup.indoor && SPORTS[figures.sport].tempo !== null;
    const timer = {
        label: "Time",
        term: "movingTime",
        value: formatDuration(figures.whole.movingSec),
        color: figures.status === "recording" ? "text" : "warning",
    };
    const rows = [
        { scale: SCALES[0], cells: [timer] },
        { scale: SCALES[1], cells: leadFigures(recording, figures, units) },
        ...inRows([...(hasAverage ? [averageTempo(figures, units)] : []), ...readings]).map((cells) => ({
            scale: SCALES[recording.setup.indoor && cells.length < 3 ? 1 : 2],
            cells,
        })),
    ];

    return rows
        .filter(({ cells }) => cells.length > 0)
        .map(({ scale, cells }, index) => (
            <View key={index} style={[styles.row, index > 0 && styles.ruled]}>
                {cells.map((cell) => (
                    <Figure key={cell.label} scale={scale} {...cell} />
                ))}
            </View>
        ));
}

function Figure({ label, term, value, unit, color, scale }) {
    const size = { fontSize: text.hero.fontSize * scale, lineHeight: text.hero.lineHeight * scale };
    return (
        <View role="group" aria-label={label} style={styles.figure}>
            <TermLabel label={unit ? `${label} · ${unit}` : label} term={term} numberOfLines={1} />
            <AppText variant="hero" color={color} numberOfLines={1} adjustsFontSizeToFit style={size}>
                {value ?? DASH}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        marginHorizontal: space.sm,
        paddingVertical: space.sm,
    },
    ruled: { borderTopWidth: sizes.hairline, borderColor: colors.grid },
    figure: { flex: 1, alignItems: "center" },
});
