import PQueue from 'p-queue';
import { steadyNow } from '../../utils/steadyNow';
import { GatewayError } from './errors';

export const Priority = { output: 2, user: 1, background: 0 };

// The mesh carries one request at a time. This decides whose turn it is.
export function createRadioQueue() {
    const queue = new PQueue({ concurrency: 1 });
    const waitingTurns = new Set();
    const backgroundPauses = new Set();

    // Runs `job` when its turn comes. One that has not started within `withdrawAfterMs` never does.
    function run(job, { priority = Priority.user, withdrawAfterMs = Infinity } = {}) {
        return new Promise((resolve, reject) => {
            const turn = { reject, startBy: steadyNow() + withdrawAfterMs, timer: null };
            if (withdrawAfterMs !== Infinity) {
                turn.timer = setTimeout(() => withdraw(turn, 'withdrawn'), withdrawAfterMs);
            }
            waitingTurns.add(turn);
            queue.add(() => takeTurn(turn, job), { priority }).then(resolve, reject);
        });
    }

    function takeTurn(turn, job) {
        // Android stops timers in the background, so the clock has the last word.
        if (steadyNow() > turn.startBy) withdraw(turn, 'withdrawn');
        clearTimeout(turn.timer);
        return waitingTurns.delete(turn) ? job() : undefined;
    }

    function withdraw(turn, kind) {
        clearTimeout(turn.timer);
        waitingTurns.delete(turn);
        turn.reject(new GatewayError(kind));
    }

    function refuseWaiting() {
        for (const turn of waitingTurns) withdraw(turn, 'offline');
    }

    // Keeps background work off the radio until `task` has ended.
    async function withoutBackground(task) {
        let resume;
        const pause = new Promise((resolve) => (resume = resolve));
        backgroundPauses.add(pause);
        try {
            return await task();
        } finally {
            backgroundPauses.delete(pause);
            resume();
        }
    }

    // Background work waits here before each request, so it never builds a line ahead of the user.
    async function whenFree() {
        while (backgroundPauses.size > 0 || queue.size + queue.pending > 0) {
            await Promise.all([queue.onIdle(), ...backgroundPauses]);
        }
    }

    return { run, refuseWaiting, withoutBackground, whenFree };
}
