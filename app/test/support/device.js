// Stand-ins for the native modules that every test needs. jest-expo's own return undefined and keep nothing.
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

// The library's own JavaScript runs, over stand-ins for Android's dialogs.
jest.mock('@react-native-community/datetimepicker', () => {
    for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
        require('react-native').NativeModules[name] = { open: jest.fn() };
    }
    return jest.requireActual('@react-native-community/datetimepicker');
});

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));

jest.mock('expo-secure-store', () => require('./keychain'));
