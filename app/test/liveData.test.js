import { serializeWithinLimit } from '../src/api/queryCache';
import { keys, keysStaleAfter } from '../src/api/queryKeys';
import { createRefetchBatcher } from '../src/api/refetchBatcher';

const ENTRY_CREATED = { type: 'entry.created', teamId: 't', projectId: 'p' };

describe('socket events', () => {
    let refetched;
    let batcher;
    beforeEach(() => {
        jest.useFakeTimers();
        refetched = [];
        batcher = createRefetchBatcher((queryKeys) => refetched.push(...queryKeys));
    });
    afterEach(() => jest.useRealTimers());

    const projectRefetches = () => refetched.filter((queryKey) => queryKey[0] === 'project').length;

    test('a lone event refetches at once, also after an earlier one', () => {
        for (const expected of [1, 2]) {
            batcher.add(keysStaleAfter(ENTRY_CREATED));
            jest.advanceTimersByTime(20);
            expect(projectRefetches()).toBe(expected);
            jest.advanceTimersByTime(300);
        }
    });

    test('the user’s own entry refetches without a pause, but an emptied queue does not do so for each', () => {
        for (let count = 0; count < 100; count++) {
            batcher.add(keysStaleAfter(ENTRY_CREATED));
            batcher.hurry(keys.project('p'));
        }
        const atOnce = [...refetched];
        jest.runAllTimers();
        expect([atOnce, projectRefetches()]).toEqual([[keys.project('p')], 2]);
        expect(refetched).toContainEqual(keys.projects('t'));
    });

    test('a burst of 100 costs a handful of refetches, the last after its end', () => {
        for (let count = 0; count < 100; count++) {
            jest.advanceTimersByTime(30);
            batcher.add(keysStaleAfter(ENTRY_CREATED));
        }
        const duringBurst = projectRefetches();
        jest.runAllTimers();
        expect([duringBurst, projectRefetches()]).toEqual([4, 5]);
    });
});

test('a cache grown to 3 MB is stored under the limit, dashboards first, failed refetches included', () => {
    const queryOf = (queryKey, data, state) => ({
        queryKey,
        state: { data, dataUpdatedAt: 2, status: 'success', ...state },
    });
    const page = { items: ['x'.repeat(50_000)] };
    const queries = [
        ...Array.from({ length: 30 }, (_, index) =>
            queryOf([...keys.entries('p'), index], { pages: [page, page], pageParams: [null, 'c'] }),
        ),
        queryOf(
            keys.dashboard('p'),
            { today: '2027-03-01' },
            { dataUpdatedAt: 1, status: 'error', error: { status: 0 } },
        ),
    ];
    const stored = serializeWithinLimit({ clientState: { queries } });
    const [first, second] = JSON.parse(stored).clientState.queries;
    expect(stored.length).toBeLessThan(1_000_000);
    expect(first).toMatchObject({
        queryKey: keys.dashboard('p'),
        state: { status: 'success', data: { today: '2027-03-01' } },
    });
    expect(second.state.data.pages).toHaveLength(1);
});
