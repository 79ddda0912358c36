import { everythingStoredAbout } from '../account/personalData.js';
import { entryListOf } from '../entries/list.js';
import { found } from '../errors.js';
import { findProject } from '../projects/queries.js';
import { reportDataOf } from '../reports/data.js';
import { spreadsheetOf } from '../spreadsheet/firm.js';
import { jsonPiecesOf } from './json.js';

const asJson = (answerOf) => async (context, input) => jsonPiecesOf(await answerOf(context, input));

/** Each resolves to the pieces of an answer. Access was checked before; the context has only `db`, `daysCache`, `now` and `today`. */
export const LONG_READS = {
    entryList: asJson(inProject(entryListOf)),
    personalData: asJson(everythingStoredAbout),
    report: asJson(inProject(reportDataOf)),
    spreadsheet: spreadsheetOf,
};

// The project is read again, so that it belongs to the same instant as its entries.
function inProject(answerOf) {
    return async (context, { projectId, ...input }) =>
        answerOf({ ...context, project: found(await findProject(context.db, projectId)) }, input);
}
