const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder may import only from the folders after it.
const layers = ['app', 'features', 'components', 'hooks', 'services', 'utils', 'constants'];

const upwardImports = layers.slice(1).map((layer, position) => ({
    target: layer,
    from: layers.slice(0, position + 1),
    message: `Imports point down: ${layers.join(' > ')}.`,
}));

const importsBetweenFeatures = readdirSync(`${__dirname}/features`).map((feature) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [feature],
    message: 'Features never import each other. Join them in a route, or move the shared part down.',
}));

const importsOfTooling = {
    target: [...layers, 'index.js', 'Root.jsx'],
    from: ['dev', 'tests'],
    message: 'The app must work with dev/ and tests/ deleted.',
};

const importsOfPhoneAdapters = {
    target: ['Root.jsx', 'app', 'features', 'components', 'hooks', 'services/*.js', 'services/!(phone)/**'],
    from: 'services/phone',
    message: 'Adapters are handed in by an entry point.',
};

const importsOfEntryPoint = {
    target: layers,
    from: ['index.js', 'Root.jsx'],
    message: 'Nothing imports the entry point.',
};

const appFiles = [...layers.map((layer) => `${layer}/**`), 'index.js', 'Root.jsx'];

// Node has these, so no test would notice that a phone does not.
const builtInsToAvoid = [
    { property: 'toSorted' },
    { property: 'groupBy' },
    { property: 'throwIfAborted' },
    { object: 'AbortSignal' },
    { object: 'crypto' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((builtIn) => ({ ...builtIn, message: 'Hermes and React Native cannot be relied on to have it.' }));

const interfaceAndNativeModules = {
    regex: '^(react|expo|@react-native|@expo|zustand$)',
    message: 'Logic runs without React or a phone. Use a hook, or an adapter in services/phone.',
};

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
    expoConfig,
    {
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...upwardImports,
                        ...importsBetweenFeatures,
                        importsOfTooling,
                        importsOfPhoneAdapters,
                        importsOfEntryPoint,
                    ],
                },
            ],
            'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
            curly: ['error', 'multi-line'],
            'no-nested-ternary': 'error',
            'no-shadow': 'error',
            'prefer-const': 'error',
            // A device key must never reach the console.
            'no-console': 'error',
        },
    },
    {
        files: appFiles,
        rules: {
            'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
            // On a phone, `buffer` is the npm package.
            'import/no-nodejs-modules': ['error', { allow: ['buffer'] }],
            'no-restricted-properties': ['error', ...builtInsToAvoid],
        },
    },
    {
        files: appFiles,
        ignores: ['services/phone/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    name: 'react-native-nfc-manager',
                    message: 'It throws on import without its native module.',
                },
            ],
        },
    },
    {
        files: ['{services,utils}/**', 'features/*/{services,utils}/**'],
        ignores: ['services/phone/**'],
        rules: { 'no-restricted-imports': ['error', { patterns: [interfaceAndNativeModules] }] },
    },
    {
        files: ['dev/**', 'tests/**', '*.config.js'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        // Playwright needs a fixture's first parameter to be an object pattern, even an empty one.
        rules: {
            'no-console': 'off',
            'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
        },
    },
]);
