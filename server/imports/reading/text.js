import { decodeBuffer } from 'encoding-sniffer';
import { chardet } from 'jschardet';
import { IMPORT_LIMITS } from '../../../domain/imports/limits.js';

const SAVED_BY_SPREADSHEETS = { includeEncodings: ['utf-8', 'windows-1252'], maxBytes: IMPORT_LIMITS.fileBytes };

export const textOfXml = (bytes) => decodeBuffer(bytes, { defaultEncoding: 'utf-8' });

export const textOfTable = (bytes) =>
    decodeBuffer(bytes, { userEncoding: chardet.detect(bytes, SAVED_BY_SPREADSHEETS).encoding });

/** On one line, and without the characters that cannot be seen or stored. */
export const tidied = (text) =>
    text
        .toWellFormed()
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();

// The copy lets go of the whole file's text, which a piece cut from it would keep in memory.
export const shortened = (text, length) =>
    Buffer.from(text.length > length ? `${text.slice(0, length - 1)}…` : text).toString();

// 1.005 × 100 is 100.49999… in binary.
export const centsIn = (euros) => Math.sign(euros) * Math.round(Number(Math.abs(euros * 100).toPrecision(15))) || 0;
