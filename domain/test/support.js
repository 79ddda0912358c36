import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { withEntryDefaults } from '../entries.js';
import { checkProject, withProjectDefaults } from '../schemas/project.js';
import { daysOf } from '../totals.js';

export const condominium = JSON.parse(readFileSync(new URL('condominium.json', import.meta.url), 'utf8'));

export const SEEDED = { seed: 20270301, numRuns: 200 };

/** Monday 1 March to Friday 12 March 2027: ten working days, a budget of € 10.000 and a revenue of € 14.000. */
export const projectWith = (fields = {}) => ({
    status: fields.status ?? 'active',
    completedOn: fields.completedOn ?? null,
    ...withProjectDefaults(
        checkProject({
            name: 'Villa Bianchi',
            startDate: '2027-03-01',
            dueDate: '2027-03-12',
            workDays: [1, 2, 3, 4, 5],
            budgetCents: 1_000_000,
            revenueCents: 1_400_000,
            ...fields,
        }),
    ),
});

export const cost = (actualCents, fields) =>
    withEntryDefaults({ kind: 'cost', date: '2027-03-01', category: 'material', actualCents, ...fields });

export const daysFrom = (entries) => daysOf(entries.map((entry, seq) => ({ ...withEntryDefaults(entry), seq })));

/** Every figure in `expected` is in `actual`; ratios may differ in their last bits. */
export const assertFigures = (actual, expected, path = '') => {
    if (Array.isArray(expected)) assert.equal(actual.length, expected.length, `${path}.length`);
    if (typeof expected === 'object' && expected !== null) {
        for (const [name, value] of Object.entries(expected)) assertFigures(actual[name], value, `${path}.${name}`);
    } else if (typeof expected === 'number' && !Number.isInteger(expected)) {
        assert.ok(Math.abs(actual - expected) < 1e-9, `${path}: ${actual} is not ${expected}`);
    } else {
        assert.equal(actual, expected, `${path}: ${actual} is not ${expected}`);
    }
};
