// The radio's values are never written here: they are stored when the gateway's `status` reports them.
async function changeRadio(network, { rfChannel, txPower }, onChecking) {
    const record = () => network.store.getState().record;
    // Both go in one request. The one that the user left alone goes as it is when the radio is free.
    const wanted = () => ({
        rfChannel: rfChannel ?? record().rfChannel,
        txPower: txPower ?? record().txPower,
    });

    const reply = await network.change({
        async send(gateway) {
            // Without this, a new power could take back a channel that another phone has just set.
            await network.refresh({ quiet: true });
            return gateway.setRadio(wanted());
        },
        happened: () => wanted().rfChannel === record().rfChannel && wanted().txPower === record().txPower,
        onChecking,
    });
    return reply ? network.bondedDevices().filter((device) => reply.missed.includes(device.address)) : null;
}

// Saves `changes` to the network's record, or none of them if the gateway refuses its part.
// Resolves with { missed }: the devices that did not hear a radio change, or null if that reply was lost.
export async function saveSettings(network, changes, { onChecking } = {}) {
    const { rfChannel, txPower, ...phoneChanges } = changes;
    const needsGateway = rfChannel !== undefined || txPower !== undefined;

    const missed = needsGateway ? await changeRadio(network, changes, onChecking) : [];
    if (Object.keys(phoneChanges).length > 0) await network.saveRecord(phoneChanges);
    return { missed };
}
