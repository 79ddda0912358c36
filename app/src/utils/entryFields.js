// An entry's fields in words, for the activity feed and for a conflict between two people's edits.
import { faceAmountOf, lineOf, quoteOf } from '../../../domain/costLines';
import { NO_VALUE, showDate, showEuro, showHours, showNumber } from '../../../domain/display';
import { ENTRY_FIELDS } from '../../../domain/entries';
import { t } from '../locales';
import { recordField } from './conflicts';
import { categoryNameOf, costTitleOf, joinDetails } from './entryText';

export const showText = (text) => (text ? `“${text}”` : NO_VALUE);

export const SHOW_ENTRY_FIELD = {
    date: showDate,
    category: categoryNameOf,
    estimatedCents: showEuro,
    actualCents: showEuro,
    quotedCents: showEuro,
    amountCents: showEuro,
    credit: (isCredit) => t(isCredit ? 'costLines.credit' : 'entryKinds.cost'),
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

const AMOUNT_FIELDS = ['actualCents', 'estimatedCents', 'quotedCents', 'credit'];
const LINK_FIELDS = ['parentId', 'final'];

const showAmounts = (cost) =>
    joinDetails([
        `${t(`costLines.${lineOf(cost)}`)} ${showEuro(faceAmountOf(cost))}`,
        quoteOf(cost) && t('economic.estimateOf', { amount: showEuro(quoteOf(cost)) }),
    ]);

export const linkTextOf = (cost, parent) => {
    if (!cost.parentId) return t('link.unlinked');
    const key = cost.credit ? 'credit' : cost.final ? 'final' : 'part';
    return t(`link.texts.${key}`, { parent: parent ? costTitleOf({ ...cost, ...parent }) : t('link.anotherLine') });
};

const showOpen = ({ closed, openCents }) => (closed ? t('costMarks.closed') : showEuro(openCents ?? null));

/** The fields that `useRevision` compares. `known` are the job's cost lines, to name a parent by. */
export const revisionFieldsOf = (kind, known) => {
    const plain = ['date', ...ENTRY_FIELDS[kind]]
        .filter((name) => ![...AMOUNT_FIELDS, ...LINK_FIELDS].includes(name))
        .map((name) =>
            recordField(t(`activity.fields.${name}`), [name], (entry) => SHOW_ENTRY_FIELD[name](entry[name])),
        );
    if (kind !== 'cost') return plain;
    const showLink = (cost) =>
        linkTextOf(
            cost,
            known.find(({ id }) => id === cost.parentId),
        );
    return [
        recordField(t('activity.fields.actualCents'), AMOUNT_FIELDS, showAmounts),
        recordField(t('link.label'), LINK_FIELDS, showLink),
        { ...recordField(t('purchase.open'), ['openCents', 'closed'], showOpen), isComputed: true },
        ...plain,
    ];
};
