import { answer, network, timeOut } from './support/network';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { signIn, signOut } from '../src/api/auth';
import { noteServerAnswered } from '../src/api/connection';
import { listEntries, removeEntry, reviseEntry, sendEntry } from '../src/api/entries';
import { addProject, changeProjectStatus, readProject, removeProject } from '../src/api/projects';
import { createStore } from '../src/store/createStore';
import { changedItem, itemsLeftBy, movedItems } from '../src/store/queueChanges';
import { startQueueSender } from '../src/store/queueSender';
import { entryQueued, selectQueue } from '../src/store/queueSlice';
import { newId } from '../src/utils/ids';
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
        enqueue,
        kill: () => {
            sender.stop();
            link.setItem = link.removeItem = () => new Promise(() => {});
        },
    };
};

const savedAmounts = async ({ projectId }) =>
    (await listEntries(projectId, { limit: 200 })).items.map((entry) => entry.actualCents).reverse();

const itemOf = ({ accountId, teamId, projectId }, entry) => ({ accountId, teamId, projectId, entry });

const addSecondProject = async ({ teamId, projectId }) => {
    const { id } = await addProject(teamId, { ...(await readProject(projectId)), id: newId(), name: 'Scuola Verdi' });
    return { projectId: id };
};

const FATES = {
    delivered: (deliver) => deliver(),
    dropped: timeOut,
    replyLost: (deliver) => deliver().then(timeOut),
    throttled: () => answer(429, 'too_many_requests'),
    crashed: () => answer(500, 'internal'),
};

afterEach(noteServerAnswered);

test.each([1, 2, 3])(
    'through dropped requests, lost replies and restarts each entry arrives once, in order (seed %i)',
    async (seed) => {
        const firm = await openFirm();
        const disk = createDisk();
        let app = await launch(disk, firm);
        const amounts = Array.from({ length: 30 }, (_, index) => index + 1);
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

test.each([1, 2, 3])(
    'whatever had arrived unanswered, corrections, moves and removals end as the user left them (seed %i)',
    async (seed) => {
        const firm = await openFirm();
        const places = [{ projectId: firm.projectId }, await addSecondProject(firm)];
        const step = fc.record({ place: fc.constantFrom(...places), cents: fc.nat(2), arriving: fc.nat(4) });
        const story = fc.record({ steps: fc.array(step, { minLength: 2, maxLength: 4 }), isRemoval: fc.boolean() });
        const kept = [];

        for (const [index, { steps, isRemoval }] of fc.sample(story, { seed, numRuns: 10 }).entries()) {
            const entry = costOf(1);
            let item;
            for (const { place, cents, arriving } of steps) {
                const form = { ...place, entry: { ...entry, actualCents: 10 * (index + 1) + cents } };
                item = item ? changedItem(item, form) : { ...itemOf(firm), ...form };
                // The signal lasts for so many requests, and the item stays queued as if the last reply were lost.
                let left = arriving;
                network.intercept = ({ url }, deliver) =>
                    !url.includes('/entries') || left-- > 0 ? deliver() : timeOut();
                await sendEntry(item).catch((error) => expect(error.code).toBe('unreachable'));
            }
            network.intercept = null;
            await sendEntry({ ...item, isRemoval });
            await sendEntry({ ...item, isRemoval });
            if (!isRemoval) kept.push(item);
        }
        for (const place of places) {
            const here = kept.filter(({ projectId }) => projectId === place.projectId);
            expect(await savedAmounts(place)).toEqual(here.map(({ entry }) => entry.actualCents));
        }
    },
);

test('an entry corrected while it is on its way is sent again', async () => {
    const firm = await openFirm();
    const app = await launch(createDisk(), firm);
    const entry = costOf(1);
    network.intercept = async (_, deliver) => {
        network.intercept = null;
        await app.enqueue(changedItem(app.queue()[0], { entry: { ...entry, actualCents: 2 } }));
        return deliver();
    };
    await app.save(entry);
    await waitFor(() => expect(app.queue()).toEqual([]), PATIENT);
    app.kill();
    expect(await savedAmounts(firm)).toEqual([2]);
});

test('a correction or a removal never undoes somebody else’s work, and its refusal says what stays', async () => {
    const firm = await openFirm();
    const item = itemOf(firm, costOf(1));
    const corrected = changedItem(item, { entry: { ...item.entry, actualCents: 2 } });
    const edited = await reviseEntry(await sendEntry(item), { actualCents: 5 });
    for (const late of [corrected, { ...item, isRemoval: true }]) {
        await expect(sendEntry(late)).rejects.toMatchObject({ code: 'stale_version', stored: { actualCents: 5 } });
    }
    await removeEntry(edited);
    await expect(sendEntry(corrected)).rejects.toMatchObject({ code: 'deleted' });

    const other = itemOf(firm, costOf(7));
    await sendEntry(other);
    await changeProjectStatus(firm.projectId, 'archive');
    await expect(sendEntry({ ...other, isRemoval: true })).rejects.toMatchObject({
        code: 'archived',
        stored: { actualCents: 7 },
    });
});

test('a purchase whose project is gone moves whole, and an invoice outlives its discarded order', async () => {
    const firm = await openFirm();
    const school = await addSecondProject(firm);
    const purchaseOf = (cents) => {
        const order = costOf(0, { estimatedCents: 900 });
        return [order, costOf(cents, { parentId: order.id })].map((entry) => itemOf(firm, entry));
    };
    const [order, invoice] = purchaseOf(3);
    const discarded = purchaseOf(4);
    await sendEntry(order);
    for (const left of itemsLeftBy(discarded[0], discarded)) await sendEntry(left);
    expect(await savedAmounts(firm)).toEqual([0, 4]);

    await removeProject(firm.projectId);
    const app = await launch(createDisk(), firm);
    network.intercept = timeOut;
    for (const moved of movedItems(invoice, [order, invoice], school).reverse()) await app.enqueue(moved);
    network.intercept = null;
    await waitFor(() => expect(app.queue()).toEqual([]), PATIENT);
    app.kill();
    expect((await listEntries(school.projectId)).items).toMatchObject([
        { parentId: order.entry.id },
        { openCents: 897 },
    ]);
});

test('a rate limit holds the line for as long as the server asks, and a quota is a refusal', async () => {
    const firm = await openFirm();
    const app = await launch(createDisk(), firm);
    const throttled = answer(429, 'too_many_requests');
    throttled.headers['retry-after'] = '1';
    const answers = [throttled, answer(409, 'quota_reached')];
    const postedAt = [];
    network.intercept = ({ method }, deliver) => {
        if (method !== 'post') return deliver();
        postedAt.push(Date.now());
        return answers.shift() ?? deliver();
    };
    await app.save(costOf(1));
    await app.save(costOf(2));
    await waitFor(() => expect(app.queue()).toMatchObject([{ rejection: { message: 'quota_reached' } }]), PATIENT);
    app.kill();
    expect(postedAt[1] - postedAt[0]).toBeGreaterThanOrEqual(1000);
    expect(await savedAmounts(firm)).toEqual([2]);
});
