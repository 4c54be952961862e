// Deletes what is no longer wanted. Each step is a short transaction, so other queries get in between.
import { millisecondsInDay } from 'date-fns/constants';
import { READING_RETENTION_DAYS } from '../constants/limits';
import { steadyNow } from '../utils/steadyNow';
import { deleteLogEntries, listExpiredLogIds } from './database/logEntries';
import {
    deleteSomeReadings,
    forgetEmptiedSensors,
    listDeletedSensorKeys,
    listSensorKeysReadBefore,
} from './database/readings';

// The first sweep waits this long too, which leaves the database to the first screen.
const SWEEP_EVERY_MS = 5000;
const END_OF_TIME = Number.MAX_SAFE_INTEGER;

async function deleteReadings(database, sensorKeys, before, signal) {
    let keysLeft = sensorKeys;
    while (keysLeft.length > 0 && !signal?.aborted) {
        keysLeft = await database.write((sql) => deleteSomeReadings(sql, keysLeft, before));
    }
}

export async function pruneReadings(database, now, signal) {
    const before = now - READING_RETENTION_DAYS * millisecondsInDay;
    const sensorKeys = await database.read((sql) => listSensorKeysReadBefore(sql, before));
    await deleteReadings(database, sensorKeys, before, signal);
}

async function pruneDeletedSensors(database, signal) {
    const sensorKeys = await database.read(listDeletedSensorKeys);
    if (sensorKeys.length === 0) return;

    await deleteReadings(database, sensorKeys, END_OF_TIME, signal);
    if (!signal.aborted) await database.write(forgetEmptiedSensors);
}

async function pruneLog(database, now, signal) {
    while (!signal.aborted) {
        const ids = await database.read((sql) => listExpiredLogIds(sql, now));
        if (ids.length === 0) return;
        await database.write((sql) => deleteLogEntries(sql, ids));
    }
}

// Readings of deleted sensors go on the next sweep. Old readings and log entries go at launch, then daily.
export function startHousekeeping({ database, reportError }) {
    const stopping = new AbortController();
    const { signal } = stopping;
    let prunedAt = 0;
    let timer = null;
    let sweeping = null;

    async function sweep() {
        await pruneDeletedSensors(database, signal);
        if (steadyNow() - prunedAt < millisecondsInDay) return;
        await pruneLog(database, Date.now(), signal);
        await pruneReadings(database, Date.now(), signal);
        prunedAt = steadyNow();
    }

    function scheduleSweep() {
        if (signal.aborted) return;
        timer = setTimeout(() => {
            sweeping = sweep().catch(reportError).then(scheduleSweep);
        }, SWEEP_EVERY_MS);
    }

    scheduleSweep();

    return {
        // Resolves once the step under way has ended.
        async stop() {
            stopping.abort();
            clearTimeout(timer);
            await sweeping;
        },
    };
}
