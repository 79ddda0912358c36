import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { OUR_FIRM, simplifiedInvoiceXml, zipOf } from '../../scripts/demo/invoiceFiles.js';
import { bill, CARRIER, envelopeOf, GLAZIER, openImportingFirm, valuesOf } from './support/imports.js';
import { assertRefused } from './support/people.js';

const { preview, rowsOf, refusalOf } = await openImportingFirm({ after });

const amountsIn = async (content) => valuesOf(await rowsOf(content), 'actualCents', 'credit');

test('an invoice costs the sum of its summaries, and neither its total nor its lines', async () => {
    const [row] = await rowsOf(bill({ number: '7/A', lines: { Vetri: 100, Posa: 50 }, taxable: [90.1, 45.2] }));
    assert.deepEqual(valuesOf([row], 'kind', 'date', 'actualCents', 'description', 'estimatedCents', 'problem'), [
        ['cost', '2027-03-05', 13_530, 'Vetri; Posa', null, null],
    ]);
    assert.deepEqual([row.supplier, row.supplierVat, row.documentNumber], [GLAZIER.name, `IT${GLAZIER.vat}`, '7/A']);
    assert.deepEqual(valuesOf(row.lines, 'amountCents'), [10_000, 5000]);
});

test('a simplified invoice costs its amounts less their tax, given or worked out', async () => {
    const goods = [
        { Descrizione: 'Viti', Importo: '25.00', DatiIVA: { Imposta: '4.51' } },
        { Descrizione: 'Silicone', Importo: '120.00', DatiIVA: { Aliquota: '22.00' } },
    ];
    const simplified = (type) => simplifiedInvoiceXml({ from: GLAZIER, type, date: '2027-03-05', number: '1', goods });
    assert.deepEqual(await amountsIn(simplified('TD07')), [[2049 + 9836, false]]);
    assert.deepEqual(await amountsIn(simplified('TD08')), [[2049 + 9836, true]]);
});

test('a credit note is a TD04 of either sign, or any negative document', async () => {
    for (const [type, euros] of [
        ['TD04', 40],
        ['TD04', -40],
        ['TD01', -40],
    ])
        assert.deepEqual(await amountsIn(bill({ type, lines: { Reso: euros } })), [[4000, true]]);
});

test('a lot gives one row for each body', async () => {
    const lot = bill({}, { date: '2027-03-06', number: '2', lines: { Telai: 70 } });
    assert.deepEqual(valuesOf(await rowsOf(lot), 'documentNumber', 'actualCents'), [
        ['1', 10_000],
        ['2', 7000],
    ]);
});

test('what is no cost is skipped with its reason', async () => {
    const cases = [
        ...['TD16', 'TD21', 'TD22', 'TD23', 'TD27'].map((type) => [bill({ type }), new RegExp(type)]),
        [bill({ lines: { Omaggio: 0 } }), /zero/],
        [bill({ currency: 'CHF' }), /La valuta è CHF/],
        ['<ns3:RicevutaConsegna xmlns:ns3="x"><NomeFile>a</NomeFile></ns3:RicevutaConsegna>', /ricevuta/],
        ['<FileMetadati><NomeFile>a</NomeFile></FileMetadati>', /metadati/],
    ];
    for (const [file, reason] of cases) {
        const { rows, skipped } = await preview(file);
        assert.deepEqual([rows.length, skipped.length], [0, 1]);
        assert.match(skipped[0].reason, reason);
    }
});

test('the firm’s VAT number is proposed from the files, and then tells its sales from its foreign purchases', async (t) => {
    const firm = await openImportingFirm(t);
    const file = zipOf({
        'acquisto.xml': bill({ number: 'acquisto' }),
        'vendita.xml': bill({ number: 'vendita', from: OUR_FIRM, to: CARRIER }),
        ...Object.fromEntries(
            ['TD17', 'TD18', 'TD19'].map((type) => [`${type}.xml`, bill({ type, number: type, from: OUR_FIRM })]),
        ),
    });
    assert.deepEqual((await firm.preview(file)).likelyFirm, { name: OUR_FIRM.name, vatNumber: `IT${OUR_FIRM.vat}` });

    assertRefused(await firm.owner.send('PATCH', firm.teamUrl, { vatNumber: '123' }), 400, 'invalid');
    await firm.owner.patch(firm.teamUrl, { vatNumber: OUR_FIRM.vat });
    assert.equal((await firm.owner.patch(firm.teamUrl, { name: 'Altro nome' })).vatNumber, OUR_FIRM.vat);
    const { rows, skipped, likelyFirm } = await firm.preview(file);
    assert.deepEqual(valuesOf(rows, 'documentNumber'), ['acquisto', 'TD17', 'TD18', 'TD19']);
    assert.deepEqual([valuesOf(skipped, 'file'), likelyFirm], [['vendita.xml'], null]);
    assert.equal((await firm.owner.patch(firm.teamUrl, { vatNumber: '' })).vatNumber, null);
});

test('a signed file is opened: binary, in pieces, in base64 or signed twice', async () => {
    const signed = envelopeOf(bill());
    const base64 = signed.toString('base64');
    const files = [signed, envelopeOf(bill(), 100), envelopeOf(signed), base64, base64.replace(/.{64}/g, '$&\r\n')];
    for (const file of files)
        assert.deepEqual(valuesOf(await rowsOf(file), 'supplier', 'actualCents'), [[GLAZIER.name, 10_000]]);
});

test('prefixes, marks, encodings, padding, time zones and attachments change nothing', async () => {
    const declared = (encoding) => bill().replace('UTF-8', encoding);
    const files = [
        bill().replaceAll('p:Fattura', 'Fattura').replace('xmlns:p', 'xmlns'),
        bill().replace(/<(\/?)(?!p:)(\w)/g, '<$1p:$2'),
        `\uFEFF${bill()}`,
        `\r\n${bill()}`,
        Buffer.from(declared('windows-1252'), 'latin1'),
        Buffer.from(`\uFEFF${declared('UTF-16')}`, 'utf16le'),
        bill().replace('ù', '&#249;'),
        bill().replace(/>([^<\n]+)<\//g, '>\n  $1 </'),
        bill({ date: '2027-03-05+01:00' }),
        bill({ attachment: Buffer.from(bill({ number: '9' })).toString('base64') }),
    ];
    for (const file of files) {
        assert.deepEqual(valuesOf(await rowsOf(file), 'date', 'supplier', 'documentNumber', 'actualCents'), [
            ['2027-03-05', GLAZIER.name, '1', 10_000],
        ]);
    }
});

test('no address in a file is fetched', async (t) => {
    const asked = [];
    const listener = createServer((request, response) => response.end(String(asked.push(request.url))));
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    t.after(() => listener.close());
    const address = `http://127.0.0.1:${listener.address().port}/`;
    const withProlog = (prolog) => bill().replace('?>', `?>${prolog}`);

    assert.deepEqual(await amountsIn(withProlog(`<?xml-stylesheet href="${address}"?>`)), [[10_000, false]]);
    await refusalOf(withProlog(`<!DOCTYPE x [<!ENTITY e SYSTEM "${address}">]>`).replace('Vetri', '&e;'), 'a.xml');
    assert.deepEqual(asked, []);
});

test('an invoice without its date or its amount stays, to be corrected', async () => {
    assert.match((await rowsOf(bill({ date: '2027-02-30' })))[0].problem, /La data del documento/);
    assert.match((await rowsOf(bill({ taxable: ['12,50'] })))[0].problem, /L’imponibile del documento/);
});

test('one bad file in a ZIP does not stop the rest', async () => {
    const { rows, skipped } = await preview(
        zipOf({
            'marzo/Cantù.xml': bill({ number: '1' }),
            'marzo/rotta.xml': bill().slice(0, 900),
            '__MACOSX/marzo/._Cantù.xml': 'x',
            'firmata.XML.P7M': envelopeOf(bill({ number: '2' })),
            'copia.pdf': '%PDF-1.7',
            'aprile.zip': zipOf({ 'terza.xml': bill({ number: '3' }) }),
        }),
    );
    assert.deepEqual(valuesOf(rows, 'file'), ['Cantù.xml', 'firmata.XML.P7M', 'terza.xml']);
    assert.deepEqual(valuesOf(skipped, 'file', 'reason'), [
        ['rotta.xml', 'Il file XML è danneggiato o incompleto: scaricalo di nuovo'],
        ['copia.pdf', 'Non è una fattura elettronica (.xml o .p7m)'],
    ]);
    assert.match(await refusalOf(zipOf({ 'copia.pdf': '%PDF' }), 'a.zip'), /non contiene fatture leggibili/);
    assert.match(await refusalOf('<ordine/>', 'a.xml'), /non è una fattura elettronica/);
});
