import { steadyNow } from '../../utils/steadyNow';

const NEVER_ASKED = { askedAt: 0, failures: 0, radioMs: 0 };
const FAILURES_OF_A_DEAD_DEVICE = 2;

// What happened when each device was last asked for its values. It paces the background reads.
export function createAttempts(storedDevices) {
    const byDevice = new Map();

    const of = (id) => byDevice.get(id) ?? NEVER_ASKED;
    const update = (id, fields) => byDevice.set(id, { ...of(id), ...fields });

    // Dead devices would otherwise hold up the first round after every launch.
    for (const { id, wasUnreachable } of storedDevices) {
        if (wasUnreachable) update(id, { failures: FAILURES_OF_A_DEAD_DEVICE });
    }

    return {
        of,
        keepsFailing: (id) => of(id).failures >= FAILURES_OF_A_DEAD_DEVICE,
        noteAsked: (id) => update(id, { askedAt: steadyNow() }),
        noteAnswered: (id) => update(id, { failures: 0, radioMs: steadyNow() - of(id).askedAt }),
        noteFailed: (id) =>
            update(id, { failures: of(id).failures + 1, radioMs: steadyNow() - of(id).askedAt }),
        // A request that went down with the link counts as not yet made.
        noteLinkLost: (id) => update(id, { askedAt: 0 }),
        noteSeen: (id) => update(id, { failures: 0 }),
    };
}
