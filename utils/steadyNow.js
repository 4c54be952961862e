let lastTime = 0;
let totalSetBack = 0;

// For measuring how long has passed, and never for storing or showing. Unlike `Date.now()` it does not
// go back with the phone's clock, and unlike `performance.now()` it counts the time the phone was asleep.
export function steadyNow() {
    const time = Date.now();
    totalSetBack += Math.max(0, lastTime - time);
    lastTime = time;
    return time + totalSetBack;
}
