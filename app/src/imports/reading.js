// Sends the chosen files to the server one at a time, and puts to the user the questions that they raise.
import { columnsParameterOf } from '../../../domain/imports/columns';
import { vatKeyOf } from '../../../domain/imports/identity';
import { aboutFile, FILE_TOO_LARGE, IMPORT_LIMITS, TOO_MANY_ROWS } from '../../../domain/imports/limits';
import { largestOf } from '../../../domain/records';
import { t } from '../locales';

const joined = (findings) => ({
    rows: findings.flatMap(({ rows }) => rows),
    skipped: findings.flatMap(({ skipped }) => skipped),
});

const unread = ({ name }, cause) => ({
    rows: [],
    skipped: [{ file: name, reason: cause.replace(aboutFile(name, ''), ''), unreadable: true }],
});

// Sheets with the same headers get the same answers, so a workbook with one for each job asks once.
const askOnce = async ({ ask, answers }, kind, { file, table }) => {
    const headers = table.headers.map(({ header }) => header);
    const subject = JSON.stringify([kind, headers, table.columns]);
    if (!headers.some(Boolean) || !answers.has(subject)) answers.set(subject, await ask(kind, { file, table }));
    return answers.get(subject);
};

const readContent = async (reading, file, content, options) => {
    const found = await reading.send(content, { name: file.name, ...options });
    const again = (answer) => readContent(reading, file, content, { ...options, ...answer });
    const subject = { file, table: found.table };
    const [question] = found.table?.questions ?? [];
    if (question === 'columns')
        return again({ columns: columnsParameterOf(await askOnce(reading, question, subject)) });
    if (question === 'vatRate') return again({ vatRate: await askOnce(reading, question, subject) });
    if (question !== 'sheet') return found;
    const sheets = [];
    for (const sheet of await reading.ask(question, subject)) sheets.push(await again({ sheet }));
    return joined(sheets);
};

const readOne = async (reading, file, options) => {
    if (file.size > IMPORT_LIMITS.fileBytes) return unread(file, FILE_TOO_LARGE);
    const content = await file.read().catch(() => null);
    if (content === null) return unread(file, t('imports.cannotOpen'));
    return readContent(reading, file, content, options).catch((error) =>
        [400, 413].includes(error.status) ? unread(file, error.message) : Promise.reject(error),
    );
};

const commonestOf = (firms) =>
    largestOf(firms, ({ vatNumber }) => firms.filter((other) => other.vatNumber === vatNumber).length);

/**
 * `{ rows, skipped }` for each file. `send(content, options)` gives a preview, `ask(kind, subject)` an answer, and
 * `onFile(place)` hears which file is being read.
 */
export const readFiles = async (files, { vatNumber, send, ask, onFile }) => {
    const reading = { send, ask, answers: new Map() };
    const findings = [];
    const readAt = async (place, options) => {
        onFile(place);
        findings[place] = await readOne(reading, files[place], options);
    };
    for (const place of files.keys()) await readAt(place, { vatNumber });

    const firms = findings.flatMap(({ likelyFirm }) => likelyFirm ?? []);
    const given = firms.length > 0 && (await ask('vatNumber', { likelyFirm: commonestOf(firms) }));
    const isSale = ({ supplierVat }) => given && vatKeyOf(supplierVat) === vatKeyOf(given);
    for (const place of files.keys()) if (findings[place].rows.some(isSale)) await readAt(place, { vatNumber: given });
    return findings;
};

/** The findings of all files as one. A file that does not fit in the `room` left in the review stays out whole. */
export const findingsWithin = (room, files, findings) => {
    let left = room;
    const fitting = findings.map((found, place) => {
        if (found.rows.length > left) return unread(files[place], TOO_MANY_ROWS);
        left -= found.rows.length;
        return found;
    });
    const names = files.filter((_, place) => fitting[place].rows.length > 0).map(({ name }) => name);
    return { names, ...joined(fitting) };
};
