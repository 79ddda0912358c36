import { indexOn, startingAt } from './columns.js';
import { mendEarlierTeam } from './earlierTeams.js';

export async function up(db) {
    const add = (table, ...column) =>
        db.schema
            .alterTable(table)
            .addColumn(...column)
            .execute();

    await add('alerts', 'resolution', 'text');
    await add('alerts', 'seenFigure', 'bigint');
    await add('exports', 'audience', 'text');
    await add('projects', 'evaluatedOn', 'text', startingAt(''));
    await indexOn(db, 'projects', ['teamId', 'archived', 'evaluatedOn']).execute();
    for (const table of ['memberships', 'invites']) {
        await add(table, 'seesAmounts', 'integer', startingAt(1));
        await add(table, 'allProjects', 'integer', startingAt(0));
    }

    for (const { id } of await db.selectFrom('teams').select('id').execute()) await mendEarlierTeam(db, id);
}
