import { createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { storedSnapshots } from './backup/folder.js';
import { OperatorError } from './errors.js';

export const makeDataDir = (dataDir) => mkdirSync(dataDir, { recursive: true, mode: 0o700 });

async function dataKeyOf({ dataKey, dataDir }, isNewDatabase) {
    if (dataKey) return dataKey;
    const keyFile = join(dataDir, 'data.key');
    if (!existsSync(keyFile)) {
        if (!isNewDatabase || (await storedSnapshots(dataDir)).length > 0) {
            throw new OperatorError(`The data has lost its key. Put back ${keyFile}, or set DATA_KEY.`);
        }
        makeDataDir(dataDir);
        writeFileAtomic.sync(keyFile, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600 });
    }
    const storedKey = readFileSync(keyFile, 'utf8').trim();
    if (!storedKey) throw new OperatorError(`${keyFile} is empty. Put the key back, or set DATA_KEY.`);
    return storedKey;
}

/**
 * Every secret derives from the data key, so there is one thing to keep safe and to share between servers. A key is
 * generated only where nothing is stored yet.
 */
export async function loadSecrets(settings, { isNewDatabase = false } = {}) {
    const dataKey = await dataKeyOf(settings, isNewDatabase);
    const keyFor = (purpose) => Buffer.from(hkdfSync('sha256', dataKey, '', purpose, 32));
    const digestKey = keyFor('digests');
    return {
        keyFor,
        digest: (...parts) => createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest('base64url'),
    };
}
