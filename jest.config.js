const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const everyProject = {
    restoreMocks: true,
    // Sockets and SQL are real. Only the clock is Jest's, so that a 30 s timeout takes no 30 s to test.
    fakeTimers: {
        enableGlobally: true,
        advanceTimers: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'performance', 'hrtime'],
    },
    // p-queue and p-timeout ship as ES modules only.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('.pnpm|', '.pnpm|p-queue|p-timeout|'),
    ),
};

const screensOn = (platform) => ({
    ...everyProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/tests/**/*.test.jsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/cleanUp.js', '<rootDir>/tests/support/setUpScreens.js'],
});

const logic = {
    ...everyProject,
    displayName: 'logic',
    transform,
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/cleanUp.js'],
};

module.exports = {
    projects: [logic, screensOn('ios'), screensOn('android')],
    // The first screen test of a cold run also compiles the app.
    testTimeout: 180_000,
    // Each screen suite loads all of React Native, and on a small machine one process would run them all.
    workerIdleMemoryLimit: '1500MB',
};
