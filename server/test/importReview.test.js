import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipOf } from '../../scripts/demo/invoiceFiles.js';
import { bill, CARRIER, GLAZIER, importerOf, openImportingFirm, valuesOf } from './support/imports.js';
import { creditNote, deposit, finalInvoice, invoice, order, outlookOf } from './support/money.js';
import { entry } from './support/people.js';

const archiveOf = (...invoices) =>
    zipOf(Object.fromEntries(invoices.map((fields, index) => [`f${index}.xml`, bill({ number: index, ...fields })])));

const FROM_GLAZIER = { supplier: 'Vetreria Cantù', supplierVat: GLAZIER.vat };

test('a document is a duplicate by supplier, year and number, typed by hand or sent twice', async (t) => {
    const { owner, entriesUrl, rowsOf, server } = await openImportingFirm(t);
    await owner.post(entriesUrl, invoice(1, { ...FROM_GLAZIER, documentNumber: 'ft 7-a' }));
    await owner.post(entriesUrl, invoice(2, { supplier: 'TRASPORTI LAMPO', documentNumber: '3' }));
    const before = await server.dump();
    const rows = await rowsOf(
        archiveOf(
            { number: 'FT007/A' },
            { number: 'FT007/A', date: '2026-03-05' },
            { number: 'FT007/A', from: CARRIER, lines: { Viaggio: 5 } },
            { number: '3', from: CARRIER },
            { number: '8', lines: { Vetri: 8 } },
            { number: '8', lines: { Vetri: 8 } },
        ),
    );
    assert.deepEqual(valuesOf(rows, 'duplicate'), [true, false, false, true, false, true]);
    assert.deepEqual([rows[0].match.documentNumber, rows[5].match.file], ['ft 7-a', 'f4.xml']);
    assert.deepEqual(await server.dump(), before);
});

test('a row without a document is a duplicate by project, date, amount and description', async (t) => {
    const { owner, entriesUrl, rowsOf, addProject } = await openImportingFirm(t);
    await addProject({ name: 'Scuola Verdi' });
    await owner.post(entriesUrl, invoice(50, { description: 'Viti e tasselli' }));
    const lines = [
        'Villa Bianchi;1/3/27;50;VITI E TASSELLI',
        'Villa Bianchi;1/3/27;50;Silicone',
        'Scuola Verdi;1/3/27;50;Viti e tasselli',
        'Villa Bianchi;2/3/27;50;Viti e tasselli',
    ];
    const rows = await rowsOf(['Progetto;Data;Importo;Descrizione', ...lines].join('\n'));
    assert.deepEqual(valuesOf(rows, 'duplicate'), [true, false, false, false]);
    assert.deepEqual(valuesOf(rows, 'possibleDuplicate'), [false, true, true, false]);
});

test('a sheet may give one invoice a row for each job or item', async (t) => {
    const { rowsOf, addProject } = await openImportingFirm(t);
    await addProject({ name: 'Scuola Verdi' });
    const lines = ['Villa Bianchi;50;Viti', 'Scuola Verdi;50;Viti', 'Villa Bianchi;70;Vetri', 'Villa Bianchi;70;Vetri'];
    const sheet = [
        'Data;Fornitore;Numero;Progetto;Importo;Descrizione',
        ...lines.map((line) => `1/3/27;Neri;9;${line}`),
    ];
    assert.deepEqual(valuesOf(await rowsOf(sheet.join('\n')), 'duplicate'), [false, false, false, true]);
});

test('the job is proposed from its name or client, and never when two fit', async (t) => {
    const { project: villa, rowsOf, addProject } = await openImportingFirm(t);
    const school = await addProject({ name: 'Scuola Sant’Anna', client: 'Comune di Erba' });
    const gym = await addProject({ name: 'Palestra', client: 'Comune di Erba' });
    const file = archiveOf(
        { references: { DatiContratto: { IdDocumento: '4', CodiceCommessaConvenzione: 'VILLA BIANCHI' } } },
        { purpose: "Cantiere scuola Sant'Anna" },
        { lines: { 'Vetri per famiglia Bianchi': 10 } },
        { purpose: 'Lavori per il Comune di Erba' },
        { purpose: 'Villa Bianchini' },
    );
    const rows = await rowsOf(file);
    assert.deepEqual(valuesOf(rows, 'projectId'), [villa.id, school.id, villa.id, null, null]);
    assert.deepEqual(rows[3].candidateIds.sort(), [school.id, gym.id].sort());
    const fromGym = await rowsOf(file, { projectId: gym.id });
    assert.deepEqual(valuesOf(fromGym, 'projectId'), [villa.id, school.id, villa.id, null, gym.id]);
});

test('a row says when its job cannot take it', async (t) => {
    const { owner, rowsOf, addProject } = await openImportingFirm(t);
    await owner.post(`/projects/${(await addProject({ name: 'Vecchio' })).id}/archive`);
    const [late, archived] = await rowsOf('Progetto;Data;Importo\nVilla Bianchi;1/3/29;5\nVecchio;1/3/27;5');
    assert.match(late.problem, /Registrazioni fino al/);
    assert.match(archived.problem, /“Vecchio” è archiviato/);
});

test('the category comes from the supplier’s last cost', async (t) => {
    const { owner, entriesUrl, rowsOf } = await openImportingFirm(t);
    await owner.post(entriesUrl, invoice(1, { ...FROM_GLAZIER, category: 'subcontract', date: '2027-03-02' }));
    await owner.post(entriesUrl, invoice(2, { ...FROM_GLAZIER, category: 'material' }));
    assert.deepEqual(valuesOf(await rowsOf(archiveOf({}, { from: CARRIER })), 'category', 'categoryFrom'), [
        ['subcontract', 'supplier'],
        ['other', null],
    ]);
});

test('invoices bill their supplier’s open order, and a credit note follows the invoice that it cites', async (t) => {
    const { owner, project, projectUrl, entriesUrl, rowsOf, save } = await openImportingFirm(t);
    const frames = await owner.post(entriesUrl, order(5000, { supplier: 'Vetreria Cantù' }));
    await owner.post(entriesUrl, order(300, { supplier: 'Altri' }));
    const citing = (IdDocumento) => ({ type: 'TD04', references: { DatiFattureCollegate: { IdDocumento } } });
    const file = archiveOf(
        { number: 'A', lines: { Acconto: 2000 } },
        { number: 'B', date: '2027-03-20', lines: { Saldo: 3400 } },
        { ...citing('B'), date: '2027-03-25', lines: { Sconto: 400 } },
        { number: 'C', from: CARRIER, lines: { Viaggio: 200 } },
        { ...citing('C'), from: CARRIER, lines: { Sconto: 50 } },
    );
    const rows = await rowsOf(file, { projectId: project.id });
    assert.deepEqual(valuesOf(rows, 'parentId', 'parentKey', 'final'), [
        [frames.id, null, false],
        [frames.id, null, true],
        [frames.id, null, false],
        [null, null, false],
        [null, rows[3].key, false],
    ]);
    await save(rows);
    assert.deepEqual(await outlookOf(owner, projectUrl), [5150, 300, 0, 10_000]);
    const saved = await owner.list(`${entriesUrl}?q=lampo`);
    assert.equal(saved.find(({ credit }) => credit).parentId, saved.find(({ credit }) => !credit).id);
});

test('a supplier that is not a job cost is skipped until that is taken back', async (t) => {
    const { owner, teamUrl, preview } = await openImportingFirm(t);
    const url = `${teamUrl}/ignored-suppliers`;
    const file = archiveOf({}, { from: CARRIER });
    for (let attempt = 0; attempt < 2; attempt++) await owner.post(url, { ...FROM_GLAZIER, ignored: true });
    assert.deepEqual(await owner.list(url), [FROM_GLAZIER]);
    const { rows, skipped } = await preview(file);
    assert.deepEqual([valuesOf(rows, 'supplier'), valuesOf(skipped, 'supplier')], [[CARRIER.name], [GLAZIER.name]]);
    await owner.post(url, { ...FROM_GLAZIER, ignored: false });
    assert.equal((await preview(file)).rows.length, 2);
});

test('an Editor learns of another job only that the firm already has the document', async (t) => {
    const firm = await openImportingFirm(t);
    const { server, owner, project, addProject, hire } = firm;
    const secret = await addProject({ name: 'Riservato' });
    const fields = { ...FROM_GLAZIER, documentNumber: '1', description: 'Segreto' };
    await owner.post(`/projects/${secret.id}/entries`, invoice(777.77, fields));
    await owner.post(`/projects/${secret.id}/entries`, order(777.77, fields));
    const editor = await hire('Elio', 'editor', [project.id]);
    const { url, preview, upload } = importerOf(server, firm, editor);

    const answer = await preview(bill({ purpose: 'Per il cantiere riservato' }));
    assert.deepEqual(valuesOf(answer.rows, 'duplicate', 'match', 'projectId'), [[true, null, null]]);
    const known = await editor.post(`${url}/known`, { lookups: ['name vetreria cantu', '1 name vetreria cantu'] });
    assert.doesNotMatch(JSON.stringify([answer, known]), new RegExp(`${secret.id}|Segreto|:77777`));
    assert.equal((await upload(bill(), { projectId: secret.id })).status, 403);

    await owner.patch(`${firm.teamUrl}/members/${editor.id}`, { seesAmounts: false });
    assert.deepEqual([(await upload(bill())).status, (await editor.send('GET', url)).status], [403, 403]);
});

test('the costs sheet of the firm’s own export comes back as duplicates', async (t) => {
    const { server, owner, teamUrl, entriesUrl, addProject, preview } = await openImportingFirm(t);
    const frames = await owner.post(entriesUrl, order(5000, { ...FROM_GLAZIER, quotedCents: 1, description: 'Telai' }));
    const costs = [
        deposit(frames, 2000, { ...FROM_GLAZIER, documentNumber: '007' }),
        finalInvoice(frames, 3400.01),
        creditNote(400, { parentId: frames.id }),
        invoice(12.5, { estimatedCents: 0, description: 'Totale' }),
        invoice(12.5, { description: '=1+1\n"più" <b>' }),
    ];
    for (const cost of costs) await owner.post(entriesUrl, cost);
    const priced = await addProject({ name: 'Scuola', hourlyCostCents: 3000 });
    await owner.post(`/projects/${priced.id}/entries`, entry('log', { hours: 8 }));

    const { rawPayload: file } = await server.app.inject({
        url: `${teamUrl}/spreadsheet?from=2027-03-01&to=2027-03-31`,
        headers: { authorization: `Bearer ${owner.accessToken}` },
    });
    const { rows, skipped, table } = await preview(file);
    assert.equal(table.sheet, 'Costi');
    assert.deepEqual(valuesOf(rows, 'duplicate', 'problem'), Array(6).fill([true, null]));
    assert.deepEqual(valuesOf(skipped, 'reason'), [
        'Sono le ore di lavoro dei rapportini: il loro costo è già calcolato',
        'È una riga di totale',
    ]);
});
