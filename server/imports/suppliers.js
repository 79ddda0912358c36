// The suppliers whose documents are never a job's cost, such as the telephone company.
import { isSameSupplier, supplierKeysOf } from '../../domain/imports/identity.js';
import { IMPORT_LIMITS } from '../../domain/imports/limits.js';
import { supplierChoiceSchema } from '../../domain/imports/schemas.js';
import { Refusal } from '../errors.js';
import { checkedBody } from '../http/input.js';
import { findTeam, updateTeam } from '../teams/queries.js';

export const ignoredSuppliersIn = (teamRow) => JSON.parse(teamRow?.ignoredSuppliers ?? '[]');

export const listIgnoredSuppliers = async ({ db, team }) => ({
    items: ignoredSuppliersIn(await findTeam(db, { id: team.id })),
});

export async function chooseForSupplier(context) {
    const { db, team, request } = context;
    const { ignored, supplier, supplierVat } = checkedBody(request, supplierChoiceSchema);
    const chosen = { supplier, supplierVat };
    const isOther = (other) => !isSameSupplier(supplierKeysOf(chosen), supplierKeysOf(other));
    const items = [...(ignored ? [chosen] : []), ...(await listIgnoredSuppliers(context)).items.filter(isOther)];
    if (items.length > IMPORT_LIMITS.ignoredSuppliers) {
        throw new Refusal('quota_reached', {
            message: `Si possono escludere al massimo ${IMPORT_LIMITS.ignoredSuppliers} fornitori`,
        });
    }
    await updateTeam(db, { id: team.id, ignoredSuppliers: JSON.stringify(items) });
    return { items };
}
