import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { signUpSchema } from '../schemas/account.js';
import { check, InvalidInput } from '../schemas/check.js';
import { checkEntry } from '../schemas/entry.js';
import { checkProject } from '../schemas/project.js';
import { cost, projectWith } from './support.js';

const problemsOf = (attempt) => {
    try {
        attempt();
    } catch (error) {
        assert.ok(error instanceof InvalidInput, error);
        return error.fields;
    }
    return {};
};

const assertProblem = (attempt, field, reason) => {
    const problems = problemsOf(attempt);
    assert.deepEqual(Object.keys(problems), [field]);
    assert.match(problems[field], reason);
};

const project = projectWith();
const entryWith = (entry, stored) =>
    checkEntry({ id: randomUUID(), date: '2027-03-01', ...entry }, { project, stored });

test('a project needs only name, dates, work days, budget and revenue', () => {
    assert.deepEqual(Object.keys(problemsOf(() => checkProject({}))).sort(), [
        'budgetCents',
        'dueDate',
        'name',
        'revenueCents',
        'startDate',
        'workDays',
    ]);
    assert.deepEqual(projectWith({ thresholds: { safetyMin: 90 } }).thresholds, {
        budgetPct: 100,
        marginMinPct: 10,
        delayDays: 0,
        safetyMin: 90,
        cashMinCents: 0,
    });
    assert.deepEqual(projectWith({ holidays: ['2027-03-09', '2027-03-02', '2027-03-09'] }).holidays, [
        '2027-03-02',
        '2027-03-09',
    ]);
});

test('a bad project field is named, with its cause', () => {
    for (const [fields, field, reason] of [
        [{ name: '   ' }, 'name', /obbligatorio/],
        [{ name: 'a\0b' }, 'name', /non ammessi/],
        [{ dueDate: '2027-03-01' }, 'dueDate', /dopo la data di inizio/],
        [{ dueDate: '2037-03-02' }, 'dueDate', /10 anni/],
        [{ dueDate: '2027-04-31' }, 'dueDate', /non valida/],
        [{ installStartDate: '2027-03-13' }, 'installStartDate', /tra la data di inizio/],
        [{ workDays: [] }, 'workDays', /almeno un giorno/],
        [{ workDays: [7], holidays: ['2027-03-07'] }, 'workDays', /nessun giorno lavorativo/],
        [{ budgetCents: 100_000_000_000 }, 'budgetCents', /999\.999\.999,99/],
        [{ budgetCents: '100' }, 'budgetCents', /centesimi/],
        [{ thresholds: { safetyMin: 101 } }, 'thresholds.safetyMin', /tra 0 e 100/],
    ]) {
        assertProblem(() => projectWith(fields), field, reason);
    }
});

test('a bad entry field is named, with its cause', () => {
    assertProblem(() => entryWith(cost(0)), 'actualCents', /maggiore di zero/);
    assertProblem(() => entryWith(cost(-200)), 'actualCents', /tra € 0,00/);
    assertProblem(() => entryWith(cost(200, { credit: true, estimatedCents: 5 })), 'estimatedCents', /nota di credito/);
    assertProblem(() => entryWith(cost(1, { date: '2027-01-29' })), 'date', /tra il 30\/01\/2027 e il 11\/04\/2027/);
    assertProblem(() => entryWith({ kind: 'log', units: 1, hours: 24.5 }), 'hours', /tra 0 e 24/);
});

test('an entry outside the project’s dates stays editable while its date is unchanged', () => {
    const stored = { ...entryWith(cost(100)), date: '2026-06-01' };
    assert.equal(checkEntry({ actualCents: 200 }, { project, stored }).actualCents, 200);
    assertProblem(() => checkEntry({ date: '2026-06-02' }, { project, stored }), 'date', /La data deve essere/);
});

test('an e-mail is tidied; a password and a name stay as typed', () => {
    const typed = { displayName: "D'Amico & Figli <b>più</b> 100% _x_", password: ' otto car ' };
    assert.deepEqual(check(signUpSchema, { ...typed, email: ' Anna.Rossi@Example.com ' }), {
        ...typed,
        email: 'anna.rossi@example.com',
    });
});
