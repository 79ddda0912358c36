import { amountsOf, lineOf } from '../../../domain/costLines';
import { showDate, showEuro, showHours, showNumber, withSign } from '../../../domain/display';
import { isInspection } from '../../../domain/entries';
import { SAFETY_POINTS } from '../../../domain/kpis/safety';
import { COST_CATEGORY_NAMES } from '../../../domain/vocabulary';
import { CATEGORY_ICONS, ENTRY_ICONS } from '../constants/appearance';
import { t } from '../locales';

const costSummaryOf = (cost) => {
    const { actualCents, expectedCents } = amountsOf(cost);
    const categoryName = COST_CATEGORY_NAMES[cost.category];
    return {
        icon: CATEGORY_ICONS[cost.category],
        title: cost.description || categoryName,
        detail: cost.description && categoryName,
        figure: showEuro(lineOf(cost) === 'expected' ? expectedCents : actualCents),
    };
};

const SUMMARIES = {
    cost: costSummaryOf,
    log: ({ units, hours }) => ({ title: t('entries.unitsFitted', { count: units }), figure: `${showHours(hours)} h` }),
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
        figure: t('entries.points', { points: withSign(SAFETY_POINTS[type], showNumber) }),
    }),
};

/** An entry in a few words: `{ icon, tone, title, detail, figure }`. It never reads the notes. */
export const entrySummaryOf = (entry) => ({ icon: ENTRY_ICONS[entry.kind], ...SUMMARIES[entry.kind](entry) });

export const describeEntry = (entry) => {
    const { title, figure } = entrySummaryOf(entry);
    return `${title}, ${figure}, ${showDate(entry.date)}`;
};

export const joinDetails = (details) => details.filter(Boolean).join(' · ');
