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
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!(${NEEDS_BABEL.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/device.js'],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
