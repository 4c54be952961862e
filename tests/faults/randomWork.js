// Two phones at work on one gateway, at random, through faults and restarts.
// Every unit has a number, and its name, its readings and its dimmer level all carry that number.
import { FAULT_KINDS } from '../../dev/gateway/faults';
import { createRandom } from '../../dev/gateway/random';
import { RenumberError } from '../../features/renumber/services/errors';
import { moveDevice } from '../../features/renumber/services/moveDevice';
import { renumberingOf } from '../../features/renumber/services/renumbering';
import { reorderSensors } from '../../features/renumber/services/reorderSensors';
import { bondQueueOf } from '../../services/bonding/bondQueue';
import { StorageError } from '../../services/database/errors';
import { GatewayError } from '../../services/gateway/errors';
import { setOutput } from '../../services/network/outputs';
import { unbondDevice } from '../../services/network/unbond';
import { freeAddresses } from '../../utils/addresses';
import { passTime, until, waitOut } from '../support/time';
import { gatewayWith, joinGateway, linkState, restart } from '../support/world';

const STEPS = 60;
const COMMANDS = [
    'status',
    'bond.smart',
    'unbond',
    'renumber',
    'sensor.enumerate',
    'sensor.read',
    'output.set',
];
const EXPECTED_ERRORS = [GatewayError, RenumberError, StorageError];

export const nameFor = (unit) => `Unit ${unit.number}`;
export const valueFor = (unit, slot) => unit.number * 100 + slot;

function describeUnit(number) {
    return {
        number,
        address: number <= 6 ? number : null,
        bondMs: 3000,
        sensors: [0, 1, 2].map((slot) => ({ quantity: 'temperature', value: valueFor({ number }, slot) })),
        outputs: [{ kind: 'dimmer' }],
    };
}

// Both phones choose among the same few addresses, so they often collide.
const someFreeAddress = ({ network, random }) =>
    random.pick(freeAddresses(network.bondedDevices()).slice(0, 2));

// Each calls `intend(action, hwId)` for every command that it may cause.
const JOBS = {
    bond(job) {
        const unit = job.random.pick(job.gateway.mesh.spares());
        if (!unit) return undefined;
        job.intend('bond', unit.hwId);
        const bond = {
            source: 'qr',
            hwId: unit.hwId,
            key: unit.key,
            name: nameFor(unit),
            address: someFreeAddress(job),
        };
        return bondQueueOf(job.network).add(bond);
    },
    unbond({ network, device, intend }) {
        intend('unbond', device.hwId);
        return unbondDevice(network, device.id);
    },
    move(job) {
        job.intend('move', job.device.hwId);
        return moveDevice(job.network, job.device.id, someFreeAddress(job));
    },
    rotate({ network, random, intend }) {
        const devices = random.shuffled(network.bondedDevices()).slice(0, 3);
        // Any of them may be the one that is parked on the way.
        [...devices, ...devices].forEach(({ hwId }) => intend('move', hwId));
        const targets = devices.map(({ hwId }, position) => ({
            hwId,
            target: devices.at(position - 1).address,
        }));
        return renumberingOf(network).start({ targets, settlesUnfinished: true });
    },
    reorder({ network, device, random, intend }) {
        intend('reorder', device.hwId);
        return reorderSensors(network, device.id, random.shuffled(device.sensors.map((sensor) => sensor.id)));
    },
    dim({ gateway, network, device, intend }) {
        if (device.outputs.length === 0) return undefined;
        intend('dim', device.hwId);
        return setOutput(network, device.outputs[0], gateway.mesh.unitWithId(device.hwId).number);
    },
    readOne: ({ network, device, random }) =>
        network.readDevice(device.id, { sensorId: random.pick(device.sensors)?.id }),
    readAll: ({ network }) => network.readAll(),
};

async function comeToRest(gateway, worlds, jobs) {
    gateway.faults.clear();
    await waitOut(Promise.all(jobs), { withinMs: 900_000 });
    for (const { network } of worlds) await waitOut(bondQueueOf(network).whenIdle(), { withinMs: 900_000 });
    // A command from an app that was killed may still be running on the gateway.
    await until(() => !gateway.isBusy(), { withinMs: 900_000 });

    for (const { network } of worlds) {
        await waitOut(network.reconnect());
        await until(() => linkState(network) === 'connected');
        await passTime(8000);
        await waitOut(network.readAll());
    }
    await passTime(8000);
}

export async function workAtRandom(seed) {
    const random = createRandom(seed);
    const units = Array.from({ length: 10 }, (_, position) => describeUnit(position + 1));
    const gateway = await gatewayWith(units, { seed, realistic: true, echoKeys: true });
    const worlds = [await joinGateway(gateway), await joinGateway(gateway)];
    const intentions = [];
    const surprises = [];
    const jobs = [];

    async function startJob({ network }) {
        const device = random.pick(network.bondedDevices());
        const job = device ? random.pick(Object.values(JOBS)) : JOBS.bond;
        try {
            await job({
                gateway,
                network,
                device,
                random,
                intend: (action, hwId) => intentions.push(`${action} ${hwId}`),
            });
        } catch (error) {
            if (!EXPECTED_ERRORS.some((kind) => error instanceof kind)) surprises.push(error);
        }
    }

    for (let step = 0; step < STEPS; step += 1) {
        const turn = random.between(0, 1);
        if (random.fraction() < 0.25) {
            const delayMs = random.pick([1000, 6000, 6000, 32_000]);
            gateway.faults.set(random.pick(COMMANDS), random.pick(Object.keys(FAULT_KINDS)), {
                times: 1,
                delayMs,
            });
        }
        if (random.fraction() < 0.08) worlds[turn] = await waitOut(restart(worlds[turn]));
        else jobs.push(startJob(worlds[turn]));
        await passTime(random.pick([0, 100, 400, 1500, 5000]));
    }

    await comeToRest(gateway, worlds, jobs);
    return { gateway, worlds, intentions, surprises };
}
