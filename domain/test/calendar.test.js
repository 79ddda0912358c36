import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countWorkingDays, nationalHolidaysBetween } from '../calendar.js';
import { addDays, datesFromTo, lastDayOfMonth, romeDateAt, weekStartOf } from '../dates.js';
import { SEEDED } from './support.js';

test('working days equal a day-by-day count', () => {
    const date = fc.nat(400).map((offset) => addDays('2027-01-01', offset));
    fc.assert(
        fc.property(
            fc.subarray([1, 2, 3, 4, 5, 6, 7]),
            fc.uniqueArray(date),
            date,
            date,
            (workDays, holidays, from, to) => {
                const isWorked = (day) => workDays.includes(new Date(day).getUTCDay() || 7) && !holidays.includes(day);
                assert.equal(
                    countWorkingDays({ workDays, holidays }, from, to),
                    datesFromTo(from, to).filter(isWorked).length,
                );
            },
        ),
        SEEDED,
    );
});

test('national holidays have Easter Monday, and 4 October from 2026', () => {
    assert.deepEqual(
        nationalHolidaysBetween('2027-01-01', '2027-12-31').map((date) => date.slice(5)),
        [
            '01-01',
            '01-06',
            '03-28',
            '03-29',
            '04-25',
            '05-01',
            '06-02',
            '08-15',
            '10-04',
            '11-01',
            '12-08',
            '12-25',
            '12-26',
        ],
    );
    const holidays = nationalHolidaysBetween('2025-01-01', '2038-12-31');
    for (const date of ['2025-04-21', '2026-04-06', '2028-04-17', '2035-03-26', '2038-04-26', '2026-10-04']) {
        assert.ok(holidays.includes(date), date);
    }
    assert.ok(!holidays.includes('2025-10-04'));
});

test('today is the date in Rome, weeks begin on Monday, and months know leap years', () => {
    assert.deepEqual(['2027-01-31T22:59:00Z', '2027-01-31T23:00:00Z', '2027-07-31T22:00:00Z'].map(romeDateAt), [
        '2027-01-31',
        '2027-02-01',
        '2027-08-01',
    ]);
    assert.deepEqual(['2027-03-01', '2027-03-07', '2027-01-01'].map(weekStartOf), [
        '2027-03-01',
        '2027-03-01',
        '2026-12-28',
    ]);
    assert.deepEqual(['2027-02', '2028-02', '2027-12'].map(lastDayOfMonth), ['2027-02-28', '2028-02-29', '2027-12-31']);
});
