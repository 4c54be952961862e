import { millisecondsInDay } from 'date-fns/constants';
import { deleteNetwork } from '../../services/database/networks';
import { pruneReadings } from '../../services/housekeeping';
import { unbondDevice } from '../../services/network/unbond';
import { storeLogEntries, storeReadings } from '../support/history';
import { passTime, waitOut } from '../support/time';
import {
    fillDisk,
    logOf,
    newPhone,
    openNetworkWith,
    readingsOf,
    restart,
    startAppOn,
} from '../support/world';

const A_SWEEP_MS = 6000;
const daysAgo = (days) => Date.now() - days * millisecondsInDay;
const loggedCommands = async (network) => (await logOf(network)).map((entry) => entry.command);

async function hallAndLoft() {
    const world = await openNetworkWith([
        { address: 1, sensors: [{ quantity: 'co2', value: 600 }] },
        { address: 2, sensors: [{ quantity: 'co2', value: 700 }] },
    ]);
    const [hall, loft] = world.network.bondedDevices().map((device) => device.sensors[0]);
    return { ...world, hall, loft };
}

test('readings older than 30 days go soon after launch', async () => {
    const world = await hallAndLoft();
    await storeReadings(world.app, world.hall, [31, 29], {
        from: daysAgo(31),
        everyMs: 2 * millisecondsInDay,
    });

    const { app } = await restart(world);
    await passTime(A_SWEEP_MS);

    expect(await readingsOf(app, world.hall)).toEqual([29, 600]);
});

test('launch does not wait for pruning', async () => {
    const world = await hallAndLoft();
    await storeReadings(world.app, world.hall, [31], { from: daysAgo(31) });

    const { app } = await restart(world);

    expect(await readingsOf(app, world.hall)).toEqual([31, 600]);
});

test('another query is answered in the middle of a long pruning', async () => {
    const { app, hall } = await hallAndLoft();
    await storeReadings(app, hall, Array(30_000).fill(1), { from: daysAgo(60) });

    const pruning = pruneReadings(app.database, Date.now());
    const counts = [];
    for (let query = 0; query < 4; query += 1) counts.push((await readingsOf(app, hall)).length);
    await pruning;

    expect(counts).toContain(10_001);
});

test('an unbonded device loses its readings, and no other does', async () => {
    const { app, network, hall, loft } = await hallAndLoft();

    await waitOut(unbondDevice(network, hall.deviceId));
    await passTime(A_SWEEP_MS);

    expect(await readingsOf(app, hall)).toEqual([]);
    expect(await readingsOf(app, loft)).toEqual([700]);
});

test("a deleted network's readings go even if the app is killed first", async () => {
    const world = await hallAndLoft();
    await world.app.closeNetwork();
    await world.app.database.write((sql) => deleteNetwork(sql, world.network.id));

    const { app } = await restart(world);
    await passTime(A_SWEEP_MS);

    expect(await readingsOf(app, world.hall)).toEqual([]);
});

test("log entries go once they are older than their network's retention", async () => {
    const { network } = await hallAndLoft();
    await network.saveRecord({ logRetentionDays: 3 });
    await storeLogEntries(network, [
        ...Array(600).fill({ command: 'expired', at: daysAgo(3.1) }),
        { command: 'kept', at: daysAgo(2.9) },
    ]);

    await passTime(A_SWEEP_MS);

    expect(await loggedCommands(network)).not.toContain('expired');
    expect(await loggedCommands(network)).toContain('kept');
});

test('an app that stays open prunes the log again the next day', async () => {
    const { network } = await hallAndLoft();
    await storeLogEntries(network, [{ command: 'nearly expired', at: daysAgo(6.5) }]);
    await passTime(A_SWEEP_MS);

    jest.setSystemTime(Date.now() + millisecondsInDay);
    await passTime(A_SWEEP_MS);

    expect(await loggedCommands(network)).not.toContain('nearly expired');
});

test('nothing is written once there is nothing left to delete', async () => {
    const { app, network, hall } = await hallAndLoft();
    await waitOut(unbondDevice(network, hall.deviceId));
    await app.closeNetwork();
    await passTime(A_SWEEP_MS);
    const write = jest.spyOn(app.database, 'write');

    jest.setSystemTime(Date.now() + millisecondsInDay);
    await passTime(2 * A_SWEEP_MS);

    expect(write).not.toHaveBeenCalled();
});

test('a disk that cannot be written is reported once, not on every sweep', async () => {
    const { app, network } = await hallAndLoft();
    await app.closeNetwork();
    await app.database.write((sql) => deleteNetwork(sql, network.id));
    await fillDisk(app);
    const onToast = jest.fn();
    app.toasts.store.subscribe(onToast);

    await passTime(3 * A_SWEEP_MS);

    expect(onToast).toHaveBeenCalledTimes(1);
});

test('stopping the app leaves no timer behind', async () => {
    const app = await startAppOn(newPhone());
    await passTime(A_SWEEP_MS);

    await app.stop();

    expect(jest.getTimerCount()).toBe(0);
});
