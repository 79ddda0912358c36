// An import on each phone platform's own modules, against the real server, with a stand-in for the system's picker.
import { killApp, launchApp } from './support/phone';
import { Buffer } from 'node:buffer';
import { invoiceXml, zipOf } from '../../scripts/demo/invoiceFiles';
import { todayInRome } from '../src/utils/today';
import { disk, File, Paths } from './support/fileSystem';

const mockPicker = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: (options) => mockPicker(options) }));

/** Like the real one, it hands over copies in the cache, and only one unless asked for several. */
const userPicks = (files) =>
    mockPicker.mockImplementationOnce(async ({ multiple }) => {
        const assets = Object.entries(files).map(([name, content]) => {
            const copy = new File(Paths.cache, 'DocumentPicker', name);
            copy.create({ intermediates: true });
            copy.write(content);
            return { name, size: content.length, uri: copy.uri };
        });
        return { canceled: false, assets: multiple ? assets : assets.slice(0, 1) };
    });

const filesIn = (folder) => [...disk.keys()].filter((uri) => uri.includes(`/${folder}/`));

test('picked files reach the server byte for byte, and their review outlives a kill but not a sign-out', async () => {
    const app = await launchApp(() => require('./support/firm').openFirm());
    await app.press(/Cantiere Nord/);
    await app.press('Importa costi');
    mockPicker.mockResolvedValueOnce({ canceled: true, assets: null });
    await app.press('Scegli i file');

    const invoice = { from: { name: 'Vetreria', vat: '01110000022' }, date: todayInRome(), number: 1 };
    userPicks({
        'costi.csv': Buffer.from(
            `Data;Descrizione;Importo\n${todayInRome()};Più viti per Villa Bianchi;12,50`,
            'latin1',
        ),
        'fatture.zip': zipOf({ 'a.xml': invoiceXml({ ...invoice, lines: { 'Vetri per Villa Bianchi': 100 } }) }),
    });
    await app.press('Scegli i file');
    await app.press('Conferma');
    await app.see('2 pronte');
    expect(filesIn('DocumentPicker')).toEqual([]);
    await killApp();

    const restarted = await launchApp();
    for (const name of ['Importa costi', 'Riprendi', 'Continua con 2 righe', 'Importa 2 righe'])
        await restarted.press(name);
    await restarted.see('2 righe importate');
    expect((await require('../src/api/entries').listEntries(app.prepared.projectId)).items).toMatchObject([
        { description: 'Vetri per Villa Bianchi', actualCents: 10_000 },
        { description: 'Più viti per Villa Bianchi', actualCents: 1250 },
    ]);

    expect(filesIn('imports')).toHaveLength(1);
    await killApp();
    await (await launchApp()).see(/Villa Bianchi/);
    await require('../src/api/session').endSession();
    expect(filesIn('imports')).toEqual([]);
}, 120_000);
