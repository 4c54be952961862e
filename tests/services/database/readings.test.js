import { deleteSomeReadings, listChartReadings } from '../../../services/database/readings';
import { storeReadings } from '../../support/history';
import { newPhone, readingsOf, startAppOn } from '../../support/world';

const SENSOR = { key: 1 };
const DAY = { since: 0, until: 86_400_000, bucketMs: 600_000 };

async function chartValuesOf(values, timing = { from: 0 }) {
    const app = await startAppOn(newPhone());
    await storeReadings(app, SENSOR, values, timing);
    const readings = await app.database.read((sql) => listChartReadings(sql, SENSOR.key, DAY));
    return readings.map((reading) => reading.value);
}

test('a sensor that was never read has nothing to chart', async () => {
    expect(await chartValuesOf([])).toEqual([]);
});

test('a day of 8,640 readings is thinned to two a bucket', async () => {
    const rising = Array.from({ length: 8640 }, (_, position) => position);

    expect(await chartValuesOf(rising)).toHaveLength(288);
});

test('readings are thinned on iOS too, which binds every number as REAL', async () => {
    const app = await startAppOn(newPhone());
    await storeReadings(app, SENSOR, [1, 2, 3], { from: 0 });
    const asOnIos = (sql) => ({
        all: (statement, values) => sql.all(statement.replaceAll('?', 'CAST(? AS REAL)'), values),
    });

    const readings = await app.database.read((sql) => listChartReadings(asOnIos(sql), SENSOR.key, DAY));

    expect(readings).toMatchObject([{ value: 1 }, { value: 3 }]);
});

test.each([90, -40])('a spike to %d that lasts one reading survives the thinning', async (spike) => {
    expect(await chartValuesOf(Array(8640).fill(20).with(4321, spike))).toContain(spike);
});

test('a failed measurement keeps its place among the values', async () => {
    expect(await chartValuesOf([21.6, null, -30, 0])).toEqual([21.6, null, -30, 0]);
});

test('the chart ends on the newest reading, though it is no extreme', async () => {
    expect(await chartValuesOf([10, 30, 25, 20])).toEqual([10, 30, 20]);
});

test('readings from before the day are left out', async () => {
    expect(await chartValuesOf([1, 2], { from: -10_000 })).toEqual([2]);
});

test('one step deletes only part of a long history, and leaves the sensor to do', async () => {
    const app = await startAppOn(newPhone());
    await storeReadings(app, SENSOR, Array(20_005).fill(20), { from: 0, everyMs: 1 });

    const keysLeft = await app.database.write((sql) => deleteSomeReadings(sql, [SENSOR.key], DAY.until));

    expect(keysLeft).toEqual([SENSOR.key]);
    expect(await readingsOf(app, SENSOR)).toHaveLength(5);
});
