import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doubtsAbout, unitsBesides } from '../entryDoubts.js';

const today = '2027-03-10';
const tomorrow = '2027-03-11';
const job = { today, plannedUnits: 40, otherUnits: 30 };

const log = (units, hours, date = today) => ({ kind: 'log', date, units, hours });
const cash = (amountCents, date = today) => ({ kind: 'cash', date, amountCents });
const safety = (type, date) => ({ kind: 'safety', date, type });

test('what cannot be meant is doubted', () => {
    assert.deepEqual(doubtsAbout(cash(0), job), ['noAmount']);
    assert.deepEqual(doubtsAbout(log(0, 0), job), ['noWork']);
    assert.deepEqual(doubtsAbout(log(4, 0), job), ['noHours']);
    assert.deepEqual(doubtsAbout(log(19, 8), job), ['beyondPlan']);
    assert.deepEqual(doubtsAbout(log(400, 0), job), ['noHours', 'beyondPlan']);
    for (const type of ['near_miss', 'minor', 'lost_time']) {
        assert.deepEqual(doubtsAbout(safety(type, tomorrow), job), ['futureIncident']);
    }
});

test('ordinary entries are not', () => {
    const ordinary = [
        cash(1, tomorrow),
        log(0, 8),
        log(18, 8),
        safety('minor', today),
        safety('inspection_ok', tomorrow),
    ];
    assert.deepEqual(
        ordinary.flatMap((entry) => doubtsAbout(entry, job)),
        [],
    );
    assert.deepEqual(doubtsAbout(log(400, 8), { ...job, plannedUnits: 0 }), []);
    assert.deepEqual(doubtsAbout(log(0, 8), { ...job, otherUnits: 90 }), []);
});

test('a change is doubted only for what it changes, and its pieces are not counted twice', () => {
    assert.deepEqual(doubtsAbout({ ...log(400, 0), notes: 'Scala B' }, job, log(400, 0)), []);
    assert.deepEqual(doubtsAbout(log(400, 0), job, log(400, 8)), ['noHours']);
    const others = [log(10, 8), log(10, 8, tomorrow), cash(5), undefined].map((saved) =>
        unitsBesides(saved, 30, today),
    );
    assert.deepEqual(others, [20, 30, 30, 30]);
});
