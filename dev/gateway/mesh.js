import { makeUnit } from './units.js';

export class Refusal extends Error {
    constructor(code, message = code.replaceAll('_', ' ')) {
        super(message);
        this.code = code;
    }
}

// The coordinator's state, and every unit within its reach.
export function createMesh({ gatewayId, rfChannel, txPower, random }) {
    const mesh = {
        gatewayId,
        rfChannel,
        txPower,
        random,
        units: [],

        // With an `address` the unit is bonded; without one it is a spare.
        addUnit(description = {}) {
            const unit = makeUnit({ rfChannel: mesh.rfChannel, ...description }, random);
            mesh.units.push(unit);
            return unit;
        },

        nodes: () => mesh.units.filter((unit) => unit.address !== null),
        spares: () => mesh.units.filter((unit) => unit.address === null),
        nodeAt: (address) => mesh.nodes().find((unit) => unit.address === address),
        unitWithId: (hwId) => mesh.units.find((unit) => unit.hwId.toUpperCase() === hwId.toUpperCase()),
        isReachable: (unit) => !unit.dead && unit.rfChannel === mesh.rfChannel,
    };
    return mesh;
}
