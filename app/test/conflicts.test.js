import fc from 'fast-check';
import { checkProject } from '../../domain/schemas/project';
import { conflictsOf, mergedOf } from '../src/forms/conflicts';
import { PROJECT_REVISION_FIELDS as FIELDS } from '../src/forms/projectRevision';

const base = checkProject({
    ...{ name: 'Villa', startDate: '2027-03-01', dueDate: '2027-09-30', workDays: [1, 2, 3, 4, 5] },
    ...{ holidays: ['2027-06-02'], budgetCents: 100, revenueCents: 200 },
});

const anyEdit = fc
    .record(
        {
            client: fc.constantFrom('Neri', 'Verdi'),
            budgetCents: fc.nat(2),
            entriesUntil: fc.constantFrom('2028-01-01', '2029-01-01'),
            holidays: fc.subarray(['2027-06-02', '2027-08-09', '2027-08-10']),
            thresholds: fc.record({ budgetPct: fc.integer({ min: 99, max: 101 }), delayDays: fc.nat(1) }),
        },
        { requiredKeys: [] },
    )
    .map((changes) => checkProject(changes, base));

test('every field that the form edits is compared', () => {
    const compared = FIELDS.reduce((project, field) => field.write(project, field.read(base)), {});
    expect(compared).toEqual(base);
});

test('whatever the other person changed survives, unless the user was shown it and chose their own', () => {
    fc.assert(
        fc.property(anyEdit, anyEdit, fc.constantFrom('mine', 'theirs'), (mine, theirs, side) => {
            const versions = { base, mine, theirs };
            const clashes = conflictsOf(FIELDS, versions).filter(({ change }) => !change);
            const merged = mergedOf(FIELDS, versions, Object.fromEntries(clashes.map(({ label }) => [label, side])));
            for (const { label, read } of FIELDS.filter(({ join }) => !join)) {
                const isMine = JSON.stringify(read(theirs)) === JSON.stringify(read(base));
                const winner = clashes.some((clash) => clash.label === label) ? side : isMine ? 'mine' : 'theirs';
                expect(read(merged)).toEqual(read(versions[winner]));
            }
            for (const day of ['2027-06-02', '2027-08-09', '2027-08-10']) {
                const [was, ...now] = [base, mine, theirs].map(({ holidays }) => holidays.includes(day));
                expect(merged.holidays.includes(day)).toBe(now.includes(!was) ? !was : was);
            }
        }),
        { seed: 20270301, numRuns: 200 },
    );
});
