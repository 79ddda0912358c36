// "Online" means that our server answers: a site can have signal and no route to it.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { SPREADSHEET_TYPE } from '../../../domain/spreadsheet';
import { backoffMs } from '../utils/backoff';
import { createEmitter } from '../utils/emitter';
import { SERVER_URL } from './serverAddress';

const HEALTH_URL = `${SERVER_URL}/health`;
const PROBE_TIMEOUT_MS = 5000;
const LONGEST_PROBE_WAIT_MS = 10_000;
const GATEWAY_FAILURES = [502, 503, 504];
const TROUBLE_BY_CODE = { unavailable: 'serverFault', storage_full: 'serverFull' };

const changes = createEmitter();
let trouble = null;
let failures = 0;
let nextProbe;

/**
 * What is wrong, which also names its group of strings: `offline`, `serverFault`, `serverFull` or null.
 * With a full disk the server still reads, so the app stays online.
 */
export const currentTrouble = () => trouble;

export const onTroubleChange = changes.subscribe;

const setTrouble = (next) => {
    trouble = next;
    clearTimeout(nextProbe);
    if (trouble) nextProbe = setTimeout(probeServer, backoffMs(failures++, LONGEST_PROBE_WAIT_MS));
    onlineManager.setOnline(trouble === null || trouble === 'serverFull');
    changes.emit();
};

/** An answer that is not our JSON came from a proxy or a Wi-Fi portal. */
export const isFromOurServer = (response) => {
    if (!response) return false;
    const { status, headers, data } = response;
    if (status === 204 || headers['content-type'] === SPREADSHEET_TYPE) return true;
    return /json/.test(headers['content-type']) && (status < 300 || Boolean(data?.code));
};

const troubleIn = (response) => {
    if (isFromOurServer(response)) return TROUBLE_BY_CODE[response.data?.code] ?? null;
    return GATEWAY_FAILURES.includes(response?.status) ? 'serverFault' : 'offline';
};

// Only a real answer shortens the pauses again: where nothing but the probe gets through, they keep growing.
export const noteServerAnswered = () => {
    failures = 0;
    setTrouble(null);
};

/** `response` is null where nothing came back. */
export const noteResponse = (response) => {
    const found = troubleIn(response);
    if (found) setTrouble(found);
    // A read that works says nothing about the disk.
    else if (trouble !== 'serverFull') noteServerAnswered();
};

export const probeServer = async () => {
    const response = await axios.get(HEALTH_URL, { timeout: PROBE_TIMEOUT_MS, validateStatus: null }).catch(() => null);
    setTrouble(troubleIn(response));
};

export const watchConnection = () => {
    // Left to its defaults, NetInfo on iOS polls a Google host and expects 204.
    NetInfo.configure({ reachabilityUrl: HEALTH_URL, reachabilityTest: async ({ status }) => status === 200 });
    onlineManager.setEventListener(() =>
        NetInfo.addEventListener(({ isConnected }) => (isConnected === false ? setTrouble('offline') : probeServer())),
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
