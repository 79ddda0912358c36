import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './expo.js';

const filesIn = (path) =>
    statSync(join(ROOT, path)).isDirectory()
        ? readdirSync(join(ROOT, path))
              .filter((name) => name !== 'test')
              .sort()
              .flatMap((name) => filesIn(`${path}/${name}`))
        : [path];

const fingerprintOf = (sources) =>
    sources
        .flatMap(filesIn)
        .reduce((hash, file) => hash.update(file).update(readFileSync(join(ROOT, file))), createHash('sha256'))
        .digest('hex');

/** Runs `work` unless the stamp file says that it was done for these very sources, by this major version of Node. */
export const whenChanged = (sources, stampFile, work) => {
    const stamp = join(ROOT, stampFile);
    // The SQLite addon loads only in the Node that it was built for.
    const fingerprint = `${fingerprintOf(sources)} ${process.versions.modules}`;
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
    work();
    writeFileSync(stamp, fingerprint);
};
