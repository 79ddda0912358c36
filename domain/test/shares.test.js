import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { partsOf, sharesByLines, sharesProblem } from '../imports/shares.js';
import { LIMITS } from '../limits.js';
import { sumOf } from '../records.js';

const invoiceOf = (actualCents, amounts) => ({
    key: 'whole',
    actualCents,
    lines: amounts.map((amountCents, place) => ({ description: `Riga ${place + 1}`, amountCents })),
});
const sharesOf = (amounts) => Object.entries(amounts).map(([projectId, actualCents]) => ({ projectId, actualCents }));

test('a discount that the lines miss is spread over the jobs', () => {
    assert.deepEqual(sharesByLines(invoiceOf(900, [500, 300, 200]), ['a', 'b', 'a']), [
        { projectId: 'a', actualCents: 630, description: 'Riga 1; Riga 3' },
        { projectId: 'b', actualCents: 270, description: 'Riga 2' },
    ]);
});

test('shares by lines add up to the cent', () => {
    const cents = fc.integer({ min: 1, max: LIMITS.cents });
    const lines = fc.array(fc.record({ amount: cents, job: fc.constantFrom('a', 'b', 'c') }), { minLength: 2 });
    const addsUp = (total, given) => {
        const [amounts, jobs] = ['amount', 'job'].map((name) => given.map((line) => line[name]));
        return sumOf(sharesByLines(invoiceOf(total, amounts), jobs), ({ actualCents }) => actualCents) === total;
    };
    fc.assert(fc.property(cents, lines, addsUp), { seed: 16 });
});

test('shares need two jobs, an amount each, and the invoice’s sum', () => {
    const problemOf = (amounts) => sharesProblem(invoiceOf(1000, []), sharesOf(amounts));
    assert.equal(problemOf({ a: 400, b: 600 }), undefined);
    assert.equal(problemOf({ a: 400, b: 599 }), 'Le parti devono dare € 10,00: mancano € 0,01');
    assert.match(problemOf({ a: 400, b: 601 }), /sono di troppo € 0,01/);
    assert.match(problemOf({ a: 1100, b: -100 }), /maggiore di zero/);
    assert.match(problemOf({ a: 1000 }), /due progetti/);
    assert.match(problemOf({ a: 400, '': 600 }), /Scegli il progetto/);
});

test('an estimate is divided as the amount is, and a blank one stays blank', () => {
    const estimatesOf = (estimatedCents) =>
        partsOf({ ...invoiceOf(1000, []), estimatedCents }, sharesOf({ a: 250, b: 750 }), String).map(
            (part) => part.estimatedCents,
        );
    assert.deepEqual([801, 0, null].map(estimatesOf), [
        [200, 601],
        [0, 0],
        [null, null],
    ]);
});
