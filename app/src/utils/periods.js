import { addDays, addMonths, lastDayOfMonth, monthOf } from '../../../domain/dates';

export const monthPeriod = (month) => ({ from: `${month}-01`, to: lastDayOfMonth(month) });

/** Ready-made periods by name, each `(today) => ({ from, to })`. */
export const PERIODS = {
    last30Days: (today) => ({ from: addDays(today, -29), to: today }),
    previousMonth: (today) => monthPeriod(addMonths(monthOf(today), -1)),
};
