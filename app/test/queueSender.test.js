import { answer, network, timeOut } from './support/network';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { signIn, signOut } from '../src/api/auth';
import { noteServerAnswered } from '../src/api/connection';
import { listEntries, sendEntry } from '../src/api/entries';
import { createStore } from '../src/store/createStore';
import { startQueueSender } from '../src/store/queueSender';
import { entryQueued, selectQueue } from '../src/store/queueSlice';
import { createDisk } from './support/disk';
import { costOf, openFirm, signUpSomeone } from './support/firm';

jest.mock('../src/utils/backoff', () => ({ backoffMs: () => 1 }));

const PATIENT = { timeout: 30_000, interval: 10 };

const launch = async (disk, { accountId, teamId, projectId }) => {
    // A killed app writes nothing more.
    const link = { ...disk };
    const { store, rehydrated, enqueue } = createStore(link);
    await rehydrated;
    const sender = startQueueSender({ store, accountId, send: sendEntry, onSent: () => {} });
    return {
        store,
        queue: () => selectQueue(store.getState(), accountId),
        save: (entry) => enqueue({ accountId, teamId, projectId, entry }),
        kill: () => {
            sender.stop();
            link.setItem = link.removeItem = () => new Promise(() => {});
        },
    };
};

const savedAmounts = async ({ projectId }) =>
    (await listEntries(projectId, { limit: 200 })).items.map((entry) => entry.actualCents).reverse();

afterEach(noteServerAnswered);

test.each([1, 2, 3])(
    'through dropped requests, lost replies and restarts each entry arrives once, in order (seed %i)',
    async (seed) => {
        const firm = await openFirm();
        const disk = createDisk();
        let app = await launch(disk, firm);
        const amounts = Array.from({ length: 30 }, (_, index) => index + 1);
        const FATES = {
            delivered: (deliver) => deliver(),
            dropped: timeOut,
            replyLost: (deliver) => deliver().then(timeOut),
            throttled: () => answer(429, 'too_many_requests'),
            crashed: () => answer(500, 'internal'),
        };
        const fates = fc.sample(fc.constantFrom(...Object.keys(FATES)), { seed, numRuns: 120 });
        const restarts = fc.sample(fc.nat(3), { seed, numRuns: amounts.length });
        network.intercept = ({ method }, deliver) =>
            method === 'post' ? FATES[fates.shift() ?? 'delivered'](deliver) : deliver();

        for (const amount of amounts) {
            expect(await app.save(costOf(amount))).toBe(true);
            if (restarts.shift() > 0) continue;
            app.kill();
            app = await launch(disk, firm);
        }
        await waitFor(() => expect(app.queue()).toEqual([]), PATIENT);
        app.kill();
        expect(await savedAmounts(firm)).toEqual(amounts);
        expect(network.sent.filter(({ url }) => url.endsWith('/entries')).length).toBeGreaterThan(2 * amounts.length);
    },
);

test('a rejected entry keeps its reason, blocks nothing, and can be corrected', async () => {
    const firm = await openFirm();
    const app = await launch(createDisk(), firm);
    const tooEarly = costOf(1, { date: '2001-01-01' });
    await app.save(tooEarly);
    await app.save(costOf(2));
    await waitFor(() => expect(app.queue()).toHaveLength(1), PATIENT);
    const [rejected] = app.queue();
    expect(rejected.rejection.message).toMatch(/La data deve essere tra/);

    app.store.dispatch(entryQueued({ ...rejected, entry: costOf(1, { id: tooEarly.id }) }));
    await waitFor(() => expect(app.queue()).toEqual([]), PATIENT);
    app.kill();
    expect(await savedAmounts(firm)).toEqual([2, 1]);
});

test('entries wait for their account, and no other account sends them', async () => {
    const firm = await openFirm();
    const disk = createDisk();
    await signOut();
    const signedOut = await launch(disk, firm);
    await signedOut.save(costOf(7));
    signedOut.kill();

    const other = await launch(disk, await signUpSomeone());
    expect(other.queue()).toEqual([]);
    other.kill();
    expect(network.sent.filter(({ url }) => url.endsWith('/entries'))).toEqual([]);

    await signIn(firm);
    const back = await launch(disk, firm);
    await waitFor(() => expect(back.queue()).toEqual([]), PATIENT);
    back.kill();
    expect(await savedAmounts(firm)).toEqual([7]);
});
