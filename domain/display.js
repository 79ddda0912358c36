import { romeClockAt } from './dates.js';

export const NO_VALUE = '—';

const MONTH_NAMES =
    'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre'.split(' ');

// German has Italian's marks, and unlike Italian it groups four digits on every JavaScript engine.
const numbers = new Intl.NumberFormat('de-DE');

export const showNumber = (value, decimals = 0) =>
    value === null ? NO_VALUE : numbers.format(Number(value.toFixed(decimals)) || 0);

/** Cents without the euro sign, as a field shows them: `1.234,56`. */
export const showAmount = (cents) => `${showNumber(Math.trunc(cents / 100))},${String(cents % 100).padStart(2, '0')}`;

export const showEuro = (cents) =>
    cents === null ? NO_VALUE : `${cents < 0 ? '-' : ''}€ ${showAmount(Math.abs(cents))}`;

/** The pieces of a text, with each amount written by `showEuro` replaced by `mark(amount, index)`. */
export const splitAroundAmounts = (text, mark) =>
    text.split(/([-+]?€ [\d.]+,\d\d)/).map((piece, index) => (index % 2 === 1 ? mark(piece, index) : piece));

export const withSign = (value, show) => `${value > 0 ? '+' : ''}${show(value)}`;

/** For a chart's axis: `€ 12.500`, `€ 1,2 mln`. */
export const showEuroBriefly = (cents) => {
    const euros = Math.abs(cents) / 100;
    const digits = euros >= 1e6 ? `${showNumber(euros / 1e6, 2)} mln` : showNumber(euros, 2);
    return `${cents < 0 ? '-' : ''}€ ${digits}`;
};

/** One decimal, or two where one would round onto `limit`: 99.96% of a budget is not 100%. */
export const showPercent = (value, limit = 100) => {
    if (value === null) return NO_VALUE;
    if (value === limit || Number(value.toFixed(1)) !== limit) return `${showNumber(value, 1)}%`;
    const distance = Math.max(0.01, Math.abs(value - limit));
    return `${showNumber(limit + Math.sign(value - limit) * distance, 2)}%`;
};

/** A percentage with the article that its spoken number takes: `al 90%`, `all’82%`, `allo 0%`. */
export const showAtPercent = (value, limit) => {
    const shown = showPercent(value, limit);
    if (shown.startsWith('0')) return `allo ${shown}`;
    return /^(8|11?[,%])/.test(shown) ? `all’${shown}` : `al ${shown}`;
};

/** Hours as they can be typed back: `7,5`, or `7:20` where decimals would not be exact. */
export const showHours = (hours) => {
    if (Number(hours.toFixed(2)) === hours) return showNumber(hours, 2);
    const minutes = Math.round(hours * 60);
    return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
};

/** Hours to be read, with their unit: `7,5 h`, `1.439 h 20 min`. */
export const showDuration = (hours) => {
    const [whole, minutes] = showHours(hours).split(':');
    return minutes ? `${showNumber(Number(whole))} h ${Number(minutes)} min` : `${whole} h`;
};

export const showDate = (date) => date.split('-').reverse().join('/');

export const showInstant = (instant) => {
    const { date, time } = romeClockAt(instant);
    return `${showDate(date)} ${time}`;
};

const monthNameOf = (month) => MONTH_NAMES[Number(month.slice(5, 7)) - 1];

export const showMonth = (month) => `${monthNameOf(month)} ${month.slice(0, 4)}`;

export const showMonthBriefly = (month) => `${monthNameOf(month).slice(0, 3)} ${month.slice(2, 4)}`;

export const showCount = (count, one, many) => `${showNumber(count)} ${count === 1 ? one : many}`;
