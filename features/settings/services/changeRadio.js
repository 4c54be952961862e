import { SLOW_MS } from '../../../services/gateway/operations';
import { pause } from '../../../utils/pause';
import { steadyNow } from '../../../utils/steadyNow';

const LOOK_AGAIN_MS = 500;

// Sets `rfChannel`, `txPower` or both. They are stored only when the gateway's `status` reports them.
// Resolves with the devices that missed the change, or with null if the reply that lists them was lost.
export async function changeRadio(network, { rfChannel, txPower }, onChecking) {
    const record = () => network.store.getState().record;
    // The request carries both values, so the one that the user left alone goes as the gateway has it.
    const wanted = () => ({
        rfChannel: rfChannel ?? record().rfChannel,
        txPower: txPower ?? record().txPower,
    });
    const happened = () => wanted().rfChannel === record().rfChannel && wanted().txPower === record().txPower;

    // `status` does not count a radio change as `changing`, so only time tells that one will never come.
    async function waitForBroadcast(endsBy) {
        onChecking?.();
        while (!happened() && !network.isClosed() && steadyNow() < endsBy) {
            await pause(LOOK_AGAIN_MS);
        }
    }

    async function send(gateway) {
        // Without this, a new power could take back a channel that another phone has just set.
        await network.refresh({ quiet: true });
        const endsBy = steadyNow() + SLOW_MS;
        try {
            return await gateway.setRadio(wanted());
        } catch (error) {
            if (error.kind === 'dropped') await waitForBroadcast(endsBy);
            throw error;
        }
    }

    const reply = await network.change({ send, happened, onChecking });
    return reply ? network.bondedDevices().filter((device) => reply.missed.includes(device.address)) : null;
}
