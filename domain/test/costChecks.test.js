import assert from 'node:assert/strict';
import { test } from 'node:test';
import { likelyOrdersOf, lookalikeOf, looksFinal, looksLikeDeposit } from '../costChecks.js';
import { cost } from './support.js';

const order = cost(0, { id: 'order', estimatedCents: 500_000, supplier: 'Vetreria Sud' });

test('a cost looks already there by its document, or by its amount and day', () => {
    const known = [order, cost(12_000, { supplier: 'Ferramenta Neri', documentNumber: 'FT 12/A' })];
    const repeats = (cents, fields) => Boolean(lookalikeOf(cost(cents, fields), known));
    assert.equal(repeats(12_000), true);
    assert.equal(repeats(1, { date: '2027-09-01', supplier: 'FERRAMENTA  NERI', documentNumber: 'ft12a' }), true);
    assert.equal(repeats(12_000, { date: '2027-03-05', supplier: 'Ferramenta Neri' }), true);
    assert.equal(repeats(12_000, { date: '2027-03-05' }), false);
    assert.equal(repeats(12_000, { documentNumber: 'FT 13/A' }), false);
    assert.equal(repeats(12_000, { supplier: 'Altri' }), false);
    assert.equal(repeats(12_000, { credit: true }), false);
    assert.equal(repeats(500_000), false);
});

test('an unlinked invoice is matched to an open order, but a small purchase is not', () => {
    const matches = (cents, fields, known = [order]) => likelyOrdersOf(cost(cents, fields), known).length;
    assert.deepEqual([matches(150_000), matches(4000), matches(4000, { supplier: 'vetreria sud' })], [1, 0, 1]);
    assert.deepEqual([matches(150_000, { category: 'other' }), matches(500_000, { category: 'other' })], [0, 1]);
    assert.equal(matches(500_000, { supplier: 'Altri' }), 0);
    assert.deepEqual([matches(510_000, { estimatedCents: 500_000 }), matches(500_000, { estimatedCents: 0 })], [1, 0]);
    assert.equal(matches(500_000, {}, [order, cost(1, { parentId: 'order', final: true })]), 0);
});

test('an amount is final from 90% of what is open, and a suspect saving under half of its estimate', () => {
    assert.deepEqual(
        [89_999, 90_000].map((cents) => looksFinal(cents, { expectedCents: 100_000 })),
        [false, true],
    );
    const suspects = [
        cost(4999, { estimatedCents: 10_000 }),
        cost(5000, { estimatedCents: 10_000 }),
        cost(0, { estimatedCents: 4999, quotedCents: 10_000 }),
        cost(249_999, { parentId: 'order', final: true }),
        cost(1, { parentId: 'order' }),
        cost(1),
    ];
    assert.deepEqual(
        suspects.map((line) => looksLikeDeposit(line, [order])),
        [true, false, true, true, false, false],
    );
});
