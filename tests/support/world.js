// Gateways and phones for one test. Each is cleaned up when the test ends.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startGateway } from '../../dev/gateway/gateway';
import { createNodeAdapters } from '../../dev/standIns/nodeAdapters';
import { startApp } from '../../services/app';
import { setNames } from '../../services/database/devices';
import { insertNetwork } from '../../services/database/networks';
import { pause } from '../../utils/pause';
import { onTestEnd } from './cleanUp';
import { until } from './time';

export async function gatewayWith(nodes, options) {
    const gateway = await startGateway({ nodes, ...options });
    onTestEnd(gateway.stop);
    return gateway;
}

// A phone is its adapters, with a database file of its own.
export function newPhone() {
    const folder = mkdtempSync(join(tmpdir(), 'hopwise-'));
    onTestEnd(() => rmSync(folder, { recursive: true }));
    const databasePath = join(folder, 'hopwise.db');
    return { ...createNodeAdapters(databasePath), databasePath };
}

// Starts the app's services, without screens. `stop` can be called more than once.
export async function startAppOn(phone) {
    const app = await startApp(phone);
    let stopped;
    const stop = () => (stopped ??= app.stop());
    onTestEnd(stop);
    return { ...app, stop };
}

export const linkState = (network) => network.store.getState().link.state;

export async function saveNetwork(app, { host, port, mesh }, name = 'Riverside Office') {
    return app.database.write((sql) => insertNetwork(sql, { ...mesh, name, host, port }));
}

// A new phone that has joined `gateway` and read every device once. Nodes may have a `name`.
export async function joinGateway(gateway) {
    const phone = newPhone();
    const app = await startAppOn(phone);
    const network = await app.openNetwork(await saveNetwork(app, gateway));
    await until(() => linkState(network) === 'connected' && !network.store.getState().importProgress, {
        withinMs: 600_000,
    });

    const named = gateway.mesh.nodes().filter((node) => node.name);
    const renames = named.map(({ address, name }) => ({ id: network.deviceAt(address).id, name }));
    await network.saveDevices((sql) => setNames(sql, renames));
    return { gateway, phone, app, network };
}

// The usual start of a test. The gateway's list of requests starts empty.
export async function openNetworkWith(nodes, gatewayOptions) {
    const world = await joinGateway(await gatewayWith(nodes, gatewayOptions));
    world.gateway.requests.length = 0;
    return world;
}

export async function autoReadingEvery10s(nodes, gatewayOptions) {
    const world = await openNetworkWith(nodes, gatewayOptions);
    await world.network.saveRecord({ intervalSec: 10 });
    world.network.setHomeInFront(true);
    return world;
}

// Makes every later write fail.
export function fillDisk({ database }) {
    return database.read((sql) => sql.run('PRAGMA query_only = ON'));
}

// Makes every query wait until `ms` have passed.
export function holdUpStorage({ database }, ms) {
    database.read(() => pause(ms));
}

// Kills the app and starts it again on the same data. Nothing that it had yet to save is saved.
export async function restart({ gateway, phone, app }) {
    await fillDisk(app);
    await app.stop();
    const restarted = await startAppOn(phone);
    return { gateway, phone, app: restarted, network: restarted.store.getState().network };
}

export async function readingsOf({ database }, sensor) {
    const rows = await database.read((sql) =>
        sql.all('SELECT value FROM readings WHERE sensorKey = ? ORDER BY readAt', [sensor.key]),
    );
    return rows.map((row) => row.value);
}

export async function logOf(network) {
    await network.saveLog();
    return network.database.read((sql) =>
        sql.all('SELECT * FROM logEntries WHERE networkId = ? ORDER BY id', [network.id]),
    );
}
