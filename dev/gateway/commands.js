// What each radio command does. `air(ms)` waits for as long as the radio would be busy.
import { Refusal } from './mesh.js';
import { drift } from './units.js';

export const NO_ANSWER_MS = 2000;
const FAILED_BOND_MS = 13_000;
const BROADCAST_MS = 3000;
const DISCOVERY_MS_PER_NODE = 700;

const isBetween = (number, min, max) => Number.isInteger(number) && number >= min && number <= max;
const isHex = (text, length) =>
    typeof text === 'string' && new RegExp(`^[0-9a-f]{${length}}$`, 'i').test(text);
const addressesOf = (units) => units.map((unit) => unit.address);

function refuseUnless(condition, code) {
    if (!condition) throw new Refusal(code);
}

function checkFree(mesh, address) {
    refuseUnless(isBetween(address, 1, 239), 'invalid_request');
    refuseUnless(!mesh.nodeAt(address), 'address_in_use');
}

function addressedNode(mesh, { addr }) {
    refuseUnless(isBetween(addr, 1, 239), 'invalid_request');
    refuseUnless(mesh.nodeAt(addr), 'not_bonded');
    return mesh.nodeAt(addr);
}

function namedNode(mesh, request) {
    refuseUnless(isHex(request.args.hwId, 8), 'invalid_request');
    const node = addressedNode(mesh, request);
    refuseUnless(node === mesh.unitWithId(request.args.hwId), 'wrong_device');
    return node;
}

async function reach(mesh, node, air) {
    const isReachable = mesh.isReachable(node);
    await air(isReachable ? node.requestMs : NO_ANSWER_MS);
    refuseUnless(isReachable, 'node_unreachable');
}

async function bond(mesh, unit, address, air) {
    const answers = unit !== undefined && !unit.dead;
    await air(answers ? unit.bondMs : FAILED_BOND_MS);
    refuseUnless(answers, 'bond_failed');
    checkFree(mesh, address);
    Object.assign(unit, { address, rfChannel: mesh.rfChannel, buttonPressed: false });
    return { hwId: unit.hwId };
}

async function moveNode(mesh, node, newAddr, air) {
    checkFree(mesh, newAddr);
    await reach(mesh, node, air);
    checkFree(mesh, newAddr);
    node.address = newAddr;
}

async function reorderSensors(mesh, node, order, air) {
    refuseUnless(Array.isArray(order) && order.length === node.sensors.length, 'invalid_request');
    const indexes = node.sensors.map(({ slot }) => order.find((entry) => entry?.slot === slot)?.index);
    refuseUnless(
        indexes.every((index) => isBetween(index, 0, 31)),
        'invalid_request',
    );
    refuseUnless(new Set(indexes).size === indexes.length, 'invalid_request');
    await reach(mesh, node, air);
    node.sensors.forEach((sensor, position) => (sensor.index = indexes[position]));
}

async function readNode(mesh, request, air) {
    const node = addressedNode(mesh, request);
    const only = request.args.index;
    const sensors = node.sensors.filter((sensor) => only === undefined || sensor.index === only);
    refuseUnless(only === undefined || sensors.length === 1, 'invalid_request');
    await reach(mesh, node, air);
    sensors.forEach((sensor) => drift(sensor, mesh.random));
    return {
        hwId: node.hwId,
        sensors: sensors.map(({ index, slot, quantity, unit, value }) => ({
            index,
            slot,
            quantity,
            unit,
            value,
        })),
        outputs: node.outputs.map(({ index, kind, value }) => ({ index, kind, value })),
    };
}

export const radioCommands = {
    async 'network.clear'(mesh, { args }, air) {
        refuseUnless(!args.onlyIfEmpty || mesh.nodes().length === 0, 'not_empty');
        await air(mesh.nodes().length === 0 ? 0 : BROADCAST_MS);
        mesh.nodes().forEach((node) => (node.address = null));
        return {};
    },

    async 'network.discover'(mesh, request, air) {
        await air(mesh.nodes().length * DISCOVERY_MS_PER_NODE);
        return { reached: addressesOf(mesh.nodes().filter(mesh.isReachable)) };
    },

    async 'network.set'(mesh, { args: { rfChannel, txPower } }, air) {
        refuseUnless(isBetween(rfChannel, 0, 67) && isBetween(txPower, 0, 7), 'invalid_request');
        await air(BROADCAST_MS);
        const missed = mesh.nodes().filter((node) => !mesh.isReachable(node));
        mesh.nodes()
            .filter(mesh.isReachable)
            .forEach((node) => (node.rfChannel = rfChannel));
        Object.assign(mesh, { rfChannel, txPower });
        return { missed: addressesOf(missed) };
    },

    async 'bond.smart'(mesh, { addr, args }, air) {
        refuseUnless(isHex(args.hwId, 8) && isHex(args.key, 32), 'invalid_request');
        checkFree(mesh, addr);
        const unit = mesh.unitWithId(args.hwId);
        refuseUnless(!unit || unit.address === null, 'already_bonded');
        const keyFits = unit?.key.toUpperCase() === args.key.toUpperCase();
        return bond(mesh, keyFits ? unit : undefined, addr, air);
    },

    async 'bond.manual'(mesh, { addr }, air) {
        checkFree(mesh, addr);
        return bond(
            mesh,
            mesh.spares().find((unit) => unit.buttonPressed),
            addr,
            air,
        );
    },

    async unbond(mesh, request, air) {
        const node = namedNode(mesh, request);
        if (!request.args.coordinatorOnly) await reach(mesh, node, air);
        node.address = null;
        return {};
    },

    async renumber(mesh, request, air) {
        const node = namedNode(mesh, request);
        if (request.args.sensors) await reorderSensors(mesh, node, request.args.sensors, air);
        else await moveNode(mesh, node, request.args.newAddr, air);
        return {};
    },

    'sensor.enumerate': readNode,

    async 'sensor.read'(mesh, request, air) {
        const reading = await readNode(mesh, request, air);
        if (!mesh.minimalReadings) return reading;
        return {
            sensors: reading.sensors.map(({ index, quantity, unit, value }) => ({
                index,
                quantity,
                unit,
                value,
            })),
        };
    },

    async 'output.set'(mesh, request, air) {
        const node = namedNode(mesh, request);
        const { index, value } = request.args;
        const output = node.outputs.find((candidate) => candidate.index === index);
        refuseUnless(output && isBetween(value, 0, output.kind === 'dimmer' ? 100 : 1), 'invalid_request');
        await reach(mesh, node, air);
        output.value = Math.min(value, output.limit ?? value);
        return { index, value: output.value };
    },
};
