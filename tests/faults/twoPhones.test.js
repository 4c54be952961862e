import { readingsOf } from '../support/world';
import { nameFor, valueFor, workAtRandom } from './randomWork';

// For a long run: SEEDS=1-1000 npx jest twoPhones
const [firstSeed, lastSeed] = (process.env.SEEDS ?? '1-8').split('-').map(Number);
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, position) => firstSeed + position);

function layoutOf(devices) {
    const lineFor = ({ address, hwId, sensors, outputs }) => {
        const indexes = sensors.map(({ slot, index }) => `slot ${slot} at ${index}`).sort();
        return `${address}: ${hwId}, ${indexes}, dimmer at ${outputs[0]?.value}`;
    };
    return devices.map(lineFor).sort();
}

async function findMixUps({ gateway, network }) {
    const mixUps = [];
    for (const device of network.store.getState().devices) {
        const unit = gateway.mesh.unitWithId(device.hwId);
        if (![nameFor(unit), `Device ${unit.hwId}`].includes(device.name)) {
            mixUps.push(`${nameFor(unit)} is called ${device.name}`);
        }
        for (const sensor of device.sensors) {
            const foreign = (await readingsOf(network, sensor)).filter(
                (value) => value !== valueFor(unit, sensor.slot),
            );
            mixUps.push(
                ...foreign.map((value) => `${nameFor(unit)}, slot ${sensor.slot}, has the reading ${value}`),
            );
        }
    }
    return mixUps;
}

function actionOf({ cmd, args }) {
    if (cmd === 'renumber') return args.sensors ? 'reorder' : 'move';
    return { 'bond.smart': 'bond', unbond: 'unbond', 'output.set': 'dim' }[cmd];
}

// Commands that were carried out on a device that nobody chose, or more often than anyone asked.
function findUnintended(gateway, intentions) {
    const unspent = [...intentions];
    const carriedOut = gateway.requests.filter((request) => actionOf(request) && request.outcome === 'ok');
    return carriedOut.filter((request) => {
        const position = unspent.indexOf(`${actionOf(request)} ${request.args.hwId}`);
        if (position >= 0) unspent.splice(position, 1);
        return position < 0;
    });
}

async function findStoredKeys({ gateway, phone, network }) {
    await network.saveLog();
    const rows = await network.database.read(async (sql) => {
        const tables = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
        return Promise.all(tables.map(({ name }) => sql.all(`SELECT * FROM ${name}`)));
    });
    const stored = JSON.stringify([rows, [...phone.settings.items]]).toUpperCase();
    const spellings = gateway.mesh.units.flatMap(({ key }) => [
        key,
        Buffer.from(key).toString('hex').toUpperCase(),
    ]);
    return spellings.filter((key) => stored.includes(key));
}

test.each(seeds)('two phones are never wrong about which device is which (seed %d)', async (seed) => {
    const { gateway, worlds, intentions, surprises } = await workAtRandom(seed);

    expect(surprises).toEqual([]);
    expect(findUnintended(gateway, intentions)).toEqual([]);
    expect(gateway.mesh.units.filter((unit) => ![0, unit.number].includes(unit.outputs[0].value))).toEqual(
        [],
    );
    for (const world of worlds) {
        expect(world.app.toasts.store.getState().toast).toBeNull();
        expect(layoutOf(world.network.bondedDevices())).toEqual(layoutOf(gateway.mesh.nodes()));
        expect(await findMixUps(world)).toEqual([]);
        expect(await findStoredKeys(world)).toEqual([]);
    }
});
