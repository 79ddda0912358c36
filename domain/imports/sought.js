// The app and the server agree here on how a review asks for the stored costs that bear on its rows.
import { duplicateLookupsOf } from './duplicates.js';
import { documentLookupsOf, identityOf, numberKeyOf, supplierLookupsOf } from './identity.js';

/** Only someone who holds the document can name it so. */
export const exactLookupOf = ({ line, year, number, vat }) =>
    number && vat && `document ${line} ${year} ${number} ${vat}`;

export const lookupsSoughtBy = (rows) => {
    const sought = new Set();
    for (const row of rows) {
        const identity = identityOf(row);
        const cited = row.citedInvoices.flatMap(({ number }) => documentLookupsOf(identity, numberKeyOf(number)));
        const lookups = [...duplicateLookupsOf(row), ...supplierLookupsOf(identity), ...cited, exactLookupOf(identity)];
        for (const lookup of lookups) if (lookup) sought.add(lookup);
    }
    return sought;
};
