import { loadHistory } from '../../../features/device/services/history';
import { storeReadings } from '../../support/history';
import { newPhone, startAppOn } from '../../support/world';

const SENSOR = { key: 1 };
const HOUR_MS = 3_600_000;
const NOW = 24 * HOUR_MS;

async function pointsOf(values, { everyMs, intervalSec }) {
    const app = await startAppOn(newPhone());
    await storeReadings(app, SENSOR, values, { from: HOUR_MS, everyMs });
    const history = await app.database.read((sql) => loadHistory(sql, SENSOR.key, { now: NOW, intervalSec }));
    return history.points;
}

const lineOf = (points) => points.slice(1, -1).map((point) => point.value);

test('a single reading sits at its own time in a whole day', async () => {
    const points = await pointsOf([20], { intervalSec: 60 });

    expect(points.map((point) => point.readAt)).toEqual([0, HOUR_MS, NOW]);
});

test('an hour in which nothing was read is a gap', async () => {
    expect(lineOf(await pointsOf([20, 21], { everyMs: HOUR_MS, intervalSec: 60 }))).toEqual([20, null, 21]);
});

test('hourly readings are joined when the interval is an hour', async () => {
    expect(lineOf(await pointsOf([20, 21], { everyMs: HOUR_MS, intervalSec: 3600 }))).toEqual([20, 21]);
});

test.each([80, 143, 590, 239 * 5])(
    'a 10 s interval that is stretched to %i s opens no gap',
    async (roundSec) => {
        const points = await pointsOf(Array(60).fill(20), { everyMs: roundSec * 1000, intervalSec: 10 });

        expect(lineOf(points)).not.toContain(null);
    },
);

test('one hourly reading that was missed is a gap', async () => {
    const points = await pointsOf([20, 21], { everyMs: 2 * HOUR_MS, intervalSec: 3600 });

    expect(lineOf(points)).toEqual([20, null, 21]);
});

test('thinning steady readings opens no gap', async () => {
    const values = Array.from({ length: 8000 }, (_, position) => Math.round(Math.sin(position / 40)));

    expect(lineOf(await pointsOf(values, { everyMs: 10_000, intervalSec: 10 }))).not.toContain(null);
});
