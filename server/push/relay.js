// Expo's push API. Its own SDK is tied to Expo's address, and tries again only after a 429.
import { setTimeout as sleep } from 'node:timers/promises';
import fastq from 'fastq';
import { MINUTE, SECOND } from '../time.js';

const BATCH_SIZE = 100;
const CONNECTIONS = 6;
const MOST_WAITING = 10_000;
const TIMEOUT = 10 * SECOND;
const RETRY_WAITS = [1, 3, 9, 27, 81, 243].map((seconds) => seconds * SECOND);
const LONGEST_WAIT = 5 * MINUTE;

export const batchesOf = (items) =>
    Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
        items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
    );

// With no status there was no answer. The relay may have sent the batch, but twice is better than never.
const mayPass = ({ status }) => !status || status === 429 || status >= 500;

export function createRelay({ pushUrl, pushAccessToken }, signal, pause = sleep) {
    async function postOnce({ url, body }) {
        const response = await fetch(url, {
            method: 'POST',
            headers: {
                'content-type': 'application/json',
                ...(pushAccessToken && { authorization: `Bearer ${pushAccessToken}` }),
            },
            body: JSON.stringify(body),
            signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT)]),
        });
        const answer = await response.text();
        if (response.ok) return answer;
        const { status, headers } = response;
        const askedWait = Math.min(headers.get('retry-after') * SECOND, LONGEST_WAIT);
        throw Object.assign(new Error(`The relay answered ${status}`), { status, askedWait });
    }

    const requests = fastq.promise(postOnce, CONNECTIONS);

    function post(request, [wait, ...laterWaits] = RETRY_WAITS) {
        if (requests.length() >= MOST_WAITING) return Promise.reject(new Error('The relay is not keeping up'));
        return requests.push(request).then(
            (answer) => JSON.parse(answer).data,
            async (error) => {
                if (!wait || !mayPass(error)) throw error;
                await pause(Math.max(wait, error.askedWait || 0), undefined, { signal });
                return post(request, laterWaits);
            },
        );
    }

    return {
        /** Gives a ticket for each message. At the usual priority, a sleeping Android phone would get it late. */
        send: (messages) => post({ url: pushUrl, body: messages.map((message) => ({ ...message, priority: 'high' })) }),
        /** Gives the receipts that are ready, by their tickets' ids. */
        receiptsOf: (ids) => post({ url: new URL('getReceipts', pushUrl), body: { ids } }),
    };
}
