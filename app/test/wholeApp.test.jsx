// The whole app on each phone platform's own modules, against the real server.
import { killApp, launchApp, setAirplaneMode, storedRecords } from './support/phone';
import { shared } from './support/printAndShare';

const SLOW_MS = 120_000;

const launchOnDashboard = async () => {
    const app = await launchApp(() => require('./support/firm').openFirm());
    await app.press(/Cantiere Nord/);
    await app.press(/Villa Bianchi/);
    return { app, firm: app.prepared };
};

const addCost = async (app, amount) => {
    await app.press('Aggiungi registrazione');
    await app.type('Importo fatturato, IVA esclusa', amount);
    await app.press('Salva');
};

const savedAmounts = async ({ projectId }) =>
    (await require('../src/api/entries').listEntries(projectId)).items.map(({ actualCents }) => actualCents);

const notified = () =>
    require('expo-notifications').scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.body);

test(
    'costs from this phone and another show and notify their alerts, and reach the shared report',
    async () => {
        const { app, firm } = await launchOnDashboard();
        await addCost(app, '9.500');
        await app.see(/^Budget usato al 95%/);
        expect(await savedAmounts(firm)).toEqual([950_000]);

        await require('../src/api/entries').sendEntry({ ...firm, entry: require('./support/firm').costOf(60_000) });
        await app.see(/^Budget superato di €.100,00/);
        expect(notified()).toEqual(['Nuovo avviso sul budget', 'Avviso critico sul budget']);

        await app.press('Esporta PDF');
        await app.press(/^Uso interno/, 'radio');
        await app.press('Crea il PDF');
        await app.until(() => expect(shared).toHaveLength(1));
        expect(shared[0].uri).toMatch(/Report_Villa-Bianchi_.*\.pdf$/);
        expect(String(shared[0].bytes)).toMatch(/€.10\.100,00/);

        const [{ reachabilityUrl, reachabilityTest }] = require('@react-native-community/netinfo').configure.mock
            .calls[0];
        expect([reachabilityUrl, await reachabilityTest({ status: 200 })]).toEqual([
            `${process.env.EXPO_PUBLIC_API_URL}/health`,
            true,
        ]);
    },
    SLOW_MS,
);

test(
    'a cost typed in airplane mode outlives a killed app, and is sent once when the signal is back',
    async () => {
        const { app, firm } = await launchOnDashboard();
        // The copy for offline use is written at most once a second.
        await app.until(async () => expect(String(await storedRecords())).toContain(`"${firm.projectId}","dashboard"`));
        setAirplaneMode(true);
        await app.see(/^Offline/);
        await addCost(app, '9.500');
        await app.see('In attesa di invio');
        await killApp();

        const restarted = await launchApp();
        await restarted.press(/Villa Bianchi/);
        await restarted.see(/^Offline · dati del/);
        await restarted.see('In attesa di invio');

        setAirplaneMode(false);
        await restarted.see(/^Budget usato al 95%/);
        await restarted.seeNo('In attesa di invio');
        await restarted.seeNo(/^Offline/);
        expect(await savedAmounts(firm)).toEqual([950_000]);
    },
    SLOW_MS,
);
