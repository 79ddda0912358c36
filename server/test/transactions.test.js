import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLostRace } from '../db/faults.js';
import { insertInto } from '../db/queries.js';
import { lockProject } from '../projects/queries.js';
import { startServer } from './support/harness.js';
import { cost, openFirm } from './support/people.js';
import { ONLY_ON_POSTGRES } from './support/postgres.js';
import { assertEqualsRecount } from './support/recount.js';

const [insertId, insertProbe] = ['retiredIds', 'probes'].map(insertInto);
const IN_ONE_LANE = { request: { params: { projectId: 'any' } } };

const inserting =
    (ids, refusal) =>
    async ({ db }) => {
        for (const id of ids) await insertId(db, { id });
        // On PostgreSQL this is first prepared in a transaction that has already failed.
        await insertProbe(db, { filler: ids.join() });
        if (refusal) throw new Error(refusal);
        return 'saved';
    };

for (const isShared of [true, false]) {
    test(`a write that fails ${isShared ? 'in a shared commit' : 'alone'} leaves no trace and fails no other`, async (t) => {
        const server = await startServer(t);
        const works = [
            inserting(['a', 'a']),
            inserting(['b']),
            inserting(['c'], 'refused'),
            inserting(['d', 'b']),
            inserting(['e', 'e'], 'lost a race'),
            inserting(['f']),
        ];
        const outcomes = [];
        for (const work of works) {
            const outcome = server.app.services
                .write(work, IN_ONE_LANE)
                .catch((error) => (isLostRace(error) ? 'lost a race' : error.message));
            outcomes.push(isShared ? outcome : await outcome);
        }
        assert.deepEqual(await Promise.all(outcomes), [
            'lost a race',
            'saved',
            'refused',
            'lost a race',
            'lost a race',
            'saved',
        ]);
        const { retiredIds, probes } = await server.dump();
        assert.deepEqual([retiredIds, probes.length], [['{"id":"b"}', '{"id":"f"}'], 2]);
    });
}

test('writes that wait for one project leave the connections to other firms', ONLY_ON_POSTGRES, async (t) => {
    const server = await startServer(t);
    const [busy, other] = [await openFirm(server), await openFirm(server, { ownerName: 'Rita' })];
    let waiting;
    await server.app.services.write(async ({ db }) => {
        await lockProject(db, { id: busy.project.id });
        await db.selectFrom('probes').selectAll().execute();
        waiting = Array.from({ length: 30 }, () => busy.owner.post(busy.entriesUrl, cost(100)));
        await other.owner.post(other.entriesUrl, cost(700));
        assert.equal((await other.owner.get(`${other.projectUrl}/dashboard`)).kpis.economic.actualCents, 700);
    });
    await Promise.all(waiting);
    assert.equal((await busy.owner.get(`${busy.projectUrl}/dashboard`)).kpis.economic.actualCents, 3000);
    await assertEqualsRecount(server, busy.project.id);
});
