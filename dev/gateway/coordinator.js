import PQueue from 'p-queue';
import { radioCommands } from './commands.js';
import { Refusal } from './mesh.js';

const MOST_WAITING = 32;
const CHANGING_COMMANDS = ['bond.smart', 'bond.manual', 'unbond', 'renumber', 'network.clear'];

export const COMMANDS = ['status', ...Object.keys(radioCommands)];

// Carries requests out, one at a time on the radio. `status` needs no radio and is answered at once.
export function createCoordinator({ mesh, wait }) {
    const radio = new PQueue({ concurrency: 1 });
    let changesUnderWay = 0;

    function status() {
        const { gatewayId, rfChannel, txPower } = mesh;
        const nodes = mesh.nodes().map(({ address, hwId }) => ({ addr: address, hwId }));
        // Lists come in any order, and a client must not depend on a tidy one.
        return { gatewayId, rfChannel, txPower, nodes: nodes.reverse(), changing: changesUnderWay > 0 };
    }

    // Resolves with the reply's data, or rejects with a Refusal. Sets `request.radioMs`.
    async function carryOut(request, { delayMs = 0 } = {}) {
        if (!COMMANDS.includes(request.cmd) || !(request.args instanceof Object)) {
            throw new Refusal('invalid_request');
        }
        if (request.cmd === 'status') return wait(delayMs).then(status);
        if (radio.size >= MOST_WAITING) throw new Refusal('busy');

        async function air(ms) {
            request.radioMs = ms;
            if (mesh.realistic) await wait(ms);
        }

        const isChange = CHANGING_COMMANDS.includes(request.cmd);
        if (isChange) changesUnderWay += 1;
        try {
            return await radio.add(async () => {
                await wait(delayMs);
                return radioCommands[request.cmd](mesh, request, air);
            });
        } finally {
            if (isChange) changesUnderWay -= 1;
        }
    }

    return { carryOut, isBusy: () => radio.pending > 0 };
}
