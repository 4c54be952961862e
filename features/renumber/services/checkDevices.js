import { renumberingOf, selectIsRunning } from './renumbering';

// Reads the devices with these `hwIds`, so that those that answer show as online. It gives way to a plan.
export async function checkDevices(network, hwIds) {
    for (const { id } of network.bondedDevices().filter(({ hwId }) => hwIds.includes(hwId))) {
        if (selectIsRunning(renumberingOf(network).store.getState())) return;
        await network.tryToRead(id);
    }
}
