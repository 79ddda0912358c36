import { faceAmountOf } from '../../../domain/costLines';
import { NO_VALUE, showDate, showDuration, showEuro, showNumber, withSign } from '../../../domain/display';
import { isInspection } from '../../../domain/entries';
import { SAFETY_POINTS } from '../../../domain/kpis/safety';
import { COST_CATEGORY_NAMES } from '../../../domain/vocabulary';
import { CATEGORY_ICONS, ENTRY_ICONS } from '../constants/appearance';
import { t } from '../locales';

export const joinDetails = (details) => details.filter(Boolean).join(' · ');

export const categoryNameOf = (category) => COST_CATEGORY_NAMES[category] ?? COST_CATEGORY_NAMES.other;

export const costTitleOf = ({ description, supplier, category }) => description || supplier || categoryNameOf(category);

const costSummaryOf = (cost) => {
    const { category, supplier, documentNumber } = cost;
    const title = costTitleOf(cost);
    const number = documentNumber && t('entries.documentNumber', { number: documentNumber });
    return {
        icon: CATEGORY_ICONS[category] ?? CATEGORY_ICONS.other,
        title,
        detail: joinDetails([categoryNameOf(category), supplier, number].filter((part) => part !== title)),
        figure: showEuro(cost.credit ? -cost.actualCents : faceAmountOf(cost)),
    };
};

const SUMMARIES = {
    cost: costSummaryOf,
    log: ({ units, hours, people = 1 }) => ({
        title: t('entries.unitsFitted', { count: units }),
        detail: people > 1 && t('entries.crew', { people, hours: showDuration(hours) }),
        figure: showDuration(Math.round(hours * people * 3600) / 3600),
    }),
    cash: ({ direction, amountCents, description }) => ({
        icon: direction === 'in' ? 'arrow-down-left' : 'arrow-up-right',
        tone: direction === 'in' ? 'good' : 'warn',
        title: description || t(`directions.${direction}`),
        detail: description && t(`directions.${direction}`),
        figure: withSign(direction === 'in' ? amountCents : -amountCents, showEuro),
    }),
    safety: ({ type }) => ({
        tone: isInspection(type) ? 'good' : 'warn',
        title: t(`safetyTypes.${type}`),
        figure:
            type in SAFETY_POINTS
                ? t('entries.points', { points: withSign(SAFETY_POINTS[type], showNumber) })
                : NO_VALUE,
    }),
};

// A newer server may have kinds that this app has never heard of.
const plainSummaryOf = ({ description }) => ({ icon: 'file', title: description || t('entryForm.title'), figure: '' });

/** An entry in a few words: `{ icon, tone, title, detail, figure }`. It never reads the notes. */
export const entrySummaryOf = (entry) => ({
    icon: ENTRY_ICONS[entry.kind],
    ...(SUMMARIES[entry.kind] ?? plainSummaryOf)(entry),
});

export const describeEntry = (entry) => {
    const { title, figure } = entrySummaryOf(entry);
    return [title, figure, entry.date && showDate(entry.date)].filter(Boolean).join(', ');
};

/** The computed line of a cost list, in the shape of `entrySummaryOf`. */
export const hoursSummaryOf = ({ hours, hourlyCostCents, actualCents }) => ({
    icon: CATEGORY_ICONS.labour,
    title: t('costs.hours'),
    detail: t('costs.hoursDetail', { hours: showNumber(hours, 2), rate: showEuro(hourlyCostCents) }),
    figure: showEuro(actualCents),
});
