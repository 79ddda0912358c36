// A date is a YYYY-MM-DD string. Arithmetic goes through UTC day numbers, so no device time zone touches it.
const DAY_MS = 86_400_000;

export const dayNumberOf = (date) => Date.parse(date) / DAY_MS;

const twoDigits = (number) => String(number).padStart(2, '0');

export const dateFromParts = (year, month, day) => `${year}-${twoDigits(month)}-${twoDigits(day)}`;

const dateOfDayNumber = (dayNumber) => {
    const date = new Date(dayNumber * DAY_MS);
    return dateFromParts(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
};

export const isRealDate = (text) =>
    typeof text === 'string' &&
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    dateOfDayNumber(dayNumberOf(text)) === text;

export const addDays = (date, days) => dateOfDayNumber(dayNumberOf(date) + days);

export const daysBetween = (from, to) => dayNumberOf(to) - dayNumberOf(from);

/** 1 = Monday … 7 = Sunday. Day number 0 was a Thursday. */
export const weekdayOfDayNumber = (dayNumber) => ((dayNumber + 3) % 7) + 1;

export const weekdayOf = (date) => weekdayOfDayNumber(dayNumberOf(date));

export const weekStartOf = (date) => addDays(date, 1 - weekdayOf(date));

export const yearOf = (date) => Number(date.slice(0, 4));

export const monthOf = (date) => date.slice(0, 7);

export const addMonths = (month, count) => {
    const index = yearOf(month) * 12 + Number(month.slice(5, 7)) - 1 + count;
    return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
};

export const lastDayOfMonth = (month) => addDays(`${addMonths(month, 1)}-01`, -1);

export const earlierOf = (a, b) => (a < b ? a : b);

export const laterOf = (a, b) => (a > b ? a : b);

export const datesFromTo = (from, to) =>
    Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, offset) => addDays(from, offset));

const romeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: 'Europe/Rome',
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
});

/** What a wall clock in Rome shows at an instant: `{ date: '2027-03-01', time: '06:00' }`. */
export const romeClockAt = (instant) => {
    const [month, day, year, hour, minute] = romeFormat.format(new Date(instant)).match(/\d+/g);
    return { date: dateFromParts(year, month, day), time: `${hour}:${minute}` };
};

export const romeDateAt = (instant) => romeClockAt(instant).date;
