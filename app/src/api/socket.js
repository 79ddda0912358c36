import { focusManager, onlineManager } from '@tanstack/react-query';
import { backoffMs } from '../utils/backoff';
import { createEmitter } from '../utils/emitter';
import { usableTokens } from './client';
import { probeServer } from './connection';
import { openSocket } from './openSocket';
import { SERVER_URL } from './serverAddress';

const SOCKET_URL = `${SERVER_URL.replace(/^http/, 'ws')}/ws`;
const LONGEST_WAIT_MS = 30_000;
const TOKEN_REFUSED = 4401;

/** The server's events, plus `socket.opened`: whatever happened before that was missed. */
export const serverEvents = createEmitter();

/** Keeps one socket open for the account until the returned function is called. */
export const keepSocketOpen = (accountId) => {
    let failures = 0;
    let hangUp = () => {};

    const connect = (refusedTokens) => {
        hangUp();
        let socket;
        let retry;
        let isCurrent = true;
        hangUp = () => {
            isCurrent = false;
            clearTimeout(retry);
            socket?.close();
        };

        const retryLater = (refused) => {
            if (!isCurrent) return;
            probeServer();
            retry = setTimeout(() => connect(refused), backoffMs(failures++, LONGEST_WAIT_MS));
        };

        const listen = (tokens) => {
            if (!isCurrent) return;
            socket = openSocket(SOCKET_URL, tokens.accessToken);
            socket.onopen = () => {
                failures = 0;
                serverEvents.emit({ type: 'socket.opened' });
            };
            socket.onmessage = ({ data }) => isCurrent && serverEvents.emit(JSON.parse(data));
            socket.onclose = ({ code }) => retryLater(code === TOKEN_REFUSED ? tokens : undefined);
        };

        usableTokens(accountId, refusedTokens).then(listen, () => retryLater());
    };

    // A socket can die unnoticed while the phone sleeps or changes network.
    const reconnectIf = (isBack) => isBack && connect();
    const subscriptions = [onlineManager.subscribe(reconnectIf), focusManager.subscribe(reconnectIf)];
    connect();

    return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        hangUp();
    };
};
