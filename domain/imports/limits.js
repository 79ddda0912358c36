import { showNumber } from '../display.js';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
    fileBytes: 20 * MEGABYTE,
    rows: 5000,
    fileName: 200,
    columns: 200,
    workbookBytes: 30 * MEGABYTE,
    // A download from the tax agency has a metadata file beside each invoice, and a Mac adds one beside each file.
    zipEntries: 25_000,
    zipBytes: 300 * MEGABYTE,
    zipDepth: 3,
    ignoredSuppliers: 300,
};

export const showMegabytes = (bytes) => `${bytes / MEGABYTE} MB`;

export const FILE_TOO_LARGE = `Il file supera i ${showMegabytes(IMPORT_LIMITS.fileBytes)}: dividilo in più parti`;

export const TOO_MANY_ROWS = `Ci sono più di ${showNumber(IMPORT_LIMITS.rows)} righe o documenti: importali in più volte`;

export const aboutFile = (name, cause) => `“${name}”. ${cause}`;
