import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AUDIENCE_SECTIONS } from '../../domain/report.js';
import { startServer } from './support/harness.js';
import { cost, entry, openFirm } from './support/people.js';

async function openWithCosts(t) {
    const firm = await openFirm(await startServer(t, { at: '2027-05-10T10:00:00Z' }));
    const { owner, projectUrl, entriesUrl } = firm;
    for (const [actualCents, date] of [
        [1000, '2027-03-10'],
        [300, '2027-04-30'],
        [20, '2027-04-01'],
        [4, '2027-05-01'],
    ]) {
        await owner.post(entriesUrl, cost(actualCents, { date }));
    }
    await owner.post(entriesUrl, entry('safety', { type: 'minor', date: '2027-04-02', notes: 'Taglio alla mano' }));
    const april = { periodFrom: '2027-04-01', periodTo: '2027-04-30' };
    return { ...firm, exportOf: (sections) => owner.post(`${projectUrl}/export`, { ...april, sections }) };
}

test('a report has the KPIs as of the period’s end and the period’s costs, and no safety notes', async (t) => {
    const report = await (await openWithCosts(t)).exportOf(AUDIENCE_SECTIONS.internal);
    assert.deepEqual(
        [report.asOf, report.teamName, report.kpis.economic.actualCents],
        ['2027-04-30', 'Cantiere Nord', 1320],
    );
    assert.deepEqual(
        report.costs.map(({ actualCents }) => actualCents),
        [20, 300],
    );
    assert.deepEqual(report.costTotals, { count: 2, actualCents: 320, estimatedCents: 320, expectedCents: 0 });
    assert.doesNotMatch(JSON.stringify(report), /Taglio/);
});

test('a client’s report holds no money at all', async (t) => {
    const report = await (await openWithCosts(t)).exportOf(AUDIENCE_SECTIONS.client);
    assert.equal(report.kpis.safety.index, 90);
    assert.doesNotMatch(JSON.stringify(report), /Cents|margin|budget|cost/i);
});

test('an archived project can be exported, and the export is listed with its file', async (t) => {
    const { owner, projectUrl, exportOf } = await openWithCosts(t);
    await owner.post(`${projectUrl}/archive`);
    await exportOf(['cash']);
    const { id } = await exportOf(['time']);
    await owner.patch(`${projectUrl}/exports/${id}`, { fileUrl: 'file:///report.pdf' });
    const listed = (await owner.list(`${projectUrl}/exports`)).map(({ sections, fileUrl }) => [sections, fileUrl]);
    assert.deepEqual(listed, [
        [['time'], 'file:///report.pdf'],
        [['cash'], null],
    ]);
});

test('an export keeps its audience, lists the period’s safety events, and can be asked for by its maker alone', async (t) => {
    const { owner, project, projectUrl, entriesUrl, hire } = await openWithCosts(t);
    await owner.post(entriesUrl, entry('safety', { type: 'near_miss', date: '2027-03-31' }));
    const choice = {
        periodFrom: '2027-04-01',
        periodTo: '2027-04-30',
        sections: ['productivity', 'safety'],
        audience: 'client',
    };
    assert.deepEqual((await owner.post(`${projectUrl}/export`, choice)).safetyEvents, [
        { date: '2027-04-02', type: 'minor' },
    ]);
    const viewer = await hire('Vera', 'viewer', [project.id]);
    const audiencesOf = async (person) =>
        (await person.list(`${projectUrl}/exports?mine=true`)).map(({ audience }) => audience);
    assert.deepEqual([await audiencesOf(owner), await audiencesOf(viewer)], [['client'], []]);

    for (const [year, field] of [
        [2026, 'periodTo'],
        [2028, 'periodFrom'],
    ]) {
        const { body } = await owner.send('POST', `${projectUrl}/export`, {
            ...choice,
            periodFrom: `${year}-04-01`,
            periodTo: `${year}-04-30`,
        });
        assert.match(body.fields[field], /fuori dal progetto: scegli date tra il 30\/01\/2027 e il 30\/10\/2027/);
    }
});
