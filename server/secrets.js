import { createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { databaseFile } from './db/sqlite.js';
import { StartupError } from './errors.js';

function dataKeyOf({ dataKey, dataDir }) {
    if (dataKey) return dataKey;
    const keyFile = join(dataDir, 'data.key');
    if (!existsSync(keyFile)) {
        if (existsSync(databaseFile(dataDir))) {
            throw new StartupError(`The data in ${dataDir} has lost its key. Put back ${keyFile}, or set DATA_KEY.`);
        }
        writeFileAtomic.sync(keyFile, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600 });
    }
    const storedKey = readFileSync(keyFile, 'utf8').trim();
    if (!storedKey) throw new StartupError(`${keyFile} is empty. Put the key back, or set DATA_KEY.`);
    return storedKey;
}

/** Every secret derives from the data key, so there is one thing to keep safe and to share between servers. */
export function loadSecrets(settings) {
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    const dataKey = dataKeyOf(settings);
    const keyFor = (purpose) => Buffer.from(hkdfSync('sha256', dataKey, '', purpose, 32));
    const digestKey = keyFor('digests');
    return {
        keyFor,
        digest: (...parts) => createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest('base64url'),
    };
}
