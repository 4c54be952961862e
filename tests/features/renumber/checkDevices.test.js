import { checkDevices } from '../../../features/renumber/services/checkDevices';
import { waitOut } from '../../support/time';
import { openNetworkWith } from '../../support/world';
import { draftOf, roomsAt, runDraft } from './support';

function check(network, addresses) {
    const hwIds = addresses.map((address) => network.deviceAt(address).hwId);
    return checkDevices(network, hwIds);
}

const addressesRead = (gateway) => gateway.requestsFor('sensor.read').map((request) => request.addr);

test('only the devices in question are read', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2, 3));

    await waitOut(check(network, [2]));

    expect(addressesRead(gateway)).toEqual([2]);
});

test('a dead device does not end the check', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2));
    gateway.nodeAt(1).dead = true;

    await waitOut(check(network, [1, 2]));

    expect(addressesRead(gateway)).toEqual([1, 2]);
});

test('the check gives way to a plan that starts', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2, 3));
    gateway.faults.set('sensor.read', 'slow', { delayMs: 1000 });
    const checking = check(network, [1, 2, 3]);

    await runDraft(network, draftOf(network, { 1: 11, 2: 12 }));
    await waitOut(checking);

    expect(addressesRead(gateway)).toEqual([1]);
});
