import { faceAmountOf } from '../../../domain/costLines';
import { showEuro, showNumber } from '../../../domain/display';
import { COST_CATEGORY_NAMES } from '../../../domain/vocabulary';
import { CATEGORY_ICONS } from '../constants/appearance';
import { t } from '../locales';
import { joinDetails } from '../utils/details';
import { BLANK_COST, costRules, typedCostOf } from './costForm';

export const categoryNameOf = (category) => COST_CATEGORY_NAMES[category] ?? COST_CATEGORY_NAMES.other;

export const costTitleOf = ({ description, supplier, category }) => description || supplier || categoryNameOf(category);

const summaryOf = (cost) => {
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

/** The computed line of a cost list, in the shape of `entrySummaryOf`. */
export const hoursSummaryOf = ({ hours, hourlyCostCents, actualCents }) => ({
    icon: CATEGORY_ICONS.labour,
    title: t('costs.hours'),
    detail: t('costs.hoursDetail', { hours: showNumber(hours, 2), rate: showEuro(hourlyCostCents) }),
    figure: showEuro(actualCents),
});

export const COST = { icon: 'file-text', blank: BLANK_COST, typedOf: typedCostOf, rulesOf: costRules, summaryOf };
