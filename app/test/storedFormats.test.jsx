// What release 1.0.0 left on a device, and what a newer server may send to this one.
import './support/network';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { noticeOf } from '../../domain/alerts/notice';
import { economicAfter } from '../../domain/preview';
import { view } from '../../server/test/fixtures/contents.json';
import { CACHE_FORMAT, upgradedCache } from '../src/api/cacheFormat';
import { listEntries, sendEntry } from '../src/api/entries';
import { keys } from '../src/api/queryKeys';
import AlertCard from '../src/components/dashboard/AlertCard';
import EntryLine from '../src/components/entries/EntryLine';
import { FeedbackContext } from '../src/hooks/useFeedback';
import { createStore } from '../src/store/createStore';
import { startQueueSender } from '../src/store/queueSender';
import { selectQueue } from '../src/store/queueSlice';
import { activityTextOf } from '../src/wording/activity';
import { economicFiguresOf } from '../src/wording/economicFigures';
import { typedEntryOf } from '../src/forms/entryForm';
import { todayInRome } from '../src/utils/today';
import { createDisk } from './support/disk';
import { costOf, openFirm } from './support/firm';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

const date = '2027-03-01';

test('a queue of format 1 is sent whole, and its entries can be corrected', async () => {
    const { accountId, teamId, projectId } = await openFirm();
    const released = { estimatedCents: null, credit: false, description: 'Vetri' };
    const entries = [
        costOf(0, { ...released, estimatedCents: 500_000 }),
        costOf(20_000, { ...released, credit: true }),
        { id: costOf(1).id, kind: 'log', date: todayInRome(), units: 3, hours: 7.5, notes: '' },
    ];
    const disk = createDisk();
    for (const [position, entry] of entries.entries()) {
        const item = { accountId, teamId, projectId, projectName: 'Villa Bianchi', entry, position, rejection: null };
        await disk.setItem(`queue.${entry.id}`, JSON.stringify({ version: 1, item }));
    }
    await disk.setItem('persist:settings', JSON.stringify({ theme: '"dark"', _persist: '{"version":1}' }));
    const { store, rehydrated } = createStore(disk);
    await rehydrated;
    expect(store.getState().settings).toMatchObject({ theme: 'dark', lastEntryKinds: {} });
    expect(entries.map(typedEntryOf)).toMatchObject([
        { line: 'expected', supplier: '' },
        { line: 'credit' },
        { people: '1' },
    ]);

    const sender = startQueueSender({ store, accountId, send: sendEntry, onSent: () => {} });
    await waitFor(() => expect(selectQueue(store.getState(), accountId)).toEqual([]), { timeout: 30_000 });
    sender.stop();
    expect((await listEntries(projectId)).items.reverse()).toMatchObject(entries);
});

test('a queue of format 2 corrects and removes what had already reached the server', async () => {
    const { accountId, teamId, projectId } = await openFirm();
    const [corrected, removed] = [costOf(100), costOf(200)];
    const place = {
        accountId,
        teamId,
        teamName: 'Cantiere Nord',
        projectId,
        projectName: 'Villa Bianchi',
        rejection: null,
    };
    const disk = createDisk();
    for (const entry of [corrected, removed]) await sendEntry({ ...place, entry });
    for (const item of [
        {
            ...place,
            position: 1,
            entry: { ...corrected, actualCents: 150 },
            isRemoval: false,
            earlier: [{ projectId, entry: corrected }],
        },
        { ...place, position: 2, entry: removed, isRemoval: true },
    ]) {
        await disk.setItem(`queue.${item.entry.id}`, JSON.stringify({ version: 2, item }));
    }
    const { store, rehydrated } = createStore(disk);
    await rehydrated;

    const sender = startQueueSender({ store, accountId, send: sendEntry, onSent: () => {} });
    await waitFor(() => expect(selectQueue(store.getState(), accountId)).toEqual([]), { timeout: 30_000 });
    sender.stop();
    expect((await listEntries(projectId)).items).toMatchObject([{ id: corrected.id, actualCents: 150 }]);
});

test('a cache of format 1 keeps its dashboards, ready to show and to preview, and a later one is left to be discarded', () => {
    const released = Object.values(view).find((answer) => answer.kpis?.economic.actualCents > 0);
    const queryOf = (queryKey, data) => ({ queryKey, state: { data, dataUpdatedAt: 5 } });
    const queries = [queryOf(keys.dashboard('p'), released), queryOf(keys.teams, []), queryOf(keys.entries('p'), {})];
    const { buster, clientState } = upgradedCache({ buster: '1', clientState: { queries } });
    expect([buster, clientState.queries.map(({ state }) => state.isInvalidated)]).toEqual([CACHE_FORMAT, [true, true]]);

    const dashboard = clientState.queries[0].state.data;
    expect(economicFiguresOf(dashboard).forecastMargin).toMatchObject({
        value: '€ 3.500,00',
        verdict: '€ 500,00 sotto l’obiettivo',
    });
    const added = [costOf(100_000, { estimatedCents: 0, date })];
    expect(economicAfter(dashboard, { added }).forecastMarginCents).toBe(250_000);
    expect(upgradedCache({ buster: '3' })).toEqual({ buster: '3' });
});

test('an unknown entry kind, field, action or alert kind reads as something plain', () => {
    const textOf = (action, details) => activityTextOf({ action, actorName: 'Anna', details });
    expect(textOf('entry.created', { kind: 'photo', after: { date } })).toMatchObject({
        sentence: 'Anna ha registrato una voce',
        facts: ['Registrazione, 01/03/2027'],
    });
    const before = { date, type: 'near_miss' };
    expect(textOf('entry.updated', { kind: 'safety', before, after: { date, type: 'fire', floor: 3 } }).facts).toEqual([
        'Evento di sicurezza, —, 01/03/2027',
        'Evento da Quasi infortunio a Evento di sicurezza',
        'Altri dati modificati',
    ]);
    expect(textOf('project.updated', { fields: ['colour'] }).facts).toEqual(['Altri dati']);
    expect(textOf('alert.acknowledged', { kind: 'weather' }).sentence).toBe('Anna ha visto un avviso sul progetto');

    const alert = { kind: 'weather', severity: 'info', status: 'acknowledged', message: 'Vento forte', since: date };
    expect(noticeOf({}, alert).body).toBe('Nuovo avviso sul progetto');
    const client = new QueryClient({ defaultOptions: { queries: { enabled: false, gcTime: Infinity } } });
    render(
        <QueryClientProvider client={client}>
            <NavigationContainer>
                <FeedbackContext value={{}}>
                    <AlertCard alert={alert} />
                    <EntryLine entry={{ kind: 'photo', date }} today={date} />
                </FeedbackContext>
            </NavigationContainer>
        </QueryClientProvider>,
    );
    for (const words of ['Avviso', 'Vento forte', 'Registrazione']) expect(screen.getByText(words)).toBeOnTheScreen();
});
