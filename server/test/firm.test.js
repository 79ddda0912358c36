import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import readWorkbook from 'read-excel-file/node';
import { addDays } from '../../domain/dates.js';
import { sumOf } from '../../domain/records.js';
import { assertFigures, SEEDED } from '../../domain/test/support.js';
import { DAY } from '../time.js';
import { startServer } from './support/harness.js';
import { cents, creditNote, deposit, finalInvoice, invoice, order, SPLIT_JOB } from './support/money.js';
import { assertRefused, cost, entry, openFirm } from './support/people.js';

const env = { TRIAL_DAYS: '365' };

async function everyItemOf(person, url, cursor = '') {
    const { items, nextCursor } = await person.get(`${url}&limit=2&cursor=${cursor}`);
    return nextCursor ? [...items, ...(await everyItemOf(person, url, nextCursor))] : items;
}

/** Each sheet's rows, by their headers. */
async function spreadsheetFor(server, person, url) {
    await person.get('/me');
    const response = await fetch((await server.address()) + url, {
        headers: { authorization: `Bearer ${person.accessToken}` },
    });
    const sheets = await readWorkbook(Buffer.from(await response.arrayBuffer()));
    const recordsIn = ([headers, ...rows]) =>
        rows.map((row) => Object.fromEntries(headers.map((header, place) => [header, row[place]])));
    return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, recordsIn(data)]));
}

test('jobs are listed worst first, by due date or newest first, and the summary leads to those behind it', async (t) => {
    const { owner, teamUrl, addProject } = await openFirm(await startServer(t), { project: { name: 'Sano' } });
    const cashOut = entry('cash', { direction: 'out', amountCents: 1 });
    for (const [name, dueDate, line] of [
        ['Sfora poco', '2027-08-31', order(11_000)],
        ['Scoperto', '2027-06-30', cashOut],
        ['In perdita', '2027-12-31', order(15_000)],
        ['Al limite', '2027-11-30', invoice(10_000)],
        ['Vicino', '2027-05-31', invoice(1)],
    ]) {
        await owner.post(`/projects/${(await addProject({ name, dueDate })).id}/entries`, line);
    }
    const namesBy = async (query) =>
        (await everyItemOf(owner, `${teamUrl}/projects?${query}`)).map(({ name }) => name).join(', ');

    assert.equal(await namesBy('sort=risk'), 'In perdita, Sfora poco, Al limite, Scoperto, Vicino, Sano');
    assert.equal(await namesBy('sort=due'), 'Vicino, Scoperto, Sfora poco, Sano, Al limite, In perdita');
    assert.equal(await namesBy('sort='), 'Vicino, Al limite, In perdita, Scoperto, Sfora poco, Sano');
    assert.equal(await namesBy('only=attention'), 'Al limite, In perdita, Scoperto, Sfora poco');
    assert.equal(await namesBy('only=below_target&sort=due&q=poco'), 'Sfora poco');
    assert.equal(await namesBy('only=negative_cash'), 'Scoperto');
    assertFigures(await owner.get(`${teamUrl}/summary`), {
        projectCount: 6,
        attentionCount: 4,
        gapCents: cents(-6000),
    });
});

const anyEntry = fc
    .record({ euros: fc.integer({ min: 1, max: 9000 }), days: fc.integer({ min: -20, max: 40 }), sort: fc.nat(5) })
    .map(({ euros, days, sort }) => () => ({
        ...[
            invoice(euros, { estimatedCents: 300_000 }),
            order(euros),
            creditNote(euros),
            entry('cash', { direction: 'in', amountCents: euros }),
            entry('cash', { direction: 'out', amountCents: euros }),
            entry('log', { units: 1, hours: (euros % 70) / 3, people: 2 }),
        ][sort],
        date: addDays('2027-03-01', days),
    }));

test('the summary and the spreadsheet equal the sum of the dashboards that the caller sees', async (t) => {
    const server = await startServer(t, { env });
    const { owner, teamUrl, project, addProject, hire } = await openFirm(server);
    const ids = [project, await addProject(SPLIT_JOB), await addProject({ hourlyCostCents: 2750 })].map(({ id }) => id);
    const viewer = await hire('Vera', 'viewer', ids.slice(1));
    const SUMMED = [
        'revenueCents',
        'budgetCents',
        'actualCents',
        'expectedCents',
        'forecastCostCents',
        'forecastMarginCents',
    ];

    const steps = [fc.array(fc.tuple(fc.nat(2), anyEntry), { minLength: 2, maxLength: 6 }), fc.nat(3), fc.boolean()];
    const holds = async (entries, days, archives) => {
        await owner.post(`/projects/${ids[2]}/restore`);
        for (const [place, made] of entries) await owner.post(`/projects/${ids[place]}/entries`, made());
        if (archives) await owner.post(`/projects/${ids[2]}/archive`);
        server.advance(days * DAY);

        for (const [person, first] of [
            [owner, 0],
            [viewer, 1],
        ]) {
            const summary = await person.get(`${teamUrl}/summary`);
            const dashboards = await Promise.all(
                ids.slice(first, archives ? 2 : 3).map((id) => person.get(`/projects/${id}/dashboard`)),
            );
            const total = (kpi, name) => sumOf(dashboards, ({ kpis }) => kpis[kpi][name]);
            assertFigures(summary, {
                projectCount: dashboards.length,
                balanceCents: total('cash', 'balanceCents'),
                ...Object.fromEntries(SUMMED.map((name) => [name, total('economic', name)])),
            });

            const [jobs, costs, cash, logs] = Object.values(
                await spreadsheetFor(server, person, `${teamUrl}/spreadsheet`),
            ).map((rows) => rows.at(-1));
            assert.deepEqual(
                [
                    jobs['Margine a finire'],
                    jobs['Costi del periodo'],
                    costs.Imponibile,
                    costs['Da fatturare'],
                    cash.Incasso,
                ].map(cents),
                [
                    summary.forecastMarginCents,
                    summary.actualCents,
                    summary.actualCents,
                    summary.expectedCents,
                    total('cash', 'inCents'),
                ],
            );
            assert.equal(logs['Pezzi posati'], total('productivity', 'units'));
        }
    };
    await fc.assert(fc.asyncProperty(...steps, holds), { ...SEEDED, numRuns: 12, endOnFailure: true });
});

test('a month’s spreadsheet has real cells, keeps text as text, holds no safety notes and needs no subscription', async (t) => {
    const server = await startServer(t, { durable: true, at: '2027-04-10T08:00:00Z' });
    const { owner, teamUrl, entriesUrl } = await openFirm(server, { project: { hourlyCostCents: 3000 } });
    const frames = await owner.post(
        entriesUrl,
        order(5000, { description: '=1+1', supplier: "D'Amico & <b>Figli</b>" }),
    );
    for (const line of [
        invoice(100.1, { date: '2027-02-20' }),
        deposit(frames, 2000.2, { date: '2027-03-31', documentNumber: '007' }),
        finalInvoice(frames, 3400, { date: '2027-04-06' }),
        entry('log', { units: 2, hours: 7.5, people: 2 }),
        entry('safety', { type: 'minor', notes: 'Taglio alla mano' }),
    ]) {
        await owner.post(entriesUrl, line);
    }
    server.advance(20 * DAY);

    const march = await spreadsheetFor(server, owner, `${teamUrl}/spreadsheet?from=2027-03-01&to=2027-03-31`);
    assertFigures(march.Commesse[0], { 'Costi del periodo': 2450.2, 'Costi a fine periodo': 2550.3, Ordinato: 2999.8 });
    assert.deepEqual(
        march.Costi.map((row) => [row.Tipo, row.Imponibile, row['Da fatturare']]),
        [
            ['Ordine', null, 2999.8],
            ['Acconto', 2000.2, null],
            ['Ore di lavoro', 450, null],
            [null, 2450.2, 2999.8],
        ],
    );
    const [ordered, billed] = march.Costi;
    assert.deepEqual(
        [ordered.Descrizione, ordered.Fornitore, billed.Numero, billed.Data],
        ['=1+1', frames.supplier, '007', new Date('2027-03-31')],
    );
    assert.doesNotMatch(JSON.stringify(march), /Taglio/);
    assertRefused(await owner.send('GET', `${teamUrl}/spreadsheet?from=2027-03-02&to=2027-03-01`), 400, 'invalid');
});

test('a member with every project sees the later ones too, until that is taken away', async (t) => {
    const { owner, teamUrl, addProject, hire } = await openFirm(await startServer(t));
    const editor = await hire('Elio', 'editor');
    const grant = (allProjects) => owner.patch(`${teamUrl}/members/${editor.id}`, { allProjects });
    await grant(true);
    const { id } = await addProject({ name: 'Futuro' });
    await editor.post(`/projects/${id}/entries`, cost(950_000));
    const seen = async () => [
        (await editor.get(teamUrl)).projectCount,
        (await editor.list(`${teamUrl}/projects`)).length,
        (await editor.list('/alerts')).length,
    ];
    assert.deepEqual(await seen(), [2, 2, 1]);
    await grant(false);
    assert.deepEqual(await seen(), [0, 0, 0]);
});
