// "Online" means that our server answers: a site can have signal and no route to it.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { backoffMs } from '../utils/backoff';
import { SERVER_URL } from './serverAddress';

const HEALTH_URL = `${SERVER_URL}/health`;
const PROBE_TIMEOUT_MS = 5000;
const LONGEST_PROBE_WAIT_MS = 10_000;

let failedProbes = 0;
let nextProbe;

export const noteServerAnswered = () => {
    clearTimeout(nextProbe);
    failedProbes = 0;
    onlineManager.setOnline(true);
};

export const noteServerSilent = () => {
    clearTimeout(nextProbe);
    nextProbe = setTimeout(probeServer, backoffMs(failedProbes++, LONGEST_PROBE_WAIT_MS));
    onlineManager.setOnline(false);
};

export const probeServer = () =>
    axios.get(HEALTH_URL, { timeout: PROBE_TIMEOUT_MS }).then(noteServerAnswered, noteServerSilent);

export const watchConnection = () => {
    // Left to its defaults, NetInfo on iOS polls a Google host and expects 204.
    NetInfo.configure({ reachabilityUrl: HEALTH_URL, reachabilityTest: async ({ status }) => status === 200 });
    onlineManager.setEventListener(() =>
        NetInfo.addEventListener(({ isConnected }) => (isConnected === false ? noteServerSilent() : probeServer())),
    );
    const appState = AppState.addEventListener('change', (state) => {
        focusManager.setFocused(state === 'active');
        if (state === 'active' && !onlineManager.isOnline()) probeServer();
    });
    return () => {
        appState.remove();
        onlineManager.setEventListener(() => undefined);
        clearTimeout(nextProbe);
    };
};
