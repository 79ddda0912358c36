import { economicOf } from './kpis/economic.js';
import { daysOf, totalOf, totalsFromNamed } from './totals.js';

/**
 * The Economic figures that a dashboard would have with the `added` entries in place of the `removed` ones, or under
 * another `project`. Both lists hold whole purchases.
 */
export const economicAfter = (dashboard, { removed = [], added = [], project = dashboard.project }) => {
    const { sums, today } = dashboard;
    const more = totalOf(daysOf(added), today, totalsFromNamed(sums));
    const less = totalOf(daysOf(removed), today);
    return economicOf(project, { sums: more.sums.map((sum, place) => sum - less.sums[place]) }, today);
};
