import { COMMANDS } from './coordinator.js';

export const FAULT_KINDS = {
    refuse: 'Refuse',
    silent: 'Stay silent',
    drop: 'Drop the link',
    slow: 'Carry it out late',
    late: 'Carry it out, answer late',
    loseReply: 'Carry it out, lose the reply',
    dropAfter: 'Carry it out, drop the link',
};

// Just past the app's longest timeout for a change.
const DEFAULT_DELAY_MS = 32_000;

// The switches that make a command go wrong. The command '*' stands for all of them.
export function createFaults() {
    const byCommand = new Map();

    return {
        // `times` limits how many requests it hits, and `after` lets that many through first.
        set(
            command,
            kind,
            {
                times = Infinity,
                after = 0,
                code = 'node_unreachable',
                message,
                delayMs = DEFAULT_DELAY_MS,
            } = {},
        ) {
            if (command !== '*' && !COMMANDS.includes(command)) {
                throw new Error(`Unknown command "${command}". Use * or ${COMMANDS.join(', ')}.`);
            }
            if (!FAULT_KINDS[kind]) {
                throw new Error(`Unknown fault "${kind}". Use ${Object.keys(FAULT_KINDS).join(', ')}.`);
            }
            byCommand.set(command, { kind, times, after, code, message, delayMs });
        },

        clear(command) {
            if (command) byCommand.delete(command);
            else byCommand.clear();
        },

        kindFor: (command) => byCommand.get(command)?.kind,

        take(command) {
            const key = byCommand.has(command) ? command : '*';
            const fault = byCommand.get(key);
            if (!fault) return undefined;
            if (fault.after > 0) {
                fault.after -= 1;
                return undefined;
            }
            fault.times -= 1;
            if (fault.times === 0) byCommand.delete(key);
            return fault;
        },
    };
}
