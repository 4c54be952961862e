import { memo, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PillButton from '../../../components/PillButton';
import ThemedText from '../../../components/ThemedText';
import { sizes, spacing } from '../../../constants/theme';
import { useNetworkState } from '../../../hooks/useNetwork';
import useNow from '../../../hooks/useNow';
import useStored from '../../../hooks/useStored';
import { loadHistory } from '../services/history';
import HistoryChart, { CHART_HEIGHT } from './HistoryChart';

const MOVE_ON_EVERY_MS = 60_000;

// The chart has margins of its own, so it reaches into the card's padding.
function useChartWidth() {
    const cardWidth = Math.min(useWindowDimensions().width - 2 * spacing.gutter, sizes.formWidth);
    return cardWidth - 2 * spacing.sm;
}

// It takes plain values rather than the sensor, so that reading one sensor redraws one chart.
function SensorHistory({ sensorKey, quantity, unit, lastReadAt }) {
    const width = useChartWidth();
    const intervalSec = useNetworkState((state) => state.record.intervalSec);
    const minute = useNow(MOVE_ON_EVERY_MS);
    const query = useCallback(
        (sql) => loadHistory(sql, sensorKey, { now: Date.now(), intervalSec }),
        [sensorKey, intervalSec],
    );
    const { data: history, error, tryAgain } = useStored(query, `${lastReadAt} ${minute}`);
    const hasValues = history?.points.some((point) => point.value !== null);

    return (
        <View style={styles.room}>
            {hasValues && <HistoryChart history={history} quantity={quantity} unit={unit} width={width} />}
            {history && !hasValues && (
                <ThemedText type="note" color="inkMuted" centered>
                    No readings in the last 24 h
                </ThemedText>
            )}
            {error && (
                <>
                    <ThemedText type="note" color="danger" centered>
                        The chart could not be loaded
                    </ThemedText>
                    <PillButton kind="text" compact label="Try again" onPress={tryAgain} />
                </>
            )}
        </View>
    );
}

export default memo(SensorHistory);

const styles = StyleSheet.create({
    // As tall before the chart has loaded as after, so that no button moves under the thumb.
    room: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
