// A deleted team or project is marked, which hides it at once. Its rows then go a few at a time, between other writes.
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { removeProject } from './projects/queries.js';
import { removeTeam } from './teams/queries.js';
import { atMost, MINUTE, SECOND } from './time.js';

const ROWS_PER_STEP = 60;
// Without it, the log fills so fast that each copying of it into the database is a long wait for everyone.
const REST_MS = 10;
const RETRY_AFTER = MINUTE;
// Long enough that an ordinary deletion is over when it is answered.
const ANSWER_WITHIN = SECOND;

// Each table that can be long, with its key. The others follow their parent by cascade.
const OF_PROJECT = {
    activity: ['teamId', 'at', 'id'],
    entries: ['id'],
    spentIds: ['id'],
    alerts: ['id'],
    exports: ['id'],
    days: ['projectId', 'date'],
};
const OF_TEAM = { activity: OF_PROJECT.activity };

/** Gives whether the tables now have nothing more of that parent. */
async function thinOut(db, tables, parent) {
    let allowance = ROWS_PER_STEP;
    for (const [table, key] of Object.entries(tables)) {
        const some = db
            .selectFrom(table)
            .select(key)
            .where((eb) => eb.and(parent))
            .$if(table === 'activity' && 'projectId' in parent, (query) =>
                query.where('action', '!=', 'project.deleted'),
            )
            .limit(sql.lit(allowance));
        const { numDeletedRows } = await db
            .deleteFrom(table)
            .where(sql`(${sql.join(key.map((name) => sql.ref(name)))})`, 'in', some)
            .executeTakeFirst();
        allowance -= Number(numDeletedRows);
        if (allowance === 0) return false;
    }
    return true;
}

const STEPS = {
    async projects(db, id) {
        const isEmpty = await thinOut(db, OF_PROJECT, { projectId: id });
        if (isEmpty) await removeProject(db, { id });
        return isEmpty;
    },
    async teams(db, id) {
        const project = await db
            .selectFrom('projects')
            .select('id')
            .where('teamId', '=', id)
            .limit(1)
            .executeTakeFirst();
        if (project) return STEPS.projects(db, project.id).then(() => false);
        const isEmpty = await thinOut(db, OF_TEAM, { teamId: id });
        if (isEmpty) await removeTeam(db, id);
        return isEmpty;
    },
};

const marked = (db, table) => db.selectFrom(table).select('id').where('deletedAt', 'is not', null);

export function createPurger({ db, write, log }) {
    let lastStep = Promise.resolve();
    let isClosing = false;

    // One step at a time among all purges, so that many of them weigh on a commit no more than one.
    function inTurn(work) {
        const step = lastStep.then(() => isClosing || write(work));
        lastStep = step.catch(() => {}).then(() => pause(REST_MS));
        return step;
    }

    async function purge(table, id) {
        try {
            while (!(await inTurn((context) => STEPS[table](context.db, id))));
        } catch (error) {
            log.error({ err: error }, 'Deleted data could not be removed yet');
            setTimeout(purge, RETRY_AFTER, table, id).unref();
        }
    }

    return {
        /** For the `afterCommit` of the route that marked the row. */
        start: (table, id) => atMost(ANSWER_WITHIN, purge(table, id)),

        /** Takes up what a stop has left. */
        async resume() {
            for (const table of Object.keys(STEPS))
                for (const { id } of await marked(db, table).execute()) purge(table, id);
        },

        /** A team's row holds on to its Owner's. */
        async finishTeamsOf(ownerId) {
            for (const { id } of await marked(db, 'teams').where('ownerId', '=', ownerId).execute())
                await purge('teams', id);
        },

        close() {
            isClosing = true;
            return lastStep;
        },
    };
}
