import { StyleSheet, View } from "react-native";
import { countdown } from "../../../shared/races/races.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import { space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import SportIcon from "../common/SportIcon.js";
import { describeRace } from "./raceWords.js";

/** A race's name, date and distance, and the countdown while it is ahead. */
export default function RaceHeadline({ race }) {
    const today = useToday();
    const { value, unit } = countdown(race.date, today);

    return (
        <View style={styles.headline}>
            <SportIcon sport={race.sport} disc size={44} />
            <View style={styles.words}>
                <AppText variant="heading" numberOfLines={3}>
                    {race.name}
                </AppText>
                <AppText variant="caption" color="secondary">
                    {describeRace(race, useUnits(), today)}
                </AppText>
            </View>
            {race.date >= today && (
                <View>
                    <AppText variant={unit ? "figureLarge" : "figure"} color="accent" align="right">
                        {value}
                    </AppText>
                    {Boolean(unit) && (
                        <AppText variant="tiny" color="secondary" align="right">
                            {unit} to go
                        </AppText>
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    headline: { flexDirection: "row", alignItems: "center", gap: space.md },
    words: { flex: 1, gap: space.xxs },
});
