// An entry's fields in words, for the activity feed and for a conflict between two people's edits.
import { NO_VALUE, showDate, showEuro, showHours, showNumber } from '../../../domain/display';
import { categoryNameOf, costTitleOf } from '../entryKinds/cost';
import { t } from '../locales';

export const showText = (text) => (text ? `“${text}”` : NO_VALUE);

export const SHOW_ENTRY_FIELD = {
    date: showDate,
    category: categoryNameOf,
    estimatedCents: showEuro,
    actualCents: showEuro,
    quotedCents: showEuro,
    amountCents: showEuro,
    credit: (isCredit) => t(isCredit ? 'costLines.credit' : 'entryKinds.cost.name'),
    final: (isFinal) => t(`link.shares.${isFinal ? 'final' : 'part'}`),
    description: showText,
    supplier: showText,
    supplierVat: showText,
    documentNumber: showText,
    notes: showText,
    units: showNumber,
    hours: showHours,
    people: showNumber,
    direction: (direction) => t(`directions.${direction}`),
    type: (type) => t(`safetyTypes.${type}`),
};

export const linkTextOf = (cost, parent) => {
    if (!cost.parentId) return t('link.unlinked');
    const key = cost.credit ? 'credit' : cost.final ? 'final' : 'part';
    return t(`link.texts.${key}`, { parent: parent ? costTitleOf({ ...cost, ...parent }) : t('link.anotherLine') });
};
