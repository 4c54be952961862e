import { setImmediate as nextTurn } from 'node:timers/promises';

const STEP_MS = 50;
const TURNS_PER_STEP = 4;

// Moves Jest's clock on in small steps, and lets the real sockets deliver between them.
export async function passTime(ms) {
    for (let passed = 0; passed < ms; passed += STEP_MS) {
        for (let turn = 0; turn < TURNS_PER_STEP; turn += 1) await nextTurn();
        jest.advanceTimersByTime(STEP_MS);
    }
    await nextTurn();
}

// Passes time until `condition` holds, and fails if it has not within `withinMs`.
export async function until(condition, { withinMs = 120_000 } = {}) {
    const deadline = Date.now() + withinMs;
    while (!(await condition())) {
        if (Date.now() > deadline) throw new Error(`Still not true after ${withinMs} ms: ${condition}`);
        await passTime(STEP_MS);
    }
}

// Passes time until `promise` settles, and then settles like it.
export async function waitOut(promise, options) {
    let hasSettled = false;
    Promise.allSettled([promise]).then(() => (hasSettled = true));
    await until(() => hasSettled, options);
    return promise;
}
