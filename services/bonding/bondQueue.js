import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { cleanName } from '../../utils/names';
import {
    deletePendingBond,
    listPendingBonds,
    markDismissed,
    savePendingBond,
} from '../database/pendingBonds';
import { GatewayError } from '../gateway/errors';
import { perNetwork } from '../network/perNetwork';
import { asListed, hasFailed, isUnderWay, isWaiting } from './bonds';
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
    const update = (id, fields) =>
        store.setState({ bonds: bonds().map((bond) => (bond.id === id ? { ...bond, ...fields } : bond)) });

    const save = (write) => network.database.write(write).catch(network.reportError);

    // A failed bond stays stored, so that its device still gets the name if it joins late.
    function discard(isUnwanted) {
        const failures = bonds().filter(isUnwanted).filter(hasFailed);
        store.setState({ bonds: bonds().filter((bond) => !isUnwanted(bond)) });
        for (const { id } of failures) save((sql) => markDismissed(sql, id));
    }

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

        // The device that answered its button may be one whose label was tried before.
        const hwId = find(id)?.hwId;
        if (hwId) discard((bond) => bond.hwId === hwId && bond.id !== id && !isUnderWay(bond));
    }

    // Returns the bond's id. A manual bond has no `hwId` or `key`.
    function add({ source, hwId = null, key, address, name = '', replacesId = null }) {
        const isSameDevice = (bond) => (hwId ? bond.hwId === hwId : !bond.hwId && bond.address === address);
        const twin = bonds().filter(isUnderWay).find(isSameDevice);
        if (twin) return twin.id;
        if (!network.isConnected()) throw new GatewayError('offline');
        if (bondedDeviceWithId(network, hwId)) throw new GatewayError('refused', { code: 'already_bonded' });

        const id = network.newId();
        const bond = { id, source, hwId, address, name: cleanName(name), replacesId, state: 'waiting' };
        keys.set(id, key);
        discard(isSameDevice);
        append(bond);
        // If the app is closed before its turn, the user must still learn which label to scan again.
        if (hwId) save((sql) => savePendingBond(sql, network.id, bond, { inFlight: false }));
        network.withoutBackgroundReads(() => turns.add(() => takeTurn(id)));
        return id;
    }

    // Takes out a bond that is waiting or has failed.
    function remove(id) {
        const state = find(id)?.state;
        if (!['waiting', 'failed'].includes(state)) return;
        keys.delete(id);
        discard((bond) => bond.id === id);
        if (state === 'waiting') save((sql) => deletePendingBond(sql, id));
    }

    // The user's two answers to an unconfirmed bond.
    async function confirm(id) {
        const pending = { ...find(id), networkId: network.id };
        await network.saveDevices((sql) => fulfilPendingBond(sql, pending));
        const device = bondedDeviceWithId(network, pending.hwId);
        if (device) update(id, { state: 'bonded', ...asListed(device) });
        else update(id, { state: 'failed', error: new GatewayError('notCarriedOut') });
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
            if (device) update(id, { state: 'bonded', ...asListed(device) });
        }
    }

    async function resumeStoredBonds() {
        const stored = await network.database.read((sql) => listPendingBonds(sql, network.id));
        for (const bond of stored.filter(({ dismissed }) => !dismissed)) {
            append({ ...bond, state: 'checking' });
            followBond(network, bond, (fields) => update(bond.id, fields));
        }
    }

    network.store.subscribe(() => (network.isConnected() ? noteLateArrivals() : giveUpWaiting()));
    resumeStoredBonds().catch(network.reportError);

    return {
        store,
        add,
        remove,
        confirm,
        disown,
        // Forgets the bonds that have ended in one of `states`, once the user has seen them.
        dismiss: (states) => discard((bond) => states.includes(bond.state)),
        whenIdle: () => turns.onIdle(),
    };
}

export const bondQueueOf = perNetwork(createBondQueue);
