// The device's push token belongs to its sign-in, so the server must hear of a sign-out, however late.
import { onlineManager } from '@tanstack/react-query';
import { readSecret, writeSecret } from '../device/secrets';
import { createTurns } from '../utils/turns';
import { publicRequest } from './http';

const KEY = 'signOuts.owed';
const RETRY_EVERY_MS = 60_000;

const inTurn = createTurns();

const readOwed = async () => (await readSecret(KEY)) ?? [];

const changeOwed = (change) =>
    inTurn(async () => {
        const owed = [...new Set(change(await readOwed()))];
        await writeSecret(KEY, owed.length > 0 ? owed : null);
    }).catch(() => {});

const send = async (refreshToken) => {
    const isStillOwed = await publicRequest({ method: 'post', url: '/auth/logout', data: { refreshToken } }).then(
        () => false,
        (error) => error.isRetryable,
    );
    if (!isStillOwed) await changeOwed((owed) => owed.filter((token) => token !== refreshToken));
};

/** Resolves once the device has noted it, without waiting for the server. */
export const endOnServer = async (refreshToken) => {
    await changeOwed((owed) => [...owed, refreshToken]);
    send(refreshToken);
};

const sendOwed = async () => (await readOwed().catch(() => [])).forEach(send);

/** Sends the sign-outs that the server has not confirmed, until the returned function is called. */
export const keepSendingSignOuts = () => {
    const timer = setInterval(sendOwed, RETRY_EVERY_MS);
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && sendOwed());
    sendOwed();
    return () => {
        clearInterval(timer);
        unsubscribe();
    };
};
