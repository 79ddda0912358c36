// A phone that runs the whole app against the real server. Each launch loads every module afresh, so only what the
// app stored outlives a kill.
import './printAndShare';
import { WebSocket } from 'ws';
import { createEmitter } from '../../src/utils/emitter';

jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    useFonts: () => [true, null],
    isLoaded: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native/Libraries/Utilities/useWindowDimensions', () => ({
    __esModule: true,
    default: () => ({ width: 390, height: 844, fontScale: 1, scale: 3 }),
}));

const STORAGE = '@react-native-async-storage/async-storage';
const SYSTEM_MODULES = ['expo-secure-store', 'expo-file-system', 'expo-print', 'expo-sharing'];
const PATIENT = { timeout: 20_000 };

const radio = createEmitter();
const sockets = new Set();
let isConnected = true;
let running = null;

// Like a phone's WebSocket, this one takes headers as its third argument.
globalThis.WebSocket = class extends WebSocket {
    constructor(url, protocols, options) {
        super(url, protocols ?? undefined, options);
        this.on('error', () => {});
        sockets.add(this);
        if (!isConnected) this.terminate();
    }
};

export const setAirplaneMode = (isOn) => {
    isConnected = !isOn;
    if (isOn) sockets.forEach((socket) => socket.terminate());
    radio.emit({ isConnected });
};

const connectToRadio = (app) => {
    const axios = require('axios');
    const deliver = axios.getAdapter('http');
    axios.defaults.proxy = false;
    axios.defaults.adapter = (request) => {
        // A killed app's timers still fire in Jest, but nothing that they send may arrive.
        if (running !== app) return new Promise(() => {});
        return isConnected ? deliver(request) : Promise.reject(new Error('Network Error'));
    };
    require('@react-native-community/netinfo').addEventListener.mockImplementation((listener) => {
        listener({ isConnected });
        return radio.subscribe(listener);
    });
};

/** `prepare` runs before the first screen, and must `require` what it needs of the app. */
export const launchApp = async (prepare) => {
    const library = require('@testing-library/react-native/pure');
    const find = (role, name) => library.screen.findByRole(role, { name }, PATIENT);
    running = {
        press: async (name, role = 'button') => library.fireEvent.press(await find(role, name)),
        type: async (label, text) =>
            library.fireEvent.changeText(await library.screen.findByLabelText(label, {}, PATIENT), text),
        see: (text) => library.screen.findAllByText(text, {}, PATIENT),
        seeNo: (text) => running.until(() => expect(library.screen.queryAllByText(text).length).toBe(0)),
        until: (check) => library.waitFor(check, PATIENT),
        unmount: library.cleanup,
    };
    connectToRadio(running);
    running.prepared = await prepare?.();
    // The app updates itself from the network and from timers, outside any act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    library.render(require('react').createElement(require('../../App').default));
    return running;
};

export const storedRecords = async () => require(STORAGE).multiGet(await require(STORAGE).getAllKeys());

/** The storage is copied first, because a killed app gets no chance to save anything. */
export const killApp = async () => {
    const stored = await storedRecords();
    const system = SYSTEM_MODULES.map((name) => [name, require(name)]);
    running?.unmount();
    running = null;
    jest.resetModules();
    for (const [name, standIn] of system) jest.setMock(name, standIn);
    await require(STORAGE).multiSet(stored);
};

afterEach(async () => {
    await killApp();
    setAirplaneMode(false);
});
