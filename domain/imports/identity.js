// When two suppliers, two documents or two costs are the same.
import { faceAmountOf, lineOf } from '../costLines.js';
import { yearOf } from '../dates.js';
import { foldedForSearch } from '../search.js';

/** Letters and digits alone, with one space between words: "Sant’Anna, Cantù" is "sant anna cantu". */
export const wordsOf = (text) =>
    text &&
    foldedForSearch(text.replace(/['’]/g, ' '))
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim();

export const holdsWords = (text, words) => words !== '' && ` ${text} `.includes(` ${words} `);

const LEGAL_FORMS = / (s ?r ?l ?s?|s ?p ?a|s ?n ?c|s ?a ?s|scarl|soc coop|gmbh|ltd|unipersonale|a socio unico)(?= |$)/g;

export const firmKeyOf = (name) => wordsOf(name).replace(LEGAL_FORMS, '');

// People leave out the country, and a spreadsheet drops the leading zeros.
export const vatKeyOf = (vat) =>
    vat
        .toUpperCase()
        .replace(/[^A-Z\d]/g, '')
        .replace(/^(PIVA)?([A-Z]{2})?0*/, '');

// "FT 007/A" is "ft7-a", and "1/23" is not "12/3".
export const numberKeyOf = (number) =>
    (number.toLowerCase().match(/\p{L}+|\d+/gu) ?? []).map((part) => part.replace(/^0+(?=\d)/, '')).join('.');

export const supplierKeysOf = ({ supplier, supplierVat }) => ({
    name: firmKeyOf(supplier),
    vat: vatKeyOf(supplierVat),
});

/** Takes two results of `supplierKeysOf` or `identityOf`. */
export const isSameSupplier = (a, b) => (a.vat && b.vat ? a.vat === b.vat : a.name !== '' && a.name === b.name);

/** Looser, for proposals: an order typed as "Neri" is billed by "Infissi Neri di Mario Neri". */
export const mayBeSameSupplier = (a, b) =>
    a.vat && b.vat ? a.vat === b.vat : holdsWords(a.name, b.name) || holdsWords(b.name, a.name);

const identities = new WeakMap();

/** What a cost is compared by. It is remembered, since the review runs again after every choice. */
export const identityOf = (cost) => {
    if (!identities.has(cost)) {
        identities.set(cost, {
            name: firmKeyOf(cost.supplier),
            vat: vatKeyOf(cost.supplierVat),
            number: numberKeyOf(cost.documentNumber),
            year: cost.date && yearOf(cost.date),
            line: lineOf(cost),
            spending: `${lineOf(cost)} ${cost.date} ${faceAmountOf(cost)}`,
        });
    }
    return identities.get(cost);
};

/** Spares a copy of a cost the work of finding its identity again. */
export const withIdentityOf = (cost, copy) => {
    identities.set(copy, identityOf(cost));
    return copy;
};

export const supplierLookupsOf = ({ vat, name }) => [vat && `vat ${vat}`, name && `name ${name}`].filter(Boolean);

export const documentLookupsOf = (supplier, number) =>
    number ? supplierLookupsOf(supplier).map((lookup) => `${number} ${lookup}`) : [];

/** Two costs that are, or may be, the same share at least one of these. */
export const lookupsOf = (cost) => {
    const identity = identityOf(cost);
    return [...documentLookupsOf(identity, identity.number), identity.spending];
};

// A supplier may number its credit notes apart from its invoices, so both can be the year's number 1.
export const isSameDocument = (cost, other) => {
    const [a, b] = [identityOf(cost), identityOf(other)];
    return a.number !== '' && a.number === b.number && a.year === b.year && a.line === b.line && isSameSupplier(a, b);
};

export const isSameDayAndAmount = (cost, other) => identityOf(cost).spending === identityOf(other).spending;

const descriptionOf = (cost) => (identityOf(cost).description ??= wordsOf(cost.description));

/** For two costs of one project that no document tells apart. */
export const isSameSpending = (cost, other) => {
    const [a, b] = [identityOf(cost), identityOf(other)];
    const areOtherSuppliers = Boolean((a.vat && b.vat) || (a.name && b.name)) && !mayBeSameSupplier(a, b);
    if (a.spending !== b.spending || areOtherSuppliers) return false;
    return a.number && b.number ? a.number === b.number : descriptionOf(cost) === descriptionOf(other);
};
