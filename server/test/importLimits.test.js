import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { IMPORT_LIMITS } from '../../domain/imports/limits.js';
import { zipOf } from '../../scripts/demo/invoiceFiles.js';
import { bill, envelopeOf, openImportingFirm, valuesOf, workbookOf } from './support/imports.js';
import { invoice } from './support/money.js';

const MEGABYTE = 1024 * 1024;
// The test's own files are in this process too.
const MEMORY_CAP = 600 * MEGABYTE;

const firm = await openImportingFirm({ after }, { env: { LOG_LEVEL: 'error' } });
const { server, owner, project, url, upload, preview, rowsOf, refusalOf, bodyOf } = firm;

const sheetOf = (count) => `Data;Importo\n${Array.from({ length: count }, (_, row) => `1/3/27;${row + 1}\n`).join('')}`;

/** The archive with another unpacked size declared for each of its files. */
function declaring(size, archive) {
    const ENTRY = Buffer.from('504b0102', 'hex');
    for (let at = archive.indexOf(ENTRY); at >= 0; at = archive.indexOf(ENTRY, at + 1))
        archive.writeUInt32LE(size, at + 24);
    return archive;
}

test('no cut or garbled file gets a 500, saves anything, or gives a sound-looking row that cannot be saved', async () => {
    const workbook = await workbookOf({
        Costi: [
            ['Data', 'Descrizione', 'Importo'],
            [new Date('2027-03-01'), 'Vetri', 12.5],
        ],
    });
    const [parts, SHEET] = [unzipSync(workbook), 'xl/worksheets/sheet1.xml'];
    const samples = [
        [
            'costi.csv',
            'Data;Descrizione;Importo;Preventivo\n01/03/2027;"Vetri; più posa";1.234,56;1.000\n2/3/27;Reso;-5;',
        ],
        ['costi.xlsx', workbook],
        ['foglio.xlsx', parts[SHEET], (sheet) => zipOf({ ...parts, [SHEET]: sheet })],
        ['fattura.xml', bill()],
        ['fattura.xml.p7m', envelopeOf(bill(), 100)],
        ['fatture.zip', zipOf({ 'a.xml': bill(), 'b.xml.p7m': envelopeOf(bill({ number: '2' })) })],
    ];
    const place = fc.noBias(fc.nat());
    const harms = fc.sample(fc.array(fc.tuple(place, fc.noBias(fc.nat(255))), { minLength: 1, maxLength: 4 }), {
        seed: 16,
        numRuns: 40,
    });
    const before = await server.dump();
    for (const [name, content, packed = (bytes) => bytes] of samples) {
        for (const changes of harms) {
            const [whole, garbled] = [Buffer.from(content), Buffer.from(content)];
            for (const [at, byte] of changes) garbled[at % whole.length] = byte;
            for (const bytes of [garbled, whole.subarray(0, changes[0][0] % whole.length)]) {
                const { status, body } = await upload(packed(bytes), { name, projectId: project.id });
                const asked = `${name} ${JSON.stringify(changes)}: ${body.message} ${server.logged.at(-1)}`;
                assert.ok(status === 200 || (status === 400 && body.message.startsWith(`“${name}”`)), asked);
                const sound = body.rows?.filter(({ problem }) => !problem) ?? [];
                if (sound.length > 0) await owner.post(`${url}/effect`, bodyOf(sound));
            }
        }
    }
    assert.deepEqual(await server.dump(), before);
    assert.ok(process.resourceUsage().maxRSS * 1024 < MEMORY_CAP);
});

test('5,000 rows are read, saved and undone, and one more is refused', async () => {
    const rows = await rowsOf(sheetOf(IMPORT_LIMITS.rows), { projectId: project.id });
    const saved = await owner.post(url, bodyOf(rows));
    assert.deepEqual([saved.rowCount, saved.actualCents], [5000, 50 * 5000 * 5001]);
    await owner.delete(`${url}/${saved.id}`);
    assert.deepEqual(await owner.list(firm.entriesUrl), []);

    assert.match(await refusalOf(sheetOf(IMPORT_LIMITS.rows + 1), 'lungo.csv'), /più di 5\.000 righe/);
    assert.match(await refusalOf(sheetOf(500_000), 'lunghissimo.csv'), /più di 5\.000 righe/);
    const { status, body } = await owner.send('POST', url, bodyOf([...rows, invoice(1)]));
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['rows']]);
});

test('a file of nearly 20 MB is read, and a larger one is refused by name', async () => {
    const heavy = bill({ attachment: 'QUJD'.repeat((IMPORT_LIMITS.fileBytes - MEGABYTE) / 4) });
    assert.deepEqual(valuesOf(await rowsOf(heavy), 'actualCents'), [10_000]);
    const { status, body } = await upload(Buffer.alloc(IMPORT_LIMITS.fileBytes + 1), { name: 'grande.zip' });
    assert.deepEqual([status, body.message], [413, '“grande.zip”. Il file supera i 20 MB: dividilo in più parti']);
});

test('an archive is held to its unpacked size and its depth', async () => {
    const files = Object.fromEntries(Array.from({ length: 16 }, (_, index) => [`${index}.xml`, bill()]));
    assert.match(await refusalOf(declaring(19 * MEGABYTE, zipOf(files)), 'a.zip'), /superano i 300 MB/);
    assert.match(await refusalOf(declaring(21 * MEGABYTE, zipOf(files)), 'a.zip'), /“0\.xml”\. Il file supera i 20 MB/);
    assert.match(await refusalOf(declaring(10, zipOf(files)), 'a.zip'), /“0\.xml”\. Il file è danneggiato/);
    const workbook = await workbookOf({ Costi: [['Data']] });
    assert.match(await refusalOf(declaring(19 * MEGABYTE, workbook), 'a.xlsx'), /I fogli superano i 30 MB/);

    const nested = (depth) => zipOf(depth > 1 ? { 'dentro.zip': nested(depth - 1) } : { 'a.xml': bill() });
    assert.equal((await preview(nested(IMPORT_LIMITS.zipDepth))).rows.length, 1);
    assert.match(await refusalOf(nested(IMPORT_LIMITS.zipDepth + 1), 'a.zip'), /archivi uno dentro l’altro/);
});

test('a file that would fill the reader’s memory is refused, and the next is read', async () => {
    const crowded = bill().replace('<DatiBeniServizi>', `<DatiBeniServizi>${'<a><b/></a>'.repeat(1_000_000)}`);
    assert.match(await refusalOf(crowded, 'a.xml'), /troppo complesso/);
    assert.equal((await rowsOf(bill())).length, 1);
});
