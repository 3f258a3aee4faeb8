import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../../shared/sports.js";
import { DASH, formatDuration } from "../../../../shared/units/format.js";
import useSensorReadings from "../../../hooks/recording/useSensorReadings.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { colors, sizes, space, text } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import TermLabel from "../../common/TermLabel.js";
import { CHANNEL_LOOKS } from "../sensors/sensorLooks.js";
import { averageFigures, leadFigures } from "./boardFigures.js";

// Shares of the hero size.
const SCALES = { huge: 1.2, large: 0.78, medium: 0.48 };

const inRows = (list) => (list.length > 3 ? [list.slice(0, 2), list.slice(2)] : [list]);

/** The figures of a running recording, large enough to read at arm's length. `compact` leaves room for a list or a route. */
export default function FigureBoard({ recording, figures, compact }) {
    const units = useUnits();
    const { heartRate, power } = useSensorReadings();
    // Off the bike, a paired meter has usually stayed at home.
    const showsPower = figures.sport === "cycling" || (SPORTS[figures.sport].hasPower && power.live);
    const readings = (showsPower ? [heartRate, power] : [heartRate])
        .filter(({ device }) => device)
        .flatMap(({ values }) =>
            Object.entries(values).map(([channel, value]) => ({ ...CHANNEL_LOOKS[channel], value })),
        );
    const timer = {
        label: "Time",
        term: "movingTime",
        value: formatDuration(figures.whole.movingSec),
        color: figures.status === "recording" ? "text" : "warning",
    };
    const lead = leadFigures(recording, figures, units);
    const averages = averageFigures(recording, figures, units).slice(0, readings.length > 1 ? 1 : 2);
    const rows = compact
        ? [
              ["medium", [timer, ...lead]],
              ["medium", readings],
          ]
        : [
              ["huge", [timer]],
              ["large", lead],
              ...inRows([...averages, ...readings]).map((cells) => [lead.length > 0 ? "medium" : "large", cells]),
          ];

    return rows
        .filter(([, cells]) => cells.length > 0)
        .map(([size, cells], index) => (
            <View key={index} style={[styles.row, index > 0 && styles.ruled]}>
                {cells.map((cell) => (
                    <Figure key={cell.label} scale={SCALES[size]} {...cell} />
                ))}
            </View>
        ));
}

function Figure({ label, term, value, unit, color, scale }) {
    const size = {
        fontSize: text.hero.fontSize * scale,
        lineHeight: text.hero.lineHeight * scale,
        letterSpacing: 2 * scale,
    };
    const unitWords = unit?.startsWith("/") ? unit : `(${unit})`;
    return (
        <View role="group" aria-label={label} style={styles.figure}>
            <TermLabel label={unit ? `${label} ${unitWords}` : label} term={term} variant="caption" numberOfLines={1} />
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
