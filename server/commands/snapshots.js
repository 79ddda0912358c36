import { eraseFromSnapshots } from '../backup/erasure.js';
import { ACCOUNTS, snapshotsDir, storedSnapshots } from '../backup/folder.js';
import { readSnapshot, verifySnapshot } from '../backup/format.js';
import { restoreSnapshot } from '../backup/restore.js';
import { everySubject, takeSnapshot } from '../backup/take.js';
import { openDatabase } from '../db/index.js';
import { OperatorError } from '../errors.js';
import { loadSecrets } from '../secrets.js';

// A team's name is its Owner's text, so it is quoted and escaped before it reaches a terminal.
const titleOf = ({ team, takenAt }) => `${team ? JSON.stringify(team.name) : 'the accounts'} at ${takenAt}`;

function summaryOf({ head, counts: { projects, entries, users } }) {
    return `${titleOf(head)} (${head.team ? `projects: ${projects}, entries: ${entries}` : `accounts: ${users}`})`;
}

function reportFault(error) {
    console.error(error.message);
    process.exitCode = 1;
}

/** Prints a line for each file. One that cannot be read is reported, and the rest go on. */
async function describeEach(settings, files, describe) {
    const secrets = await loadSecrets(settings);
    for (const file of files)
        await describe(file, secrets).then((text) => console.log(`${file}  ${text}`), reportFault);
}

export async function make({ settings, clock }, [subject]) {
    const database = await openDatabase(settings, 'reader');
    try {
        for (const each of subject ? [subject] : await everySubject(database.db)) {
            const file = await takeSnapshot({ database, settings, clock }, each);
            if (file) console.log(file);
            else if (subject && subject !== ACCOUNTS)
                throw new OperatorError(`There is no team with the id ${subject}.`);
        }
        // An account may have been deleted while its team was being read.
        await eraseFromSnapshots({ database, settings }, (error) => console.error(error.message));
    } finally {
        await database.close();
    }
}

export async function list({ settings }, [subject]) {
    const stored = (await storedSnapshots(settings.dataDir)).filter((found) => !subject || found.subject === subject);
    if (stored.length === 0) return console.log(`No snapshots in ${snapshotsDir(settings.dataDir)}`);
    const files = stored.map(({ file }) => file);
    await describeEach(settings, files, (file, secrets) => readSnapshot(file, secrets, ({ head }) => titleOf(head)));
}

export async function verify({ settings }, given) {
    const files = given.length > 0 ? given : (await storedSnapshots(settings.dataDir)).map(({ file }) => file);
    if (files.length === 0) throw new OperatorError(`No snapshots in ${snapshotsDir(settings.dataDir)}`);
    await describeEach(settings, files, async (...source) => `intact: ${summaryOf(await verifySnapshot(...source))}`);
}

export async function restore(surroundings, [file], { owner }) {
    const result = await restoreSnapshot(surroundings, file, { ownerEmail: owner?.toLowerCase() });
    if (result.savedFile) console.log(`The team as it was until now is saved in ${result.savedFile}`);
    console.log(`Restored ${summaryOf(result)}`);
    for (const email of result.leftOut) {
        console.log(`Left out ${email}: the address now belongs to an account that has not proved the mailbox.`);
    }
}
