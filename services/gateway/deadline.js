import { steadyNow } from '../../utils/steadyNow';

const GRACE_MS = 1000;

// Calls `onExpired` after `ms`, and returns a function that cancels it.
// A phone fires overdue timers the moment the app wakes, ahead of a reply that is already waiting in
// the socket. A timer that comes that late therefore waits a little longer.
export function startDeadline(ms, onExpired) {
    const dueAt = steadyNow() + ms;
    let timer = setTimeout(() => {
        const appWasAsleep = steadyNow() - dueAt > GRACE_MS;
        if (appWasAsleep) timer = setTimeout(onExpired, GRACE_MS);
        else onExpired();
    }, ms);
    return () => clearTimeout(timer);
}
