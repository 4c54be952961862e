import { changeRadio } from './changeRadio';

// Saves `changes` to the network's record, or none of them if the gateway refuses its part.
// Resolves with { missed }: the devices that did not hear a radio change, or null if that reply was lost.
export async function saveSettings(network, changes, { onChecking } = {}) {
    const { rfChannel, txPower, ...phoneChanges } = changes;
    const needsGateway = rfChannel !== undefined || txPower !== undefined;

    const missed = needsGateway ? await changeRadio(network, changes, onChecking) : [];
    if (Object.keys(phoneChanges).length > 0) await network.saveRecord(phoneChanges);
    return { missed };
}
