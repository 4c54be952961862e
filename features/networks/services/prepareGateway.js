import { GatewayError } from '../../../services/gateway/errors';
import { visitGateway, withGateway } from '../../../services/gateway/visit';
import { pause } from '../../../utils/pause';

const CHECK_AGAIN_MS = 1000;

// Clears the empty gateway `gatewayId` for a new network, gives it the { rfChannel, txPower } in `radio`,
// and resolves with its status. `onChecking` is called if a reply is lost and the gateway has to be asked.
export async function prepareGateway(openSocket, { endpoint, gatewayId, radio, signal, onChecking }) {
    const hasChosenRadio = ({ rfChannel, txPower }) =>
        rfChannel === radio.rfChannel && txPower === radio.txPower;

    function refuseUnlessUnused(status) {
        if (status.gatewayId !== gatewayId) throw new GatewayError('differentGateway');
        if (status.nodes.length > 0) throw new GatewayError('refused', { code: 'not_empty' });
        if (status.changing) throw new GatewayError('changing');
    }

    async function settledStatus() {
        while (!signal?.aborted) {
            const status = await visitGateway(openSocket, endpoint, signal).catch(() => null);
            if (status && !status.changing) return status;
            await pause(CHECK_AGAIN_MS);
        }
        throw new GatewayError('dropped');
    }

    // Another phone may bond a device at any moment, so each command follows a `status` of its own.
    // `effect` is what the command changes in that status.
    async function sendOnce(send, effect) {
        try {
            return await withGateway(openSocket, endpoint, signal, async (gateway, status) => {
                refuseUnlessUnused(status);
                await send(gateway);
                return { ...status, ...effect };
            });
        } catch (error) {
            if (!error.outcomeUnknown) throw error;
            onChecking?.();
            const status = await settledStatus();
            refuseUnlessUnused(status);
            return status;
        }
    }

    const cleared = await sendOnce((gateway) => gateway.clearNetwork({ onlyIfEmpty: true }));
    if (hasChosenRadio(cleared)) return cleared;

    const tuned = await sendOnce((gateway) => gateway.setRadio(radio), radio);
    if (!hasChosenRadio(tuned)) throw new GatewayError('notCarriedOut');
    return tuned;
}
