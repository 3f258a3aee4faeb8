import { StyleSheet, View } from "react-native";
import { formatNumber, formatQuantity, formatSigned } from "../../../shared/units/format.js";
import useToday from "../../hooks/session/useToday.js";
import { space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Stat from "../common/Stat.js";
import balanceColor from "./balanceColor.js";

const EVEN_KCAL = 100;

function verdictOf({ day, balance }, today) {
    if (balance === null) return "No food logged. Add a meal to see the balance.";
    const amount = formatQuantity(Math.abs(balance), "kcal");
    if (Math.abs(balance) < EVEN_KCAL) return "Eaten and burned are about even.";
    if (balance > 0) return `${amount} more eaten than burned.`;
    return day === today ? `${amount} more would cover today's burn.` : `${amount} less eaten than burned.`;
}

const Operator = ({ sign }) => (
    <AppText variant="figureSmall" color="muted">
        {sign}
    </AppText>
);

const Part = (props) => <Stat size="small" align="center" {...props} />;

/** Eaten − basal − activity = balance. */
export default function BalanceSum({ energy, style }) {
    const today = useToday();
    return (
        <View style={[styles.sum, style]}>
            <View style={styles.parts}>
                <Part label="Eaten" term="eatenKcal" value={formatNumber(energy.eaten ?? 0)} />
                <Operator sign="−" />
                <Part label="Basal" term="basalKcal" value={formatNumber(energy.basal)} />
                <Operator sign="−" />
                <Part label="Activity" term="activityKcal" value={formatNumber(energy.activity)} />
                <Operator sign="=" />
                <Part
                    label="Balance"
                    term="energyBalance"
                    value={formatSigned(energy.balance)}
                    color={balanceColor(energy, today)}
                />
            </View>
            <AppText variant="caption" color="secondary" align="center">
                {verdictOf(energy, today)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    sum: { gap: space.sm },
    parts: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", justifyContent: "space-between" },
});
