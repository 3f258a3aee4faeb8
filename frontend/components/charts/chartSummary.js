function seriesSummary({ key, label, format }, data, { formatTitle, formatValue }) {
    const rows = data.filter((row) => Number.isFinite(row[key]));
    if (rows.length === 0) return `${label}: no data.`;
    const say = (row) => `${(format ?? formatValue)(row[key])} at ${formatTitle(row.x)}`;
    const lowest = rows.reduce((low, row) => (row[key] < low[key] ? row : low));
    const highest = rows.reduce((high, row) => (row[key] > high[key] ? row : high));
    return `${label}: lowest ${say(lowest)}, highest ${say(highest)}, last ${say(rows.at(-1))}.`;
}

/** What a screen reader says in place of the picture. */
export default function chartSummary({ label, data, series, ...formats }) {
    return [`${label} chart.`, ...series.map((one) => seriesSummary(one, data, formats))].join(" ");
}
