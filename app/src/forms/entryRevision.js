import { faceAmountOf, lineOf, quoteOf } from '../../../domain/costLines';
import { showEuro } from '../../../domain/display';
import { ENTRY_FIELDS } from '../../../domain/entries';
import { t } from '../locales';
import { joinDetails } from '../utils/details';
import { linkTextOf, SHOW_ENTRY_FIELD } from '../wording/entryFields';
import { recordField } from './conflicts';

const AMOUNT_FIELDS = ['actualCents', 'estimatedCents', 'quotedCents', 'credit'];
const LINK_FIELDS = ['parentId', 'final'];

const showAmounts = (cost) =>
    joinDetails([
        `${t(`costLines.${lineOf(cost)}`)} ${showEuro(faceAmountOf(cost))}`,
        quoteOf(cost) && t('economic.estimateOf', { amount: showEuro(quoteOf(cost)) }),
    ]);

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
