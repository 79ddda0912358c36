import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { OperatorError } from '../errors.js';
import { writeWhole } from './folder.js';

// A snapshot is a preamble (signature, format, key check, salt) and then records. A record is gzipped JSON, sealed with
// its position, and the last one is `null`: none can be changed, moved or cut off unnoticed.
const FORMAT = 2;
const SIGNATURE = Buffer.from('WPDSNAP');
const CHECK_AT = SIGNATURE.length + 1;
const SALT_AT = CHECK_AT + 8;
const PREAMBLE_BYTES = SALT_AT + 16;
const [LENGTH_BYTES, NONCE_BYTES, TAG_BYTES] = [4, 12, 16];
const CIPHER = 'aes-256-gcm';

const [compress, decompress] = [gzip, gunzip].map((action) => promisify(action));

const keyCheckOf = (secrets) => secrets.keyFor('snapshot key check').subarray(0, SALT_AT - CHECK_AT);
const keyOf = (secrets, preamble) => secrets.keyFor(`snapshot ${preamble.toString('hex')}`);

async function seal(key, position, record) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(`${position}`));
    const body = Buffer.concat([cipher.update(await compress(JSON.stringify(record))), cipher.final()]);
    const length = Buffer.alloc(LENGTH_BYTES);
    length.writeUInt32BE(NONCE_BYTES + body.length + TAG_BYTES);
    return Buffer.concat([length, nonce, body, cipher.getAuthTag()]);
}

async function unseal(key, position, sealed) {
    const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
    decipher.setAAD(Buffer.from(`${position}`)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const body = Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
    return JSON.parse(await decompress(body));
}

export function writeSnapshot(file, secrets, head, pages) {
    const salt = randomBytes(PREAMBLE_BYTES - SALT_AT);
    const preamble = Buffer.concat([SIGNATURE, Buffer.of(FORMAT), keyCheckOf(secrets), salt]);
    const key = keyOf(secrets, preamble);
    async function* chunks() {
        let position = 0;
        yield preamble;
        yield await seal(key, position++, head);
        for await (const page of pages) yield await seal(key, position++, page);
        yield await seal(key, position, null);
    }
    return writeWhole(file, chunks());
}

async function readFrom(handle, file, secrets) {
    const refusal = (reason) => new OperatorError(`${file} ${reason}.`);
    const damaged = () => Promise.reject(refusal('is damaged'));
    const { size } = await handle.stat();
    let offset = 0;
    let position = 0;

    async function take(length) {
        if (offset + length > size) return damaged();
        const { buffer } = await handle.read(Buffer.alloc(length), 0, length, offset);
        offset += length;
        return buffer;
    }

    const preamble = await take(PREAMBLE_BYTES);
    if (!SIGNATURE.equals(preamble.subarray(0, SIGNATURE.length))) throw refusal('is damaged, or is not a snapshot');
    if (preamble[SIGNATURE.length] > FORMAT) throw refusal('comes from a newer release, or is damaged');
    if (!keyCheckOf(secrets).equals(preamble.subarray(CHECK_AT, SALT_AT))) {
        throw refusal('was made with another key, or is damaged. Check DATA_KEY or data.key');
    }
    const key = keyOf(secrets, preamble);

    async function nextRecord() {
        const length = (await take(LENGTH_BYTES)).readUInt32BE();
        return unseal(key, position++, await take(length)).catch(damaged);
    }

    const head = await nextRecord();
    const pagesAt = offset;

    async function* withHead(newHead) {
        yield preamble;
        yield await seal(key, 0, newHead);
        yield* handle.createReadStream({ start: pagesAt, autoClose: false });
    }

    return {
        format: preamble[SIGNATURE.length],
        head,
        async *pages() {
            for (let page = await nextRecord(); page; page = await nextRecord()) yield page;
            if (offset < size) await damaged();
        },
        replaceHead: (newHead) => writeWhole(file, withHead(newHead)),
    };
}

/** Calls `work({ format, head, pages, replaceHead })`. Only a reading of `pages()` to its end shows that the file is whole. */
export async function readSnapshot(file, secrets, work) {
    const handle = await open(file);
    return readFrom(handle, file, secrets)
        .then(work)
        .finally(() => handle.close());
}

/** Reads all of the file, and gives its head and how many rows it has of each table. */
export const verifySnapshot = (file, secrets) =>
    readSnapshot(file, secrets, async ({ head, pages }) => {
        const counts = { projects: 0, entries: 0 };
        for await (const { table, rows } of pages()) counts[table] = (counts[table] ?? 0) + rows.length;
        return { head, counts };
    });
