import { deleteLog, listLogPage } from '../../../services/database/logEntries';
import { deleteNetwork } from '../../../services/database/networks';
import { numberedEntries, storeLogEntries } from '../../support/history';
import { newPhone, saveNetwork, startAppOn } from '../../support/world';

async function twoNetworks() {
    const app = await startAppOn(newPhone());
    const save = async (gatewayId) => {
        const gateway = { host: '127.0.0.1', port: 1438, mesh: { gatewayId, rfChannel: 1, txPower: 7 } };
        return { database: app.database, id: await saveNetwork(app, gateway) };
    };
    return { office: await save('office'), depot: await save('depot') };
}

const pageOf = ({ database, id }, options) =>
    database.read((sql) => listLogPage(sql, id, { limit: 100_000, ...options }));
const commandsOf = (entries) => entries.map((entry) => entry.command);

test('the next page carries on where the last ended, whatever has been logged since', async () => {
    const { office } = await twoNetworks();
    await storeLogEntries(office, numberedEntries(4));

    const first = await pageOf(office, { limit: 2 });
    await storeLogEntries(office, numberedEntries(3, 'later'));
    const second = await pageOf(office, { limit: 2, beforeId: first.at(-1).id });

    expect(commandsOf([...first, ...second])).toEqual(['entry 4', 'entry 3', 'entry 2', 'entry 1']);
});

test('the three filters combine', async () => {
    const { office } = await twoNetworks();
    const wanted = { hwId: '0A000001', direction: 'in', status: 'error' };
    await storeLogEntries(office, [
        { ...wanted, command: 'refused' },
        { ...wanted, command: 'timed out', status: 'timeout' },
        { ...wanted, hwId: '0A000002' },
        { ...wanted, direction: 'out' },
        { ...wanted, status: 'ok' },
    ]);

    const page = await pageOf(office, { filter: { hwId: '0A000001', direction: 'in', errorsOnly: true } });

    expect(commandsOf(page)).toEqual(['timed out', 'refused']);
});

test('beyond 50,000 entries the oldest are dropped', async () => {
    const { office } = await twoNetworks();

    await storeLogEntries(office, numberedEntries(50_002));

    const entries = await pageOf(office);
    expect(entries.length).toBe(50_000);
    expect(entries.at(-1).command).toBe('entry 3');
});

test.each([
    ['clearing its log', deleteLog],
    ['being deleted', deleteNetwork],
])('the room that another network frees by %s is used before anything is dropped', async (_, free) => {
    const { office, depot } = await twoNetworks();
    await storeLogEntries(office, [{ command: 'oldest' }]);
    await storeLogEntries(depot, numberedEntries(49_998));
    await storeLogEntries(office, [{ command: 'middle' }]);

    await depot.database.write((sql) => free(sql, depot.id));
    await storeLogEntries(office, [{ command: 'newest' }]);

    expect(commandsOf(await pageOf(office))).toEqual(['newest', 'middle', 'oldest']);
});
