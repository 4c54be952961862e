import { randomUUID } from 'node:crypto';
import { createAppState } from './appState.js';
import { createFiles } from './files.js';
import { createNfc } from './nfc.js';
import { openNodeSocket } from './socket.js';
import { openNodeSqlite } from './sqlite.js';
import { createWifi } from './wifi.js';

const HAPTICS = ['selection', 'light', 'medium', 'success', 'warning', 'error'];

function createHaptics() {
    const played = [];
    return { played, ...Object.fromEntries(HAPTICS.map((kind) => [kind, () => played.push(kind)])) };
}

function createSettings() {
    const items = new Map();
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => items.set(key, value),
    };
}

// A phone for the tests and benchmarks. Its data outlives an app that is started on it.
export function createNodeAdapters(databasePath) {
    return {
        appState: createAppState(),
        files: createFiles(),
        haptics: createHaptics(),
        newId: randomUUID,
        nfc: createNfc(),
        openSocket: openNodeSocket,
        openSqlite: () => openNodeSqlite(databasePath),
        settings: createSettings(),
        wifi: createWifi(),
    };
}
