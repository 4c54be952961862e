import * as fc from 'fast-check';
import { pickedFile } from '../../../dev/standIns/files';
import { applyNames, listChanges } from '../../../features/device-list/services/listChanges';
import { readDeviceList } from '../../../features/device-list/services/readDeviceList';
import { exportDeviceList, writeDeviceList } from '../../../services/deviceList/exportDeviceList';
import { ALL_ADDRESSES } from '../../../utils/addresses';
import { byAddress } from '../../../utils/devices';
import { cleanName, nameKey, nameProblem } from '../../../utils/names';
import { joinGateway, openNetworkWith } from '../../support/world';

const RUNS = { seed: 7, numRuns: 300 };

const awkwardPiece = fc.constantFrom(...'=+-@\'",; \t.01eß', 'ID', 'Name', 'TRUE', '0x', '🌡');
const anyName = fc
    .oneof(fc.string({ unit: awkwardPiece }), fc.string({ unit: 'binary', maxLength: 40 }))
    .map(cleanName)
    .filter((name) => nameProblem(name) === null);
const anyDevice = fc.record({
    hwId: fc.string({ unit: fc.constantFrom(...'0019AEF'), minLength: 8, maxLength: 8 }),
    address: fc.option(fc.constantFrom(...ALL_ADDRESSES)),
    name: anyName,
});
const clash = (first, second) =>
    first.hwId === second.hwId ||
    first.address === second.address ||
    nameKey(first.name) === nameKey(second.name);
const anyNetwork = fc.uniqueArray(anyDevice, { minLength: 1, comparator: clash });

const exportThenRead = (devices) => readDeviceList(pickedFile(writeDeviceList(devices)));

test('every ID, address and name comes back from an export', async () => {
    await fc.assert(
        fc.asyncProperty(anyNetwork, async (devices) => {
            const { entries } = await exportThenRead(devices);

            expect(entries).toMatchObject([...devices].sort(byAddress));
        }),
        RUNS,
    );
});

test('export then import changes nothing', async () => {
    await fc.assert(
        fc.asyncProperty(anyNetwork, async (devices) => {
            const { entries } = await exportThenRead(devices);

            expect(entries).toHaveLength(devices.length);
            expect(Object.values(listChanges(entries, devices)).flat()).toEqual([]);
        }),
        RUNS,
    );
});

test('a list exported on one phone names all 239 devices on another', async () => {
    const nodes = ALL_ADDRESSES.map((address) => ({ address, name: `-${address} Büro, east` }));
    const first = await openNetworkWith(nodes);
    await exportDeviceList(first.app, first.network.id);
    const { network } = await joinGateway(first.gateway);

    const { entries } = await readDeviceList(pickedFile(first.phone.files.shared[0].text));
    await applyNames(network, listChanges(entries, network.bondedDevices()).renames);

    expect(network.bondedDevices()).toMatchObject(nodes);
});
