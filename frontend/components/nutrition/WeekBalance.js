import { memo } from "react";
import { mean } from "../../../shared/arithmetic.js";
import { countOf } from "../../../shared/text/plurals.js";
import { formatNumber, formatQuantity, formatSigned } from "../../../shared/units/format.js";
import { colors } from "../../theme/index.js";
import { formatWeekday } from "../../utils/formatDates.js";
import BarChart from "../charts/BarChart.js";
import ChartCard from "../charts/ChartCard.js";
import AppText from "../common/AppText.js";
import DataTable from "../common/DataTable.js";
import balanceColor from "./balanceColor.js";

const SERIES = [
    { key: "eaten", label: "Eaten", color: colors.primary },
    { key: "burned", label: "Burned", color: colors.amber },
];
const COLUMNS = ["Day", "Eaten", "Basal", "Activity", "Balance"].map((label) => ({ key: label.toLowerCase(), label }));

function WeekBalance({ week, today }) {
    const balances = week.filter(({ day, balance }) => day < today && balance !== null).map(({ balance }) => balance);
    const average = balances.length > 0 && {
        figure: formatSigned(mean(balances)),
        unit: "kcal a day",
        caption: `Average of ${countOf(balances.length, "finished day")} with food logged`,
    };
    const rows = week.map((energy) => ({
        id: energy.day,
        day: energy.day === today ? "Today" : `${formatWeekday(energy.day)} ${Number(energy.day.slice(8))}`,
        eaten: formatNumber(energy.eaten),
        basal: formatNumber(energy.basal),
        activity: formatNumber(energy.activity),
        balance: (
            <AppText variant="cell" color={balanceColor(energy, today)}>
                {formatSigned(energy.balance)}
            </AppText>
        ),
    }));

    return (
        <ChartCard
            title="7-day balance"
            term="energyBalance"
            caption="Log a whole day's food to see your average."
            {...average}
        >
            <BarChart
                grouped
                label="Calories eaten and burned on each day"
                height={180}
                data={week.map(({ day, eaten, burned }) => ({ x: day, eaten, burned }))}
                series={SERIES}
                formatX={formatWeekday}
                formatY={(kcal) => formatNumber(kcal)}
                formatValue={(kcal) => formatQuantity(kcal, "kcal")}
            />
            <DataTable label="Balance of each day" columns={COLUMNS} rows={rows.reverse()} />
        </ChartCard>
    );
}

export default memo(WeekBalance);
