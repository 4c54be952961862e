import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { palette, typeScale } from '../../../constants/theme';
import { describeQuantity, formatValue } from '../../../utils/readings';
import { valueMarks } from '../utils/axes';
import TimeAxis from './TimeAxis';

export const CHART_HEIGHT = 136;
const TIME_AXIS_HEIGHT = 14;
const DIGIT_WIDTH = 7.5;
// What the library leaves on each side of its plot, besides the value labels.
const PLOT_MARGIN = 18;

const THEME = {
    background: palette.card,
    plotBackground: palette.card,
    mutedText: palette.inkMuted,
    typography: { fontFamily: typeScale.caption.fontFamily, axisLabelSize: typeScale.caption.fontSize },
};
const SERIES = [{ yKey: 'value', color: palette.live, strokeWidth: 2 }];

function describe(values, quantity, unit) {
    const say = (value) => `${formatValue(quantity, value)} ${unit}`;
    return [
        `${describeQuantity(quantity).label} in the last 24 h`,
        `lowest ${say(Math.min(...values))}`,
        `highest ${say(Math.max(...values))}`,
        `latest ${say(values.at(-1))}`,
    ].join(', ');
}

// `history` comes from `loadHistory`, and has at least one value.
function HistoryChart({ history, quantity, unit, width }) {
    const { points } = history;
    const readings = points.filter((point) => point.value !== null);
    const values = readings.map((reading) => reading.value);
    const marks = valueMarks(values, quantity);
    const labelWidth = DIGIT_WIDTH * Math.max(...marks.map((mark) => formatValue(quantity, mark).length));

    // A reading with a gap on both sides has no line to show it.
    function renderDot({ dataIndex, x, y }) {
        const isAlone = points[dataIndex - 1].value === null && points[dataIndex + 1].value === null;
        const isLatest = points[dataIndex] === readings.at(-1);
        return (isAlone || isLatest) && <Circle cx={x} cy={y} r={isLatest ? 3.5 : 2} fill={palette.live} />;
    }

    return (
        <View style={[styles.chart, { width }]}>
            <LineChart
                accessibilityLabel={describe(values, quantity, unit)}
                data={points}
                xKey="readAt"
                series={SERIES}
                width={width}
                height={CHART_HEIGHT - TIME_AXIS_HEIGHT}
                theme={THEME}
                decimation={false}
                labelStrategy="hide"
                formatXLabel={() => ''}
                yDomain={[marks[0], marks.at(-1)]}
                yAxisLabelWidth={labelWidth}
                formatYLabel={(value) => (marks.includes(value) ? formatValue(quantity, value) : '')}
                referenceLines={marks.map((y) => ({ y, color: palette.track, strokeWidth: 1 }))}
                renderDot={renderDot}
            />
            <TimeAxis history={history} style={[styles.timeAxis, { marginLeft: PLOT_MARGIN + labelWidth }]} />
        </View>
    );
}

export default memo(HistoryChart);

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT },
    timeAxis: { height: TIME_AXIS_HEIGHT, marginRight: PLOT_MARGIN },
});
