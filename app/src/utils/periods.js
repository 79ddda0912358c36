import { addDays, addMonths, lastDayOfMonth, monthOf } from '../../../domain/dates';
import { ALL_TIME } from '../../../domain/spreadsheet';

export const monthPeriod = (month) => ({ from: `${month}-01`, to: lastDayOfMonth(month) });

/** Ready-made periods by name, each `(today) => ({ from, to })`. */
export const PERIODS = {
    last30Days: (today) => ({ from: addDays(today, -29), to: today }),
    previousMonth: (today) => monthPeriod(addMonths(monthOf(today), -1)),
    thisMonth: (today) => monthPeriod(monthOf(today)),
    thisYear: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` }),
    allTime: () => ALL_TIME,
};
