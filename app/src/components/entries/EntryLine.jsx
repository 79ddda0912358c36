import { isUnforeseen, lineOf } from '../../../../domain/costLines';
import { showDate, showEuro } from '../../../../domain/display';
import { isUpcoming } from '../../../../domain/entries';
import { entrySummaryOf } from '../../entryKinds';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import { linkTextOf } from '../../wording/entryFields';
import { overrunMarkOf } from '../../wording/money';
import AppText from '../primitives/AppText';
import SummaryLine from './SummaryLine';

const orderMarkOf = ({ closed, openCents, estimatedCents }) => {
    if (closed) return { label: t('costMarks.closed'), icon: 'check' };
    const isPartlyBilled = openCents < estimatedCents;
    const label = isPartlyBilled ? t('costMarks.open', { amount: showEuro(openCents) }) : t('costMarks.expected');
    return { label, tone: 'primary' };
};

const costMarksOf = (cost) => {
    const line = lineOf(cost);
    if (isUnforeseen(cost)) return [{ label: t('costMarks.unforeseen'), tone: 'bad' }];
    // An open order shows how far it is from its quote; any other variance is on the line that caused it.
    const quoteCents = line === 'expected' && !cost.closed && cost.quotedCents;
    return [
        line === 'expected' && orderMarkOf(cost),
        line === 'credit' && !cost.parentId && { label: t('costMarks.credit'), tone: 'good' },
        overrunMarkOf((cost.varianceCents ?? 0) + (quoteCents ? cost.estimatedCents - quoteCents : 0)),
    ];
};

const marksOf = (entry, today) => {
    if (entry.kind === 'cost') return costMarksOf(entry);
    return [isUpcoming(entry, today) && { label: t('entries.upcoming'), icon: 'clock', tone: 'primary' }];
};

/** What an entry is, how much, when and by whom. `mark` replaces the entry's own pills, and null leaves them out. */
const EntryLine = ({ entry, today, isWhole, mark }) => {
    const { detail, ...summary } = entrySummaryOf(entry);
    return (
        <SummaryLine
            {...summary}
            detail={joinDetails([showDate(entry.date), detail, entry.authorName])}
            marks={mark === undefined ? marksOf(entry, today) : [mark]}
            isWhole={isWhole}
        >
            {entry.parentId ? (
                <AppText variant="captionStrong" tone="primary" numberOfLines={isWhole ? undefined : 2}>
                    {linkTextOf(entry, entry.parent)}
                </AppText>
            ) : null}
            {entry.notes ? <AppText numberOfLines={isWhole ? undefined : 2}>{entry.notes}</AppText> : null}
        </SummaryLine>
    );
};

export default EntryLine;
