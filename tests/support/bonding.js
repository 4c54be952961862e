import { bondQueueOf } from '../../services/bonding/bondQueue';
import { waitOut } from './time';
import { openNetworkWith } from './world';

export const SPARE = {
    hwId: '0A1B2C3D',
    key: '00112233445566778899AABBCCDDEEFF',
    sensors: [{ quantity: 'temperature', value: 20.4 }],
};
export const SECOND_SPARE = { hwId: '0A1B2C3E', key: 'A1A2A3A4A5A6A7A8B1B2B3B4B5B6B7B8' };
export const THIRD_SPARE = { hwId: '0A1B2C3F', key: 'C1C2C3C4C5C6C7C8D1D2D3D4D5D6D7D8' };
export const SPARES = [SPARE, SECOND_SPARE, THIRD_SPARE];

export const bondsOf = (network) => bondQueueOf(network).store.getState().bonds;
export const devicesOf = (network) => network.store.getState().devices;

export function pressButton(gateway, { hwId }) {
    gateway.mesh.unitWithId(hwId).buttonPressed = true;
}

// An open network with SPARES in reach. `add` queues a scanned unit, and `bond` also waits for the end.
export async function openQueueWith(nodes = [], gatewayOptions) {
    const world = await openNetworkWith(nodes, { spares: SPARES, ...gatewayOptions });
    const queue = bondQueueOf(world.network);
    const finish = () => waitOut(queue.whenIdle());
    const add = ({ hwId, key }, fields) =>
        queue.add({ source: 'qr', hwId, key, address: 7, name: 'Hall', ...fields });

    async function bond(unit, fields) {
        const id = add(unit, fields);
        await finish();
        return bondsOf(world.network).find((candidate) => candidate.id === id);
    }
    return { ...world, queue, add, bond, finish };
}
