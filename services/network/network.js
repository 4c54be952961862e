import { listDevices } from '../database/devices';
import { findNetwork } from '../database/networks';
import { createLink } from '../gateway/link';
import { createAttempts } from './attempts';
import { createBackgroundReads } from './backgroundReads';
import { createChanges } from './changes';
import { createEnumerations } from './enumerations';
import { createLogWriter } from './logWriter';
import { createPresence } from './presence';
import { createReader } from './reader';
import { reconcile } from './reconcile';
import { createRecords } from './records';
import { createRounds } from './rounds';
import {
    bondedDevices,
    createNetworkStore,
    deviceAt,
    deviceToAddress,
    findDevice,
    selectIsConnected,
} from './store';

const TICK_MS = 500;

// Opens a saved network on its stored data and starts its link. Resolves with null if there is no such network.
export async function openNetwork(networkId, { database, adapters, reportError }) {
    const record = await database.read((sql) => findNetwork(sql, networkId));
    if (!record) return null;

    const devices = await database.read((sql) => listDevices(sql, networkId));
    return runNetwork(createNetworkStore(record, devices), { database, adapters, reportError });
}

// Wires the parts of an open network together.
function runNetwork(store, { database, adapters, reportError }) {
    const { id: networkId, gatewayId } = store.getState().record;
    let isHomeInFront = false;

    const records = createRecords({ database, store, networkId });
    const attempts = createAttempts(store.getState().devices);
    const logWriter = createLogWriter({ database, store });
    const enumerations = createEnumerations({ store, attempts });
    const rounds = createRounds({
        store,
        attempts,
        isAutoReadAllowed: () => isHomeInFront && adapters.appState.isInFront(),
    });
    const presence = createPresence({ store, records, attempts, rounds });
    const link = createLink({
        openSocket: adapters.openSocket,
        gatewayId,
        getEndpoint: () => store.getState().record,
        listeners: {
            onState: showLink,
            expectStatus,
            onNodeSeen: presence.noteSighting,
            onTraffic: logWriter.note,
        },
    });
    const changes = createChanges(link);
    const { readDevice, tryToRead } = createReader({ link, store, records, attempts, reportError });
    const readInBackground = createBackgroundReads({ link, tryToRead, enumerations, rounds });

    function showLink(linkState) {
        const wasConnected = selectIsConnected(store.getState());
        store.setState({ link: linkState });

        if (wasConnected !== link.isConnected()) {
            records.saveRecord({ lastConnectedAt: Date.now() }).catch(reportError);
        }
        if (link.isConnected()) readInBackground();
        else rounds.abandon();
    }

    function expectStatus() {
        const hasBeenQuiet = changes.watchForCommands();
        return async ({ nodes, changing, rfChannel, txPower }) => {
            await records.saveDevices((sql) => {
                const settled = !changing && hasBeenQuiet();
                return reconcile(sql, { networkId, devices: store.getState().devices, nodes, settled });
            });
            const { record } = store.getState();
            if (record.rfChannel !== rfChannel || record.txPower !== txPower) {
                await records.saveRecord({ rfChannel, txPower });
            }
        };
    }

    // All timed work goes by timestamps from this one tick, so timers that a phone held back do no harm.
    function tick() {
        logWriter.save().catch(reportError);
        if (!link.isConnected()) return;
        presence.save().catch(reportError);
        readInBackground();
    }

    const ticker = setInterval(tick, TICK_MS);
    const stopListening = [adapters.appState.onActive(link.wake), adapters.wifi.onChange(link.wake)];
    link.reconnect();

    return {
        id: networkId,
        store,
        database,
        newId: adapters.newId,
        reportError,
        findDevice: (id) => findDevice(store, id),
        deviceAt: (address) => deviceAt(store, address),
        deviceToAddress: (id) => deviceToAddress(store, id),
        bondedDevices: () => bondedDevices(store),

        isConnected: link.isConnected,
        isClosed: link.isClosed,
        refresh: link.refresh,
        reconnect: link.reconnect,
        onRadio: link.onRadio,
        withoutBackgroundReads: link.withoutBackground,
        change: changes.change,
        readDevice,
        tryToRead,
        saveDevices: records.saveDevices,
        saveRecord: records.saveRecord,
        saveLog: logWriter.save,

        async readAll() {
            if (!link.isConnected()) return;
            const finished = rounds.readAll();
            readInBackground();
            await finished;
        },

        setHomeInFront(inFront) {
            isHomeInFront = inFront;
        },

        async close() {
            clearInterval(ticker);
            stopListening.forEach((stop) => stop());
            link.close();
            await logWriter.save().catch(reportError);
        },
    };
}
