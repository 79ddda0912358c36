import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// From the lowest to the highest: a folder of the app imports only from those before it.
const APP_LAYERS = [
    ...[
        'constants',
        'locales',
        'utils',
        'device',
        'api',
        'store',
        'entryKinds',
        'wording',
        'forms',
        'imports',
        'report',
    ],
    ...['hooks', 'components', 'screens', 'navigation'],
];
const inApp = (folders) => folders.map((folder) => `app/src/${folder}`);
const IMPORT_ZONES = [
    ...APP_LAYERS.slice(0, -1).map((folder, place) => ({
        target: inApp([folder]),
        from: inApp(APP_LAYERS.slice(place + 1)),
    })),
    {
        target: inApp(['components', 'screens', 'navigation']),
        from: inApp(['api']),
        message: 'Call the server from a hook.',
    },
    { target: 'domain', from: ['app', 'server'] },
    { target: 'server', from: 'app' },
    { target: 'app/src', from: 'server' },
];

export default defineConfig([
    globalIgnores(['app/dist', 'app/.expo', 'app/android', 'app/ios', 'test-results']),
    js.configs.recommended,
    expo,
    {
        // Expo's settings parse only TypeScript imports, which lets a misspelled named import through.
        settings: { 'import/parsers': { espree: ['.js', '.jsx'] }, 'import/ignore': ['node_modules'] },
        rules: {
            'import/named': 'error',
            'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            // Text outside a Text is an error on a phone and passes in a browser. Prettier makes this of a stray space.
            'no-restricted-syntax': [
                'error',
                { selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]', message: 'Remove the space.' },
            ],
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'prefer-const': 'error',
        },
    },
    { ignores: ['app/src/**'], languageOptions: { globals: globals.node } },
    // Playwright's fixtures call a function named `use`, which is not React's hook.
    {
        ignores: ['app/**'],
        rules: {
            'react-hooks/rules-of-hooks': 'off',
            'expo/no-dynamic-env-var': 'off',
            'expo/no-env-var-destructuring': 'off',
        },
    },
    { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
]);
