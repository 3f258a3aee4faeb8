import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "../../../shared/units/format.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import IconDisc from "../common/IconDisc.js";
import LinkRow from "../common/LinkRow.js";
import Loaded from "../common/Loaded.js";
import SportIcon from "../common/SportIcon.js";
import Stat from "../common/Stat.js";
import { LEVEL_LOOKS } from "./insightLooks.js";

function Advice({ advice: { level, range, reason, doneLoad, workouts, isRaceDay } }) {
    const navigation = useNavigation();
    const { id: uid } = useAthlete();
    const { label, icon, color } = LEVEL_LOOKS[isRaceDay ? "race" : level];
    return (
        <>
            <View style={styles.verdict}>
                <IconDisc icon={icon} color={color} size={48} />
                <AppText variant="display" color={color} style={styles.level}>
                    {label}
                </AppText>
                <Stat
                    label="Load to aim for"
                    term="loadRange"
                    align="right"
                    value={range.map((load) => formatNumber(load)).join("–")}
                    note={doneLoad > 0 && `${formatNumber(doneLoad)} so far`}
                />
            </View>
            <AppText>
                {reason}
                {level !== "rest" &&
                    doneLoad >= range[1] &&
                    workouts.length === 0 &&
                    " You have already done enough for today."}
            </AppText>
            {workouts.map(({ id, name, sport, summary }) => (
                <View key={id} style={styles.workout}>
                    <LinkRow
                        leading={<SportIcon disc sport={sport} />}
                        title={name}
                        subtitle={["From your coach", summary].filter(Boolean).join(" · ")}
                        onPress={() => navigation.navigate("Workout", { uid, planId: id })}
                    />
                </View>
            ))}
        </>
    );
}

export default function AdviceBand({ result }) {
    return (
        <Band title="Today's advice" term="todaysAdvice">
            <Loaded compact result={result}>
                {(advice) => <Advice advice={advice} />}
            </Loaded>
        </Band>
    );
}

const styles = StyleSheet.create({
    verdict: { flexDirection: "row", alignItems: "center", gap: space.md },
    level: { flex: 1 },
    workout: { marginHorizontal: -space.gutter, marginVertical: -space.xs },
});
