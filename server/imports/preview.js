import { columnsIn } from '../../domain/imports/columns.js';
import { identityOf, isSameSupplier, supplierKeysOf } from '../../domain/imports/identity.js';
import { IMPORT_LIMITS } from '../../domain/imports/limits.js';
import { stepsOfReview } from '../../domain/imports/review.js';
import { BLANK_ROW } from '../../domain/imports/rows.js';
import { previewOptionsSchema } from '../../domain/imports/schemas.js';
import { lookupsSoughtBy } from '../../domain/imports/sought.js';
import { extended, pick } from '../../domain/records.js';
import { check } from '../../domain/schemas/check.js';
import { destinationOf } from '../entries/move.js';
import { found } from '../errors.js';
import { queryOf } from '../http/input.js';
import { findTeam } from '../teams/queries.js';
import { storedCostsFor, visibleProjectsOf } from './known.js';
import { ignoredSuppliersIn } from './suppliers.js';

const IGNORED = 'Il fornitore è segnato come “non è un costo di commessa”';
const SKIPPED_FIELDS = ['file', 'rowNumber', 'date', 'supplier', 'supplierVat', 'documentNumber'];

async function withoutIgnored({ giveWay }, { rows: read, skipped }, ignoredSuppliers) {
    const ignored = ignoredSuppliers.map(supplierKeysOf);
    const rows = [];
    for (const fields of read) {
        const row = extended(BLANK_ROW, fields);
        const identity = identityOf(row);
        if (ignored.some((supplier) => isSameSupplier(identity, supplier)))
            skipped.push({ ...pick(row, SKIPPED_FIELDS), reason: IGNORED });
        else rows.push(row);
        await giveWay();
    }
    return { rows, skipped };
}

export async function previewFile(context, reader) {
    const { db, team, request, reply, giveWay } = context;
    const { name, columns, vatRate, compare, ...options } = check(previewOptionsSchema, queryOf(request));
    if (options.projectId) await destinationOf(context, options.projectId);
    const teamRow = found(await findTeam(db, { id: team.id }));
    const projects = await visibleProjectsOf(context);
    const vatNumber = options.vatNumber ?? teamRow.vatNumber;
    const { table, likelyFirm, ...findings } = await reader.read(
        {
            ...options,
            projects,
            vatNumber,
            bytes: request.body ?? Buffer.alloc(0),
            name: name.slice(-IMPORT_LIMITS.fileName).toWellFormed(),
            columns: columns && columnsIn(columns),
            vatRate: vatRate && Number(vatRate),
        },
        reply,
    );
    const { rows, skipped } = await withoutIgnored(context, findings, ignoredSuppliersIn(teamRow));
    const isCompared = rows.length > 0 && compare !== 'false';
    const stored = isCompared ? await storedCostsFor(context, projects, lookupsSoughtBy(rows)) : [];
    let reviewed;
    for (reviewed of stepsOfReview(rows, { stored, projects })) await giveWay();
    return { rows: reviewed, skipped, table, likelyFirm: vatNumber ? null : likelyFirm };
}
