// These are published as ES modules or with Flow types, which Jest cannot load as they are.
const NEEDS_BABEL = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@gorhom',
    'expo',
    '@expo',
    'standard-navigation',
    'uuid',
    'immer',
    '@reduxjs',
    'react-redux',
    'i18n-js',
    'make-plural',
];

const projectFor = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.js?(x)'],
    // The phone's build of axios needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!(${NEEDS_BABEL.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/device.js'],
});

module.exports = {
    projects: ['ios', 'android'].map(projectFor),
    globalSetup: '<rootDir>/test/support/startServer.js',
    globalTeardown: '<rootDir>/test/support/stopServer.js',
    testTimeout: 60_000,
};
