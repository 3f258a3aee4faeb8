import { StyleSheet, View } from "react-native";
import { formatQuantity } from "../../../shared/units/format.js";
import { space } from "../../theme/index.js";
import MeasureCard from "./MeasureCard.js";

const RECOVERY_ROWS = [["sleepMin"], ["hrvMs", "restingHr"], ["bodyEnergy", "stress"]];
const BODY_ROW = ["weightKg", "bodyFatPct"];

export default function DailyCards({ report: { cards, hrvWeek }, day }) {
    const wasWeighed = BODY_ROW.some((measure) => cards[measure].value !== null);
    const notes = {
        hrvMs: hrvWeek && `Week ${formatQuantity(hrvWeek.weekMs, "ms")}, ${hrvWeek.status}`,
        bodyEnergy: cards.bodyEnergy.value === null && "Add sleep for an estimate",
    };
    return (
        <View style={styles.grid}>
            {(wasWeighed ? [...RECOVERY_ROWS, BODY_ROW] : RECOVERY_ROWS).map((row) => (
                <View key={row[0]} style={styles.row}>
                    {row.map((measure) => (
                        <MeasureCard key={measure} card={cards[measure]} day={day} note={notes[measure]} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: space.xxs, marginBottom: space.betweenBands },
    row: { flexDirection: "row", gap: space.xxs },
});
