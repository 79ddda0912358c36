import { showDate } from '../../../domain/display';
import { t } from '../locales';
import { CASH } from './cash';
import { COST } from './cost';
import { LOG } from './log';
import { SAFETY } from './safety';

/**
 * How the app shows and edits each kind of entry: its `icon`, `summaryOf(entry)`, the form's `blank` values and
 * `typedOf(entry)`. A plain kind lists its `fields` and their `readers`; a cost has a form and `rulesOf` of its own.
 */
export const KIND_VIEWS = { cost: COST, log: LOG, cash: CASH, safety: SAFETY };

// A newer server may have kinds that this app has never heard of.
const UNKNOWN = {
    icon: 'file',
    summaryOf: ({ description }) => ({ title: description || t('entryForm.title'), figure: '' }),
};

/** An entry in a few words: `{ icon, tone, title, detail, figure }`. It never reads the notes. */
export const entrySummaryOf = (entry) => {
    const { icon, summaryOf } = KIND_VIEWS[entry.kind] ?? UNKNOWN;
    return { icon, ...summaryOf(entry) };
};

/** One of the strings that every kind has. */
export const kindText = (kind, name, values) =>
    t(`entryKinds.${kind in KIND_VIEWS ? kind : 'unknown'}.${name}`, values);

export const describeEntry = (entry) => {
    const { title, figure } = entrySummaryOf(entry);
    return [title, figure, entry.date && showDate(entry.date)].filter(Boolean).join(', ');
};
