import { millisecondsInDay } from 'date-fns/constants';
import { listChartReadings } from '../../../services/database/readings';

// A phone's chart is too narrow to show anything finer.
const BUCKET_MS = 10 * 60_000;
// A device that has just been read by hand sits out a round.
const MOST_INTERVALS_BETWEEN_READS = 1.5;

const gapAt = (readAt) => ({ readAt, value: null });

// A sensor's 24 h up to `now`, as { since, until, points }. A point whose value is null breaks the line,
// and one at each end pins the time axis.
export async function loadHistory(sql, sensorKey, { now, intervalSec }) {
    const day = { since: now - millisecondsInDay, until: now };
    const readings = await listChartReadings(sql, sensorKey, { ...day, bucketMs: BUCKET_MS });

    // Thinning can drop a bucket's worth of readings on each side of a step. That much also covers the
    // slowest round of a full network, so an interval that is stretched needs no allowance of its own.
    const longestStepMs = 2 * BUCKET_MS + MOST_INTERVALS_BETWEEN_READS * intervalSec * 1000;
    const line = readings.flatMap((reading, position) => {
        const isAfterGap = position > 0 && reading.readAt - readings[position - 1].readAt > longestStepMs;
        return isAfterGap ? [gapAt(reading.readAt - 1), reading] : [reading];
    });
    return { ...day, points: [gapAt(day.since), ...line, gapAt(day.until)] };
}
