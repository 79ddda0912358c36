import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { showNumber } from '../../../domain/display.js';
import { IMPORT_LIMITS } from '../../../domain/imports/limits.js';
import { PastLimit, Unreadable } from './faults.js';

export const TOO_MANY_FILES = `L’archivio contiene più di ${showNumber(IMPORT_LIMITS.zipEntries)} file: dividilo in più parti`;

const damaged = () => {
    throw new Unreadable('Il file è danneggiato o incompleto: scaricalo o salvalo di nuovo');
};

export const isZip = (bytes) => ['504b0304', '504b0506'].includes(bytes.toString('hex', 0, 4));

// yauzl stops at the size that the entry declares, so a limit on that size holds.
async function unpack(archive, entry) {
    const bytes = Buffer.concat(await (await archive.openReadStreamPromise(entry)).toArray());
    return crc32(bytes) === entry.crc32 ? bytes : damaged();
}

async function listed(archive) {
    const files = [];
    for await (const entry of archive.eachEntry()) {
        files.push({
            path: yauzl.getFileNameLowLevel(entry.generalPurposeBitFlag, entry.fileNameRaw, entry.extraFields, false),
            size: entry.uncompressedSize,
            async read() {
                if (entry.isEncrypted()) throw new Unreadable('Il file è protetto da una password: estrailo prima');
                return unpack(archive, entry).catch(damaged);
            },
        });
    }
    return files.filter(({ path }) => !path.endsWith('/'));
}

/** `[{ path, size, read }]`. Nothing is unpacked until it is read, and nothing is written to disk. */
export async function filesInZip(bytes) {
    const archive = await yauzl.fromBufferPromise(bytes, { decodeStrings: false }).catch(damaged);
    if (archive.entryCount > IMPORT_LIMITS.zipEntries) throw new PastLimit(TOO_MANY_FILES);
    return listed(archive).catch(damaged);
}
