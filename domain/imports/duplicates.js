import { identityOf, isSameDayAndAmount, isSameDocument, isSameSpending, lookupsOf } from './identity.js';
import { createLookup } from './lookup.js';

const projectsOf = (cost) => (cost.projectId ? [cost.projectId] : (cost.candidateIds ?? []));

const isSameProject = (row, other) =>
    other.projectId
        ? projectsOf(row).includes(other.projectId)
        : !row.projectId && row.projectText === other.projectText;

const areOtherItems = (row, other) =>
    !row.supplierVat && (!isSameDayAndAmount(row, other) || row.description !== other.description);

// A sheet that gives one invoice a row for each job, or for each item, has divided it.
const areShares = (row, other) =>
    (row.partOf && row.partOf === other.partOf) ||
    (row.rowNumber &&
        row.file === other.file &&
        row.rowNumber !== other.rowNumber &&
        isSameDocument(row, other) &&
        (!isSameProject(row, other) || areOtherItems(row, other)));

/** With the project and the description too, so that a cost is found among hundreds of the same day and amount. */
export const duplicateLookupsOf = (cost) => [
    `${identityOf(cost).spending} ${cost.projectId} ${cost.description.toLowerCase()}`,
    ...lookupsOf(cost),
];

/** For each row, `{ same, alike }`: the stored cost or earlier row that it repeats, or else one that it resembles. */
export const repeatsAmong = (rows, stored) => {
    const earlier = createLookup();
    for (const cost of stored) earlier.add(duplicateLookupsOf(cost), cost);
    return rows.map((row) => {
        if (row.fault) return {};
        const lookups = duplicateLookupsOf(row);
        const find = (matches) => earlier.find(lookups, (other) => matches(other) && !areShares(row, other));
        const same = find(
            (other) => isSameDocument(row, other) || (isSameProject(row, other) && isSameSpending(row, other)),
        );
        if (same) return { same };
        const alike = find((other) => isSameDayAndAmount(row, other));
        earlier.add(lookups, row);
        return { alike };
    });
};
