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
        files: ['dev/**', 'tests/**', '*.config.js'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        // Playwright needs a fixture's first parameter to be an object pattern, even an empty one.
        rules: {
            'no-console': 'off',
            'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
        },
    },
]);
