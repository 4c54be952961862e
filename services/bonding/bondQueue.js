import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { cleanName } from '../../utils/names';
import { deletePendingBond, listPendingBonds } from '../database/pendingBonds';
import { GatewayError } from '../gateway/errors';
import { perNetwork } from '../network/perNetwork';
import { selectIsConnected } from '../network/store';
import { hasFailed, isUnderWay, isWaiting, suggestNext } from './bonds';
import { followBond, runBond } from './runBond';
import { bondedDeviceWithId } from './sendBond';
import { fulfilPendingBond } from './storedNames';

// Bonds devices in turn, so that the installer can scan on while the radio works. bonds.js describes a bond.
function createBondQueue(network) {
    const store = createStore(() => ({ bonds: [] }));
    const turns = new PQueue({ concurrency: 1 });
    // By bond id. A key is here, and nowhere else, until it is sent or given up.
    const keys = new Map();

    const bonds = () => store.getState().bonds;
    const find = (id) => bonds().find((bond) => bond.id === id);
    const append = (bond) => store.setState({ bonds: [...bonds(), { sentAt: null, error: null, ...bond }] });
    const discard = (isUnwanted) => store.setState({ bonds: bonds().filter((bond) => !isUnwanted(bond)) });
    const update = (id, fields) =>
        store.setState({ bonds: bonds().map((bond) => (bond.id === id ? { ...bond, ...fields } : bond)) });

    function takeKey(id) {
        const key = keys.get(id);
        keys.delete(id);
        return key;
    }

    async function takeTurn(id) {
        if (find(id)?.state !== 'waiting') return;
        await runBond(network, find(id), {
            takeKey: () => takeKey(id),
            wasGivenUp: () => !keys.has(id),
            update: (fields) => update(id, fields),
        });
        keys.delete(id);
    }

    // Returns the bond's id. A manual bond has no `hwId` or `key`.
    function add({ source, hwId = null, key, address, name = '', replacesId = null }) {
        const isSameDevice = (bond) => (hwId ? bond.hwId === hwId : !bond.hwId && bond.address === address);
        const twin = bonds().filter(isUnderWay).find(isSameDevice);
        if (twin) return twin.id;
        if (!selectIsConnected(network.store.getState())) throw new GatewayError('offline');
        if (bondedDeviceWithId(network, hwId)) throw new GatewayError('refused', { code: 'already_bonded' });

        const id = network.newId();
        keys.set(id, key);
        discard(isSameDevice);
        append({ id, source, hwId, address, name: cleanName(name), replacesId, state: 'waiting' });
        network.withoutBackgroundReads(() => turns.add(() => takeTurn(id)));
        return id;
    }

    // Takes out a bond that is waiting or has failed.
    function remove(id) {
        if (!['waiting', 'failed'].includes(find(id)?.state)) return;
        keys.delete(id);
        discard((bond) => bond.id === id);
    }

    // The user's two answers to an unconfirmed bond.
    async function confirm(id) {
        const pending = { ...find(id), networkId: network.id };
        await network.saveDevices((sql) => fulfilPendingBond(sql, pending));
        update(id, { state: 'bonded' });
    }

    async function disown(id) {
        await network.database.write((sql) => deletePendingBond(sql, id));
        update(id, {
            state: 'failed',
            hwId: null,
            error: new GatewayError('refused', { code: 'address_in_use' }),
        });
    }

    function giveUpWaiting() {
        keys.clear();
        for (const { id } of bonds().filter(isWaiting)) {
            update(id, { state: 'failed', error: new GatewayError('offline') });
        }
    }

    function noteLateArrivals() {
        for (const { id, hwId } of bonds().filter(hasFailed)) {
            const device = bondedDeviceWithId(network, hwId);
            if (device) update(id, { state: 'bonded', address: device.address, error: null });
        }
    }

    async function resumeStoredBonds() {
        const stored = await network.database.read((sql) => listPendingBonds(sql, network.id));
        for (const bond of stored.filter(({ lapsed }) => !lapsed)) {
            append({ ...bond, state: 'checking' });
            followBond(network, bond, (fields) => update(bond.id, fields));
        }
    }

    network.store.subscribe((state) => (selectIsConnected(state) ? noteLateArrivals() : giveUpWaiting()));
    resumeStoredBonds().catch(network.reportError);

    return {
        store,
        add,
        remove,
        confirm,
        disown,
        // Forgets the bonds that have ended in one of `states`, once the user has seen them.
        dismiss: (states) => discard((bond) => states.includes(bond.state)),
        suggestNext: () => suggestNext(network.store.getState().devices, bonds()),
        whenIdle: () => turns.onIdle(),
    };
}

export const bondQueueOf = perNetwork(createBondQueue);
