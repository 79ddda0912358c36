import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import * as asn1 from 'asn1js';
import writeExcelFile from 'write-excel-file/node';
import { invoiceXml } from '../../../scripts/demo/invoiceFiles.js';
import { startServer } from './harness.js';
import { openFirm, succeeded } from './people.js';

export const GLAZIER = { name: 'Vetreria Cantù & Figli S.r.l.', vat: '01110000022' };
export const CARRIER = { name: 'Trasporti Lampo S.n.c.', vat: '02220000033' };

export const bill = (fields, ...more) =>
    invoiceXml({ from: GLAZIER, date: '2027-03-05', number: '1', lines: { Vetri: 100 }, ...fields }, ...more);

const cellOf = (value) => (value instanceof Date ? { value, format: 'dd/mm/yyyy' } : value);

/** `sheets` maps names to rows of cells. */
export const workbookOf = (sheets) =>
    writeExcelFile(
        Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(cellOf)) })),
    ).toBuffer();

/** A SignedData envelope with no signer. `pieceBytes` cuts the content up, as streaming signers do. */
export function envelopeOf(content, pieceBytes) {
    const bytes = Buffer.from(content);
    const octets = (valueHex) => new asn1.OctetString({ valueHex });
    const pieces = [];
    for (let start = 0; pieceBytes && start < bytes.length; start += pieceBytes)
        pieces.push(octets(bytes.subarray(start, start + pieceBytes)));
    const typed = (type, value) =>
        new asn1.Sequence({
            value: [
                new asn1.ObjectIdentifier({ value: `1.2.840.113549.1.7.${type}` }),
                new asn1.Constructed({ idBlock: { tagClass: 3, tagNumber: 0 }, value: [value] }),
            ],
        });
    const data = typed(1, pieceBytes ? new asn1.OctetString({ value: pieces, isIndefiniteForm: true }) : octets(bytes));
    const signed = new asn1.Sequence({ value: [new asn1.Integer({ value: 1 }), new asn1.Set(), data, new asn1.Set()] });
    return Buffer.from(typed(2, signed).toBER());
}

/** What one person does with a firm's imports. */
export function importerOf(server, { teamUrl }, person) {
    const url = `${teamUrl}/imports`;
    const upload = (content, options) =>
        server.request('POST', `${url}/preview?${new URLSearchParams({ name: 'file', ...options })}`, {
            token: person.accessToken,
            body: Buffer.from(content),
            headers: { 'content-type': 'application/octet-stream' },
        });
    const preview = async (content, options) => succeeded(await upload(content, options));
    const bodyOf = (rows, fields) => ({
        id: randomUUID(),
        rows: rows.map((row) => ({ ...row, id: randomUUID(), ...fields })),
    });
    return {
        url,
        upload,
        preview,
        bodyOf,
        rowsOf: async (content, options) => (await preview(content, options)).rows,
        save: (rows, fields) => person.post(url, bodyOf(rows, fields)),
        async refusalOf(content, name) {
            const { status, body } = await upload(content, { name });
            assert.equal(status, 400, name);
            assert.ok(body.message.startsWith(`“${name}”`), body.message);
            return body.message;
        },
    };
}

export async function openImportingFirm(t, options) {
    const server = await startServer(t, options);
    const firm = await openFirm(server);
    return { server, ...firm, ...importerOf(server, firm, firm.owner) };
}

/** The named fields of each item, as a list; or the one field. */
export const valuesOf = (items, ...names) =>
    items.map((item) => (names.length === 1 ? item[names[0]] : names.map((name) => item[name])));
