import { LIMITS } from './limits.js';

export const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const ALL_TIME = { from: `${LIMITS.firstYear}-01-01`, to: `${LIMITS.lastYear}-12-31` };

export const spreadsheetNameOf = (period) =>
    `${['Commesse', ...['from', 'to'].filter((end) => period[end] !== ALL_TIME[end]).map((end) => period[end])].join('_')}.xlsx`;
