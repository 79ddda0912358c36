import { addDays, dateFromParts, dayNumberOf, weekdayOf, weekdayOfDayNumber, yearOf } from './dates.js';

/** Working days from `from` to `to`, both included. Holidays must hold no date twice. */
export const countWorkingDays = ({ workDays, holidays }, from, to) => {
    if (to < from) return 0;
    const first = dayNumberOf(from);
    const length = dayNumberOf(to) - first + 1;
    let count = Math.floor(length / 7) * workDays.length;
    for (let offset = 0; offset < length % 7; offset++) {
        if (workDays.includes(weekdayOfDayNumber(first + offset))) count++;
    }
    return count - holidays.filter((date) => date >= from && date <= to && workDays.includes(weekdayOf(date))).length;
};

// Meeus, Jones and Butcher's Gregorian computus.
const easterSundayOf = (year) => {
    const golden = year % 19;
    const century = Math.floor(year / 100);
    const yearInCentury = year % 100;
    const moonCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
    const toFullMoon = (19 * golden + century - Math.floor(century / 4) - moonCorrection + 15) % 30;
    const toSunday =
        (32 + 2 * (century % 4) + 2 * Math.floor(yearInCentury / 4) - toFullMoon - (yearInCentury % 4)) % 7;
    const weekBack = Math.floor((golden + 11 * toFullMoon + 22 * toSunday) / 451);
    return addDays(dateFromParts(year, 3, 22), toFullMoon + toSunday - 7 * weekBack);
};

const FIXED_HOLIDAYS = ['01-01', '01-06', '04-25', '05-01', '06-02', '08-15', '11-01', '12-08', '12-25', '12-26'];
const SAINT_FRANCIS = { day: '10-04', firstYear: 2026 };

const nationalHolidaysIn = (year) => {
    const fixed = year >= SAINT_FRANCIS.firstYear ? [...FIXED_HOLIDAYS, SAINT_FRANCIS.day] : FIXED_HOLIDAYS;
    const easter = easterSundayOf(year);
    return [...fixed.map((day) => `${year}-${day}`), easter, addDays(easter, 1)];
};

export const sortedUnique = (values) => [...new Set(values)].sort();

/** Italy's national holidays from `from` to `to`, both included. */
export const nationalHolidaysBetween = (from, to) => {
    const years = Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, offset) => yearOf(from) + offset);
    return sortedUnique(years.flatMap(nationalHolidaysIn).filter((date) => date >= from && date <= to));
};
