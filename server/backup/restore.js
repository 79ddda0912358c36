import { romeDateAt } from '../../domain/dates.js';
import { removeActivityIn } from '../activity/queries.js';
import { openDatabase } from '../db/index.js';
import { mendEarlierTeam } from '../db/migrations/earlierTeams.js';
import { linkPartInvoices } from '../db/migrations/partInvoices.js';
import { OperatorError } from '../errors.js';
import { createDaysCache } from '../projects/days.js';
import { recountProject } from '../projects/recount.js';
import { loadSecrets } from '../secrets.js';
import { grantsOf, insertGrant } from '../teams/members.js';
import { findTeam, removeProjectsOf } from '../teams/queries.js';
import { erasedAccounts, erasureTests, withoutErased } from './erasure.js';
import { readSnapshot, verifySnapshot } from './format.js';
import { restoreAccounts } from './restoreAccounts.js';
import { addMissingAccounts, restoreTeam, withIdsToday } from './restorePeople.js';
import { SAVED_TABLES } from './tables.js';
import { takeSnapshot } from './take.js';

/** Empties a team of its work and leaves its people. Gives today's grants, which go with the projects. */
async function clearTeam(db, teamId) {
    const grants = await grantsOf(db, { teamId });
    await removeProjectsOf(db, { teamId });
    await removeActivityIn(db, { teamId });
    return grants;
}

/** Gives the projects' ids. */
async function insertPages(db, pages, idsToday) {
    const projectIds = new Set();
    for await (const { table, rows } of pages) {
        // Format 1 also holds day totals.
        if (!(table in SAVED_TABLES)) continue;
        const { rowFrom = (row) => row } = SAVED_TABLES[table];
        if (table === 'projects') rows.forEach(({ id }) => projectIds.add(id));
        await db
            .insertInto(table)
            .values(rows.map((row) => rowFrom(withIdsToday(row, idsToday))))
            .execute();
    }
    return projectIds;
}

async function replaceTeam(context, { format, head, pages }, ownerEmail) {
    const { db, team } = context;
    const { idsToday, leftOut } = await addMissingAccounts(db, head.users, ownerEmail);
    const grants = (await findTeam(db, { id: team.id }))
        ? await clearTeam(db, team.id)
        : await restoreTeam(context, head, idsToday, ownerEmail);
    const projectIds = await insertPages(db, pages(), idsToday);
    for (const grant of grants.filter(({ projectId }) => projectIds.has(projectId))) await insertGrant(db, grant);

    // Whatever the format: an invite's sender may have deleted their account since.
    await mendEarlierTeam(db, team.id);
    for (const id of projectIds) {
        if (format === 1) await linkPartInvoices(db, id);
        await recountProject(context, id);
    }
    return leftOut;
}

const inOneTransaction = ({ db, secrets }, file, work) =>
    readSnapshot(file, secrets, (snapshot) => db.transaction().execute((transaction) => work(transaction, snapshot)));

async function putBackTeam({ database, settings, clock }, file, head, ownerEmail) {
    const { team } = head;
    const existing = await findTeam(database.db, { id: team.id });
    // Clients choose a team's id, so whoever knew this one could have made a team to receive its data.
    if (existing && existing.createdAt !== team.createdAt) {
        throw new OperatorError(`Another team, created at ${existing.createdAt}, now has this team's id.`);
    }
    if (existing && ownerEmail) throw new OperatorError("The team exists and keeps today's Owner. Leave out --owner.");
    const savedFile = await takeSnapshot({ database, settings, clock }, team.id);
    const instant = clock();
    const context = { team, now: instant.toISOString(), today: romeDateAt(instant), daysCache: createDaysCache() };
    const cleanHead = withoutErased(head, erasureTests(await erasedAccounts(database.db), database.secrets));
    const leftOut = await inOneTransaction(database, file, (db, snapshot) =>
        replaceTeam({ ...context, db, events: [] }, { ...snapshot, head: cleanHead }, ownerEmail),
    );
    return { savedFile, leftOut };
}

async function putBackAccounts({ database }, file) {
    const restore = (db, { pages }) => restoreAccounts(db, database.secrets, pages());
    return { leftOut: await inOneTransaction(database, file, restore) };
}

/** Restores one team, or the accounts. Gives `{ head, counts, savedFile?, leftOut }`. */
export async function restoreSnapshot({ settings, clock }, file, { ownerEmail } = {}) {
    // Before the database is opened, which would create it.
    const { head, counts } = await verifySnapshot(file, await loadSecrets(settings));
    if (!head.team && ownerEmail) throw new OperatorError('This file holds accounts, not a team. Leave out --owner.');
    const putBack = head.team ? putBackTeam : putBackAccounts;

    const database = await openDatabase(settings, 'restorer');
    try {
        return { head, counts, ...(await putBack({ database, settings, clock }, file, head, ownerEmail)) };
    } finally {
        await database.close();
    }
}
