import { pause } from '../../utils/pause';
import { GatewayError } from '../gateway/errors';

const CHECK_AGAIN_MS = 500;

// The one way for a change to travel: command, then `status`, then reconcile. Nothing is sent twice.
export function createChanges(link) {
    let commandsStarted = 0;
    let commandsEnded = 0;

    // Call as a `status` goes out. The function it returns says whether the phone has had no command
    // of its own under way since, which the gateway's `changing` could have missed.
    function watchForCommands() {
        const endedBefore = commandsEnded;
        return () => commandsStarted === endedBefore;
    }

    async function sendCommand(gateway, { intend, send }) {
        commandsStarted += 1;
        try {
            await intend?.();
            return { reply: await send(gateway) };
        } catch (error) {
            return { error };
        } finally {
            commandsEnded += 1;
        }
    }

    // Whether a `status` came back that shows what the command did. After a lost reply the command
    // may still be running, so the gateway must also have stopped changing.
    async function askForOutcome(wasReplyLost, options) {
        const status = await link.refresh(options).catch(() => null);
        return status !== null && !(wasReplyLost && status.changing);
    }

    // Waits for as long as it takes, through reconnects too.
    async function learnOutcome(wasReplyLost, onChecking) {
        if (wasReplyLost) onChecking?.();
        if (await askForOutcome(wasReplyLost)) return;
        if (!wasReplyLost) onChecking?.();
        do {
            if (link.isClosed()) throw new GatewayError('dropped');
            await pause(CHECK_AGAIN_MS);
        } while (!(await askForOutcome(wasReplyLost, { quiet: true })));
    }

    // Resolves once the change is in the store: with the reply, or with undefined if that was lost.
    //
    //   intend()       optional; stores what reconcile should do if the command works
    //   send(gateway)  sends the command, when the radio is free
    //   happened()     says from the store whether a command that was not confirmed worked after all.
    //                  Leave it out if `status` cannot tell: after a lost reply, the caller must find out.
    //   onChecking()   optional; called if the outcome is unknown and the gateway is being asked
    function change({ intend, send, happened, onChecking }) {
        // The radio is held to the end, so whatever waits behind this sees the new addresses.
        return link.onRadio(async (gateway) => {
            const { reply, error } = await sendCommand(gateway, { intend, send });
            await learnOutcome(Boolean(error?.outcomeUnknown), onChecking);

            if (!error || happened?.()) return reply;
            if (!error.outcomeUnknown) throw error;
            if (happened) throw new GatewayError('notCarriedOut');
            return undefined;
        });
    }

    return { change, watchForCommands };
}
