import { faceAmountOf, lineOf } from '../../../domain/costLines';
import { showDate, showEuro } from '../../../domain/display';
import { IMPORT_LIMITS } from '../../../domain/imports/limits';
import { isReady, mayRepeat } from '../../../domain/imports/readiness';
import { describeEntry } from '../entryKinds';
import { t } from '../locales';
import { joinDetails } from '../utils/details';
import { counted } from './importTotals';

const ROOM_FOR_COUNT = 30;

export const placeTextOf = ({ file, rowNumber }) =>
    joinDetails([file, rowNumber && t('imports.rowNumber', { rowNumber })]);

/** The stored cost or the other row that a row repeats or resembles. */
export const matchTextOf = ({ match, duplicate }, projectsById) => {
    if (!match) return t('imports.matches.unseen');
    const place = match.file ? placeTextOf(match) : projectsById.get(match.projectId).name;
    const cost = describeEntry({ kind: 'cost', ...match });
    return t(`imports.matches.${duplicate ? 'same' : 'alike'}`, { cost, place });
};

export const marksOfRow = (row) => [
    lineOf(row) === 'expected' && faceAmountOf(row) && { label: t('costLines.expected'), tone: 'primary' },
    row.credit && !row.parent && { label: t('costMarks.credit'), tone: 'good' },
    row.partOf && { label: t('imports.marks.part'), icon: 'scissors' },
    row.duplicate && { label: t('imports.marks.duplicate'), icon: 'copy', tone: 'warn' },
    mayRepeat(row) && { label: t('imports.marks.alike'), icon: 'copy', tone: 'warn' },
    isReady(row) && !row.categoryFrom && { label: t('imports.marks.noCategory'), icon: 'tag', tone: 'warn' },
];

export const skippedTextOf = ({ date, supplier, documentNumber, description }) =>
    joinDetails([
        supplier,
        documentNumber && t('entries.documentNumber', { number: documentNumber }),
        date && showDate(date),
        description,
    ]);

export const importNameOf = ([first = '', ...others]) =>
    [
        [...first].slice(0, (IMPORT_LIMITS.fileName - ROOM_FOR_COUNT) / 2).join(''),
        others.length > 0 && counted('andOtherFiles', others.length),
    ]
        .filter(Boolean)
        .join(' ');

export const undoQuestionOf = ({ name, actualCents, remainingCount, editedCount, linkedCount }) => ({
    title: t('imports.undo.title'),
    message: [
        `${name ? `“${name}”, ` : ''}${showEuro(actualCents)}.`,
        counted('undo.remaining', remainingCount),
        editedCount > 0 && counted('undo.edited', editedCount),
        linkedCount > 0 && counted('undo.linked', linkedCount),
    ]
        .filter(Boolean)
        .join(' '),
    confirmLabel: t('imports.undo.confirm'),
    cancelLabel: t('imports.undo.keep'),
});
