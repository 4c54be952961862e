import { setNames } from '../../../services/database/devices';
import { setRenumberDraft } from '../../../services/network/renumberDraft';
import { addressProblem } from '../../../utils/addresses';
import { isBonded } from '../../../utils/devices';
import { isDefaultDeviceName, nameKey, nameProblem } from '../../../utils/names';

function matchEntries(entries, devices) {
    const devicesByHwId = new Map(devices.map((device) => [device.hwId, device]));
    const renames = [];
    const moves = [];
    const skipped = [];

    for (const { row, hwId, address, name } of entries) {
        const device = devicesByHwId.get(hwId);
        if (!device) {
            skipped.push({ row, hwId, name, text: hwId ? 'Not in this network' : 'It has no ID' });
            continue;
        }
        const skip = (text) => skipped.push({ row, hwId, name: device.name, text });

        if (name !== null && name !== device.name) {
            if (isDefaultDeviceName(name)) skip('Keeps its name, as the list has only a default one');
            else renames.push({ row, device, name });
        }
        if (address !== null && address !== device.address) {
            if (isBonded(device)) moves.push({ row, device, target: address });
            else skip('No longer bonded, so it gets no address');
        }
    }
    return { renames, moves, skipped };
}

function untouchedBy(changes, devices) {
    const changed = new Set(changes.map(({ device }) => device));
    return devices.filter((device) => !changed.has(device));
}

function findNameClashes(renames, devices) {
    const holders = new Map(untouchedBy(renames, devices).map((device) => [nameKey(device.name), device]));
    return renames.flatMap(({ row, name }) => {
        const holder = holders.get(nameKey(name));
        return holder ? [{ row, holder, text: nameProblem(name, [holder]) }] : [];
    });
}

function findAddressClashes(moves, devices) {
    const staying = untouchedBy(moves, devices);
    return moves.flatMap(({ row, target }) => {
        const problem = addressProblem(target, staying);
        return problem ? [{ row, text: `${problem}, which the list does not move` }] : [];
    });
}

// What a list's entries would do to `devices`. Every item has the `row` that it came from.
//
//   renames         { device, name }
//   moves           { device, target }
//   skipped         { hwId, name, text }
//   nameClashes     { holder, text }, for a name that another device keeps
//   addressClashes  { text }, for an address that another device keeps
export function listChanges(entries, devices) {
    const { renames, moves, skipped } = matchEntries(entries, devices);
    return {
        renames,
        moves,
        skipped,
        nameClashes: findNameClashes(renames, devices),
        addressClashes: findAddressClashes(moves, devices),
    };
}

// One transaction, so either every name is saved or none is.
export function applyNames(network, renames) {
    const names = renames.map(({ device, name }) => ({ id: device.id, name }));
    return network.saveDevices((sql) => setNames(sql, names));
}

// Sends nothing: the plan's screen previews the draft.
export function draftMoves(network, moves) {
    const targets = moves.map(({ device, target }) => ({ hwId: device.hwId, target }));
    setRenumberDraft(network, { title: 'Match the list', targets });
}
