import { sql } from 'kysely';
import { pick } from '../../domain/records.js';
import { ALERT_KINDS } from '../../domain/vocabulary.js';
import { alertWithoutAmounts } from '../../domain/withoutAmounts.js';
import { withinPart } from '../access/feeds.js';
import { actorOf, nameOf } from '../account/queries.js';
import { keyset } from '../db/paging.js';
import { countAs, insertInto, manyRows, oneRow, opaqueInteger, updateById } from '../db/queries.js';

export const insertAlert = insertInto('alerts');
export const updateAlert = updateById('alerts');

const alerts = (db) =>
    db
        .selectFrom('alerts')
        .innerJoin('projects', 'projects.id', 'alerts.projectId')
        .where('projects.deletedAt', 'is', null)
        .selectAll('alerts')
        .select(['projects.name as projectName', nameOf('alerts.acknowledgedBy', 'acknowledgedByName')]);

export const findAlert = oneRow((db, { id }) => alerts(db).where('alerts.id', '=', id));

export const alertPages = keyset(['alerts.createdAt', 'alerts.id']);

const matching = (db, query, slots) =>
    query
        .where(withinPart(db, 'alerts', slots))
        .where('resolved', '=', opaqueInteger(slots.resolved))
        .$if(Boolean(slots.skipsSuperseded), (narrowed) =>
            narrowed.where('resolution', 'not in', ['worsened', 'eased']),
        )
        .$if(Boolean(slots.hidesAmounts), (narrowed) =>
            narrowed.where(
                'kind',
                'in',
                ALERT_KINDS.filter((kind) => alertWithoutAmounts({ kind })),
            ),
        );

export const listAlerts = manyRows((db, slots) => alertPages.apply(matching(db, alerts(db), slots), slots));

export const countAlerts = oneRow((db, slots) => matching(db, db.selectFrom('alerts').select(countAs('count')), slots));

/** A project has at most one of each kind. */
export const unresolvedOf = (db, projectId) => listAlerts(db, { projectId, resolved: 0, rowLimit: ALERT_KINDS.length });

export const alertsToEvaluate = manyRows((db, { projectId }) =>
    db
        .selectFrom('alerts')
        .select(['id', 'kind', 'severity', 'message', 'since', 'acknowledgedBy', 'seenFigure'])
        .where('projectId', '=', projectId)
        .where('resolved', '=', sql.lit(0)),
);

/** Those that were open when the project was archived, latest first. */
export const alertsSuspendedAt = manyRows((db, { projectId, resolvedAt }) =>
    db
        .selectFrom('alerts')
        .selectAll()
        .where((eb) => eb.and({ projectId, resolvedAt, resolution: 'archived' }))
        .orderBy('id', 'desc'),
);

const PUBLIC_COLUMNS = [
    ...['id', 'teamId', 'projectId', 'projectName', 'kind', 'severity', 'message', 'category'],
    ...['since', 'createdAt', 'resolvedAt', 'resolution'],
];

export function presentAlert(row) {
    const [acknowledgedBy, acknowledgedByName] = actorOf(row.acknowledgedBy, row.acknowledgedByName);
    const unresolvedStatus = row.acknowledgedBy ? 'acknowledged' : 'open';
    const status = row.resolved ? 'resolved' : unresolvedStatus;
    return { status, acknowledgedBy, acknowledgedByName, ...pick(row, PUBLIC_COLUMNS) };
}
