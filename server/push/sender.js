import { SECOND } from '../time.js';

const BATCH_SIZE = 100;
const TIMEOUT = 10 * SECOND;

/** Posts messages to an Expo-style push relay, and gives the tokens that it reports as dead. */
export async function sendToRelay({ settings, log, signal }, messages) {
    const deadTokens = [];
    for (let start = 0; start < messages.length; start += BATCH_SIZE) {
        const batch = messages.slice(start, start + BATCH_SIZE);
        try {
            const response = await fetch(settings.pushUrl, {
                method: 'POST',
                headers: {
                    'content-type': 'application/json',
                    ...(settings.pushAccessToken && { authorization: `Bearer ${settings.pushAccessToken}` }),
                },
                body: JSON.stringify(batch),
                signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT)]),
            });
            const answer = await response.text();
            if (!response.ok) throw new Error(`The relay answered ${response.status}`);
            JSON.parse(answer).data.forEach(({ status, details }, index) => {
                if (details?.error === 'DeviceNotRegistered') deadTokens.push(batch[index].to);
                else if (status !== 'ok') log.warn({ reason: details?.error }, 'The relay refused a push message');
            });
        } catch (error) {
            // Not retried: the relay may have sent the batch, and the alert is in the app anyway.
            log.error({ err: error }, 'Push messages could not be sent');
        }
    }
    return deadTokens;
}
