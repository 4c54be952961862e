// Readings and log entries from before a test began.
import { appendLogEntries } from '../../services/database/logEntries';
import { insertReadings } from '../../services/database/readings';

const READINGS_PER_INSERT = 5000;

// Stores `values` for `sensor`, one every `everyMs` from the time `from`.
export function storeReadings({ database }, sensor, values, { from, everyMs = 10_000 }) {
    const readings = values.map((value, position) => ({
        sensorKey: sensor.key,
        readAt: from + position * everyMs,
        value,
    }));
    return database.write(async (sql) => {
        while (readings.length > 0) await insertReadings(sql, readings.splice(0, READINGS_PER_INSERT));
    });
}

// Each of `entries` needs only the fields that matter to the test.
export function storeLogEntries({ database, id }, entries) {
    const usual = {
        at: Date.now(),
        direction: 'out',
        address: 1,
        hwId: null,
        command: 'sensor.read',
        status: 'ok',
        length: 2,
        payloadHex: '7b7d',
        json: '{}',
    };
    const whole = entries.map((entry) => ({ ...usual, ...entry }));
    return database.write((sql) => appendLogEntries(sql, id, whole));
}

// Entries whose commands are "entry 1", "entry 2" and so on.
export const numberedEntries = (count, word = 'entry') =>
    Array.from({ length: count }, (_, position) => ({ command: `${word} ${position + 1}` }));
