import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import {
    showAmount,
    showAtPercent,
    showDate,
    showEuro,
    showEuroBriefly,
    showHours,
    showInstant,
    showPercent,
} from '../display.js';
import { LIMITS } from '../limits.js';
import { readAmount, readCostAmount, readDate, readHours, readWholeNumber, TypingError } from '../typed.js';
import { SEEDED } from './support.js';

const assertReads = (reader, expected, spellings) =>
    spellings.forEach((typed) => assert.equal(reader(typed), expected, typed));

const assertRefuses = (reader, reason, spellings) =>
    spellings.forEach((typed) =>
        assert.throws(
            () => reader(typed),
            (error) => error instanceof TypingError && reason.test(error.message),
            typed,
        ),
    );

test('amounts are read as people type them', () => {
    assertReads(readAmount, 123456, [
        '1.234,56',
        '1234,56',
        '1234.56',
        '1,234.56',
        '€ 1 234,56',
        '1.234,56 €',
        '1\u00A0234,56 EUR',
        "1'234.56 euro",
    ]);
    assertReads(readAmount, 380, ['3,80', '3,8', '3.8', ' 03,8 ']);
    assertReads(readAmount, 100000, ['1.000', '1000', '1.000,00', '1000,', '1 000']);
    assert.deepEqual(['0,29', '1,13', '19,99', ',5', '0'].map(readAmount), [29, 113, 1999, 50, 0]);
    assertReads(readAmount, 125050, ['€. 1.250,50', '€.1.250,50', 'Eur. 1250,50', '1.250,50 €.']);
    assertReads(readAmount, 5000, ['€.50', '€. 50']);
    assertReads(readAmount, null, ['', '  ']);
});

test('invisible marks in pasted text are ignored', () => {
    assertReads(readAmount, 125050, ['\u202D1.250,50\u202C', '\u200E€ \u200E1.250,50', '\uFEFF1.250\u200B,50']);
    assertReads(readHours, 7.5, ['\u20667:30\u2069']);
    assertReads(readWholeNumber, 12, ['\u202D12\u202C']);
    assertReads(readDate, '2027-03-01', ['\u200E01/\u200E03/\u200E2027']);
    assertReads(readAmount, null, ['\u202D \u202C']);
    assertRefuses(readCostAmount, /Nota di credito/, ['\u202D-200\u202C', '€. -200']);
});

test('an amount that would need a guess is refused, saying how to write it', () => {
    assertRefuses(readAmount, /1\.234,56/, [
        '1,234',
        '12,3,4',
        '1e3',
        'dieci',
        '0.123',
        '12 34',
        '1.23.456',
        '€',
        ',',
        '1234.567',
    ]);
    assertRefuses(readCostAmount, /Nota di credito/, ['-200', '-€ 200', '€ -200', '−200', '(200)']);
});

test('hours, whole numbers and dates are read as people type them', () => {
    assertReads(readHours, 7.5, ['7,5', '7.5', '7:30', '7h30', '7,5 ore', '7,50 h']);
    assertReads(readHours, 1200, ['1.200']);
    assertReads(readHours, 0.5, [':30', '0:30', ',5']);
    assertRefuses(readHours, /7:30/, ['7:75', ':75', ':', 'h30', 'sette', '-1']);
    assert.deepEqual(['1.200', '15 %', '-5', '3,0'].map(readWholeNumber), [1200, 15, -5, 3]);
    assertRefuses(readWholeNumber, /intero/, ['2,5', 'due']);
    assertReads(readDate, '2027-03-01', [
        '1/3/2027',
        '01-03-2027',
        '01.03.27',
        '2027-03-01',
        '1 3 2027',
        '01032027',
        ' 1 / 3 / 27 ',
    ]);
    assertRefuses(readDate, /non esiste/, ['31/04/2027', '29/02/2027', '03/25/2027']);
    assertRefuses(readDate, /giorno\/mese\/anno/, ['domani', '1/3', '1/3/202']);
});

test('figures are shown the Italian way', () => {
    assert.deepEqual([123456, -10000, 0, 5, LIMITS.cents, null].map(showEuro), [
        '€ 1.234,56',
        '-€ 100,00',
        '€ 0,00',
        '€ 0,05',
        '€ 999.999.999,99',
        '—',
    ]);
    assert.deepEqual([0, 1_250_000, -120_000_000].map(showEuroBriefly), ['€ 0', '€ 12.500', '-€ 1,2 mln']);
    assert.deepEqual(
        [32.142, 101, 100, -0.01, -12.55, null].map((value) => showPercent(value)),
        ['32,1%', '101%', '100%', '0%', '-12,6%', '—'],
    );
    assert.deepEqual(['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z', '2027-06-30T22:00:00Z'].map(showInstant), [
        '28/03/2027 01:59',
        '28/03/2027 03:00',
        '01/07/2027 00:00',
    ]);
});

test('a percentage is never rounded onto the limit it is compared with', () => {
    assert.deepEqual(
        [99.96, 99.9999, 100.0001].map((value) => showPercent(value)),
        ['99,96%', '99,99%', '100,01%'],
    );
    assert.equal(showPercent(9.97, 10), '9,97%');
});

test('whatever a field shows reads back as the same value', () => {
    const values = [fc.integer({ min: 0, max: LIMITS.cents }), fc.integer({ min: 0, max: 24 * 60 }), fc.nat(30_000)];
    fc.assert(
        fc.property(...values, (cents, minutes, offset) => {
            const date = addDays('2000-01-01', offset);
            assert.equal(readAmount(showAmount(cents)), cents);
            assert.equal(readAmount(showEuro(cents)), cents);
            assert.equal(readHours(showHours(minutes / 60)), minutes / 60);
            assert.equal(readDate(showDate(date)), date);
        }),
        SEEDED,
    );
});

test('a percentage takes the article of its spoken number', () => {
    assert.deepEqual(
        [0.5, 1, 11.5, 18, 82.6, 110].map((value) => showAtPercent(value)),
        ['allo 0,5%', 'all’1%', 'all’11,5%', 'al 18%', 'all’82,6%', 'al 110%'],
    );
});
