import { reportOf } from '../../domain/report.js';
import { costTableOf } from '../entries/costTotals.js';
import { historyOf } from '../projects/days.js';

/** `record` is the export as the API shows it, with its team's name. */
export async function reportDataOf(context, { record }) {
    const { periodFrom: from, periodTo: to, sections } = record;
    return {
        ...record,
        ...reportOf(await historyOf(context), record),
        ...(sections.includes('costTable') && (await costTableOf(context, { from, to }))),
    };
}
