// The worker's task: a file's bytes as rows. A file is told by its content, since names are often wrong.
import { v7 as newId } from 'uuid';
import { vatKeyOf } from '../../../domain/imports/identity.js';
import {
    aboutFile,
    FILE_TOO_LARGE,
    IMPORT_LIMITS,
    showMegabytes,
    TOO_MANY_ROWS,
} from '../../../domain/imports/limits.js';
import { largestOf, sumOf } from '../../../domain/records.js';
import { contentOfEnvelope, isEnvelope } from './envelope.js';
import { PastLimit, Unreadable } from './faults.js';
import { readInvoices } from './invoices.js';
import { createJobFinder } from './jobs.js';
import { readSheets } from './sheets.js';
import { sheetsInText, sheetsInWorkbook } from './tables.js';
import { shortened, textOfTable, textOfXml, tidied } from './text.js';
import { filesInZip, isZip, TOO_MANY_FILES } from './zip.js';

// Past this many in one file, invoices are divided by amounts only, so that the answer stays small.
const INVOICE_LINES = 20_000;

const saveAs = (format) => `Il formato ${format} non si può importare: salva il file come .xlsx o .csv`;
const PDF =
    'Un PDF non si può importare: usa il file .xml della fattura elettronica, o salva i costi come .xlsx o .csv';
const OLD_EXCEL = `${saveAs('.xls')}, senza password`;
const UNKNOWN = 'Il file è danneggiato, o non è un .xlsx, un .csv, una fattura .xml o .p7m, o uno .zip di fatture';
const NOT_AN_INVOICE = 'Non è una fattura elettronica (.xml o .p7m)';
const TOO_DEEP = `Ci sono più di ${IMPORT_LIMITS.zipDepth} archivi uno dentro l’altro: estrai prima i file`;
const ZIP_TOO_LARGE = `I file superano i ${showMegabytes(IMPORT_LIMITS.zipBytes)} una volta estratti: dividi l’archivio`;
const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

// What a library throws on bytes that it cannot read is not for users.
const causeOf = (error) => (error instanceof Unreadable || error instanceof PastLimit ? error.message : UNKNOWN);

const isXml = (bytes) => /^\s*</.test(textOfXml(bytes.subarray(0, 1000)));

function createFindings({ projects, projectId }) {
    const jobOf = createJobFinder(projects, projectId);
    const [rows, skipped, parties] = [[], [], new Map()];
    let lineCount = 0;
    return {
        rows,
        skipped,
        add(file, { items, parties: named = [] }) {
            for (const { mentions, lines = [], ...item } of items) {
                if (item.reason) skipped.push({ file, ...item });
                else {
                    const kept = (lineCount += lines.length) <= INVOICE_LINES && { lines };
                    rows.push({ key: newId(), file, ...item, ...kept, ...jobOf({ ...item, mentions }) });
                }
                if (rows.length > IMPORT_LIMITS.rows || skipped.length > IMPORT_LIMITS.zipEntries)
                    throw new PastLimit(TOO_MANY_ROWS);
            }
            for (const party of named.filter(({ vatNumber }) => vatNumber)) {
                const key = vatKeyOf(party.vatNumber);
                parties.set(key, {
                    party,
                    count: (parties.get(key)?.count ?? 0) + 1,
                    isBuyer: parties.get(key)?.isBuyer || party === named[0],
                });
            }
        },
        /** The firm is the one party of every invoice, bought or sold. Between two such, it is the buyer. */
        likelyFirm: () => largestOf([...parties.values()], ({ count, isBuyer }) => count + isBuyer / 2)?.party ?? null,
    };
}

function invoicesIn(bytes, { vatNumber }) {
    let content = bytes;
    // A file signed by two people has two envelopes.
    for (let depth = 0; depth < IMPORT_LIMITS.zipDepth && isEnvelope(content); depth++)
        content = contentOfEnvelope(content);
    if (!isXml(content)) throw new Unreadable(NOT_AN_INVOICE);
    return readInvoices(textOfXml(content).trimStart(), vatNumber);
}

async function readArchive(topFiles, findings, options) {
    let [fileCount, unpackedBytes, readCount] = [0, 0, 0];

    async function readEntry({ size, read }, name, depth) {
        if (size > IMPORT_LIMITS.fileBytes) throw new Unreadable(FILE_TOO_LARGE);
        const bytes = await read();
        if (!isZip(bytes)) {
            findings.add(name, invoicesIn(bytes, options));
            readCount++;
        } else if (!/\.zip$/i.test(name))
            throw new Unreadable(`${NOT_AN_INVOICE}: un foglio di calcolo va importato da solo`);
        else if (depth === IMPORT_LIMITS.zipDepth) throw new Unreadable(TOO_DEEP);
        else await readAll(await filesInZip(bytes), depth + 1);
    }

    async function readAll(files, depth) {
        fileCount += files.length;
        unpackedBytes += sumOf(files, ({ size }) => (size > IMPORT_LIMITS.fileBytes ? 0 : size));
        if (fileCount > IMPORT_LIMITS.zipEntries) throw new PastLimit(TOO_MANY_FILES);
        if (unpackedBytes > IMPORT_LIMITS.zipBytes) throw new PastLimit(ZIP_TOO_LARGE);
        for (const file of files.filter(({ path }) => !SYSTEM_FILE.test(path))) {
            const name = shortened(tidied(file.path.split('/').at(-1)), IMPORT_LIMITS.fileName);
            await readEntry(file, name, depth).catch((error) => {
                if (error instanceof PastLimit) throw error;
                findings.skipped.push({ file: name, reason: causeOf(error), unreadable: true });
            });
        }
    }

    await readAll(topFiles, 1);
    if (readCount > 0) return;
    const [first] = findings.skipped;
    throw new Unreadable(
        `L’archivio non contiene fatture leggibili${first ? `. ${aboutFile(first.file, first.reason)}` : ''}`,
    );
}

/** Adds the file's invoices to the findings, or else gives its sheets. */
async function open(bytes, findings, options) {
    if (bytes.length === 0) throw new Unreadable('Il file è vuoto');
    if (bytes.toString('latin1', 0, 4) === '%PDF') throw new Unreadable(PDF);
    if (bytes.toString('hex', 0, 4) === 'd0cf11e0') throw new Unreadable(OLD_EXCEL);
    if (isZip(bytes)) {
        const files = await filesInZip(bytes);
        const has = (pattern) => files.some(({ path }) => pattern.test(path));
        if (has(/^xl\/workbook\.xml$/)) return sheetsInWorkbook(files);
        if (has(/^mimetype$/)) throw new Unreadable(saveAs('.ods'));
        if (has(/\.iwa$/)) throw new Unreadable(saveAs('.numbers'));
        if (has(/^\[Content_Types\]\.xml$/)) throw new Unreadable(UNKNOWN);
        return readArchive(files, findings, options);
    }
    if (isEnvelope(bytes) || isXml(bytes)) return findings.add(options.name, invoicesIn(bytes, options));
    const text = textOfTable(bytes);
    if (/\.(xlsx|xml|p7m|zip)$/i.test(options.name) && !/[;,\t]/.test(text.slice(0, 1000)))
        throw new Unreadable(UNKNOWN);
    if (text.slice(0, 1000).match(/[^\P{Cc}\s]/gu)?.length > 2) throw new Unreadable(UNKNOWN);
    return sheetsInText(text);
}

/** `{ rows, skipped, table, likelyFirm }`, or `{ refusal }` with its cause. A row has only the fields that the file gave. */
export default async function readFile({ bytes, ...options }) {
    const findings = createFindings(options);
    try {
        const sheets = await open(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), findings, options);
        const { table = null, items = [] } = sheets ? readSheets(sheets, options) : {};
        findings.add(table?.sheets.length > 1 ? `${options.name} · ${table.sheet}` : options.name, { items });
        return { rows: findings.rows, skipped: findings.skipped, table, likelyFirm: findings.likelyFirm() };
    } catch (error) {
        const [format] = /\.(xls|xlsb|ods|numbers|pdf)$/.exec(options.name.toLowerCase()) ?? [];
        if (!format || error instanceof PastLimit) return { refusal: causeOf(error) };
        return { refusal: format === '.pdf' ? PDF : saveAs(format) };
    }
}
