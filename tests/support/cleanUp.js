const tasks = [];

// Runs `task` when the current test ends. The last one registered runs first.
export function onTestEnd(task) {
    tasks.push(task);
}

afterEach(async () => {
    while (tasks.length > 0) await tasks.pop()();
    jest.clearAllTimers();
});
