import Svg, { G, Line, Text } from "react-native-svg";
import { colors, fontFaces } from "../../theme/index.js";

export const LABEL_GAP = 8;
export const LETTER_WIDTH = 7.2;

const LABEL = { fill: colors.muted, fontSize: 11, fontFamily: fontFaces.regular };

/** The dashed grid and the labels of both axes, around `plot` (`{ left, top, width, height }`). */
export default function ChartGrid({ width, height, plot, xAxis, yAxis }) {
    function centreOf({ share, text }) {
        const half = (text.length * LETTER_WIDTH) / 2;
        return Math.max(half, Math.min(plot.left + share * plot.width, width - half));
    }

    return (
        <Svg width={width} height={height}>
            {yAxis.ticks.map(({ share, text }) => {
                const y = plot.top + (1 - share) * plot.height;
                return (
                    <G key={share}>
                        <Line x1={plot.left} x2={width} y1={y} y2={y} stroke={colors.grid} strokeDasharray="6 6" />
                        <Text x={plot.left - LABEL_GAP} y={y + 4} textAnchor="end" {...LABEL}>
                            {text}
                        </Text>
                    </G>
                );
            })}
            {xAxis.ticks.map((tick) => (
                <Text key={tick.share} x={centreOf(tick)} y={height - 4} textAnchor="middle" {...LABEL}>
                    {tick.text}
                </Text>
            ))}
        </Svg>
    );
}
