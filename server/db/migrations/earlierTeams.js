// What schema 004 and snapshot format 1 did not record, worked out from what they did.
import { revokeOrphans } from '../../invites/queries.js';

/** An alert's successor, or its project's archiving, bears the very instant at which it was resolved. */
async function explainResolutions(db, teamId) {
    const resolveAs = (resolution, evidence) =>
        db
            .updateTable('alerts')
            .set({ resolution })
            .where((eb) => eb.and({ teamId, resolved: 1 }))
            .where('resolution', 'is', null)
            .$if(Boolean(evidence), (query) => query.where((eb) => eb.exists(evidence)))
            .execute();
    const atThatInstant = (table, column) =>
        db
            .selectFrom(`${table} as other`)
            .select('other.id')
            .whereRef('other.projectId', '=', 'alerts.projectId')
            .whereRef(`other.${column}`, '=', 'alerts.resolvedAt');
    const successor = (severity) =>
        atThatInstant('alerts', 'createdAt')
            .whereRef('other.kind', '=', 'alerts.kind')
            .whereRef('other.id', '>', 'alerts.id')
            .where('other.severity', '=', severity)
            .where('alerts.severity', '!=', severity);

    await resolveAs('worsened', successor('critical'));
    await resolveAs('eased', successor('warning'));
    await resolveAs('archived', atThatInstant('activity', 'at').where('other.action', '=', 'project.archived'));
    await resolveAs('cleared');
}

export async function mendEarlierTeam(db, teamId) {
    await explainResolutions(db, teamId);
    await revokeOrphans(db, { teamId });
}
