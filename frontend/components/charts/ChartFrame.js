import { StyleSheet, View } from "react-native";
import useSize from "../../hooks/useSize.js";
import { space } from "../../theme/index.js";
import ChartGrid, { LABEL_GAP, LETTER_WIDTH } from "./ChartGrid.js";
import ChartLegend from "./ChartLegend.js";
import ChartScrubber from "./ChartScrubber.js";
import chartSummary from "./chartSummary.js";

const INSET = { top: 8, right: 6, bottom: 24 };

// Chart-kit draws only the marks: its axes have no clock steps, log ticks or dashed grid.
const noLabel = () => "";
const MARKS_ONLY = {
    xKey: "x",
    theme: { background: "transparent", plotBackground: "transparent" },
    legend: false,
    labelStrategy: "hide",
    showHorizontalGridLines: false,
    formatXLabel: noLabel,
    formatYLabel: noLabel,
    accessibilityLabel: "",
};

/**
 * What line and bar charts share: size, axes, legend, summary and scrubbing. `children(props)` renders the chart-kit
 * chart, which is placed so that its plot, inside its fixed `kitPadding`, falls on the grid.
 */
export default function ChartFrame({ height = 200, legend, kitPadding, children, ...chart }) {
    const { series, xAxis, yAxis } = chart;
    const [size, onLayout] = useSize();
    const width = size?.width ?? 0;
    const left = LABEL_GAP + LETTER_WIDTH * Math.max(...yAxis.ticks.map(({ text }) => text.length), 3);
    const plot = { left, top: INSET.top, width: width - left - INSET.right, height: height - INSET.top - INSET.bottom };

    return (
        <View style={styles.chart}>
            <View accessible role="img" aria-label={chartSummary(chart)} style={{ height }} onLayout={onLayout}>
                {plot.width > 0 && (
                    <View aria-hidden>
                        <ChartGrid width={width} height={height} plot={plot} xAxis={xAxis} yAxis={yAxis} />
                        <View style={[styles.marks, { left: left - kitPadding.left, top: plot.top - kitPadding.top }]}>
                            {children({
                                ...MARKS_ONLY,
                                width: plot.width + kitPadding.left + kitPadding.right,
                                height: plot.height + kitPadding.top + kitPadding.bottom,
                            })}
                        </View>
                        <ChartScrubber plot={plot} {...chart} />
                    </View>
                )}
            </View>
            {(legend ?? series.length > 1) && <ChartLegend items={series} />}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { gap: space.sm },
    marks: { position: "absolute", pointerEvents: "none" },
});
