import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFigures } from '../../domain/test/support.js';
import { needs } from '../access/guardRoutes.js';
import { messagesFor } from '../push/recipients.js';
import { startServer } from './support/harness.js';
import { editProject } from './support/money.js';
import { assertRefused, cost, entry, openFirm, proveMailbox, signUp } from './support/people.js';
import { CALLERS } from './support/routeAnswers.js';
import { addressOf, populate, ROUTE_TABLE } from './support/routeTable.js';
import { openSocket } from './support/sockets.js';

// Any field, word or seeded figure of money.
const MONEY =
    /(?<!price)Cents|€|(margin|budget|cost)\w*Pct|economic|"kind":"(cost|cash|budget|forecast|margin)"|"change\.|Fornitore segreto|\b73\.?519/i;

const IMPORT_ROUTES = Object.keys(ROUTE_TABLE).filter((route) => /imports|ignored-suppliers/.test(route));

// What a member without amounts is refused, of all that an Editor may do.
const REFUSED = {
    'GET /teams/:teamId/spreadsheet': 403,
    'GET /projects/:projectId/economics': 403,
    'GET /projects/:projectId/changes': 403,
    'GET /projects/:projectId/recent-purchases': 403,
    'GET /projects/:projectId/entries/:entryId/purchase': 404,
    'POST /projects/:projectId/entries': 403,
    'GET /projects/:projectId/entries/:entryId': 404,
    'PATCH /projects/:projectId/entries/:entryId': 403,
    'DELETE /projects/:projectId/entries/:entryId': 403,
    'POST /projects/:projectId/entries/:entryId/invoice': 403,
    'POST /alerts/:alertId/acknowledge': 404,
    'POST /projects/:projectId/export': 403,
    ...Object.fromEntries(IMPORT_ROUTES.map((route) => [route, 403])),
};

const hideAmounts = (owner, teamId, { id }) => owner.patch(`/teams/${teamId}/members/${id}`, { seesAmounts: false });

async function moveMoney(owner, projectUrl) {
    await editProject(owner, projectUrl, { hourlyCostCents: 73_519, thresholds: { cashMinCents: 7_351_900 } });
    await owner.post(`${projectUrl}/changes`, {
        date: '2027-03-01',
        description: 'Fornitore segreto',
        revenueCents: 7_351_900,
    });
    await owner.post(`${projectUrl}/entries`, entry('cash', { direction: 'out', amountCents: 7_351_900 }));
    return owner.post(`${projectUrl}/entries`, cost(7_351_900, { supplier: 'Fornitore segreto' }));
}

test('no route tells a member without amounts anything of money, not even of their own earlier costs', async (t) => {
    const server = await startServer(t);
    const world = await populate(server);
    const { owner, editor, ids } = world;
    const projectUrl = `/projects/${ids.projectId}`;
    const secret = await moveMoney(owner, projectUrl);
    await editProject(owner, projectUrl, { name: 'Villa Rossi', budgetCents: 7_351_900 });
    ids.alertId = (await owner.list('/alerts?status=unresolved'))[0].id;
    await hideAmounts(owner, ids.teamId, editor);
    assert.match(JSON.stringify(await owner.get('/activity')), MONEY);

    const before = await server.dump();
    for (const [route, [expected, validBody]] of Object.entries(ROUTE_TABLE)) {
        const { status, body } = await editor.send(...addressOf(route, ids), validBody?.(world));
        assert.equal(status < 400 ? 'ok' : status, REFUSED[route] ?? expected[CALLERS.indexOf('editor')], route);
        assert.doesNotMatch(JSON.stringify(body), MONEY, route);
        if (!route.startsWith('GET')) await server.rewindTo(before);
    }
    for (const url of ['/alerts', '/activity', `/activity?teamId=${ids.teamId}&limit=1`])
        assert.doesNotMatch(JSON.stringify(await editor.get(url)), MONEY, url);
    for (const filter of ['q=segreto', 'category=material', 'line=expected', 'direction=out'])
        assert.deepEqual(await editor.get(`${projectUrl}/entries?${filter}&limit=1`), { items: [], nextCursor: null });
    assertRefused(await editor.send('GET', `${projectUrl}/entries?kind=cash`), 403, 'forbidden');
    assertRefused(
        await editor.send('POST', `${projectUrl}/entries`, { ...entry('log', { hours: 1 }), id: secret.id }),
        403,
        'forbidden',
    );
});

test('their work, health, order, events and pushes follow from the other three KPIs alone', async (t) => {
    const server = await startServer(t);
    const { owner, team, teamUrl, project, projectUrl, entriesUrl, addProject, hire } = await openFirm(server);
    const sooner = await addProject({ dueDate: '2027-06-30' });
    const fitter = await hire('Elio', 'editor', [project.id, sooner.id]);
    await hideAmounts(owner, team.id, fitter);
    await fitter.patch('/me', { pushToken: 'ExponentPushToken[posatore]' });
    const socket = await openSocket(server, fitter);

    await moveMoney(owner, projectUrl);
    const listed = await fitter.list(`${teamUrl}/projects?sort=risk`);
    assert.deepEqual(
        listed.map(({ id, health, alertCount }) => [id, health, alertCount]),
        [
            [sooner.id, 'on_track', 0],
            [project.id, 'on_track', 0],
        ],
    );
    assert.deepEqual(await fitter.get(`${teamUrl}/summary`), { projectCount: 2, attentionCount: 0 });
    assert.deepEqual(await fitter.list(`${teamUrl}/projects?only=below_target`), []);

    await fitter.post(entriesUrl, entry('safety', { type: 'lost_time' }));
    const heard = async () =>
        (await socket.until('activity.added')).map(({ type, raised }) => raised?.map(({ kind }) => kind) ?? type);
    assert.deepEqual(await heard(), ['entry.created', ['safety'], 'activity.added']);
    // Its hours have a cost, which moves the money alerts.
    const log = await fitter.post(entriesUrl, entry('log', { hours: 8, units: 2 }));
    assert.deepEqual(await heard(), ['entry.created', 'activity.added']);
    await fitter.patch(`${entriesUrl}/${log.id}`, { hours: 7 });

    const { kpis, alerts, project: shown } = await fitter.get(`${projectUrl}/dashboard`);
    assert.deepEqual(
        [Object.keys(kpis), kpis.productivity.hours, shown.health],
        [['time', 'productivity', 'safety'], 7, 'at_risk'],
    );
    assert.equal((await fitter.get('/alerts?status=unresolved')).total, 1);
    await fitter.post(`/alerts/${alerts[0].id}/acknowledge`);
    const report = await fitter.post(`${projectUrl}/export`, {
        periodFrom: '2027-03-01',
        periodTo: '2027-03-31',
        sections: Object.keys(kpis),
    });
    assert.doesNotMatch(JSON.stringify(report), MONEY);

    const raised = (await owner.get(`${projectUrl}/dashboard`)).alerts;
    const pushes = await messagesFor(server.app.services.db, { teamId: team.id, projectId: project.id, raised });
    assert.deepEqual([raised.length > 1, pushes.map(({ body }) => body)], [true, ['Nuovo avviso sulla sicurezza']]);
});

test('an invite carries the switch, an Admin always sees amounts, and a new route is closed until it says otherwise', async (t) => {
    const server = await startServer(t);
    server.app.get('/teams/:teamId/later', needs('team', 'team.read'), () => ({ totalCents: 1 }));
    const { owner, teamUrl } = await openFirm(server);
    const fitter = await signUp(server, 'Elio');
    const { id } = await owner.post(`${teamUrl}/invites`, {
        email: fitter.email,
        role: 'editor',
        seesAmounts: false,
        allProjects: true,
    });
    await proveMailbox(server, fitter);
    await fitter.post(`/invites/${id}/accept`);
    assertFigures(await fitter.get(teamUrl), { seesAmounts: false, allProjects: true, projectCount: 1 });
    assertRefused(await fitter.send('GET', `${teamUrl}/later`), 403, 'forbidden');
    await owner.patch(`${teamUrl}/members/${fitter.id}`, { role: 'admin' });
    assert.deepEqual(await fitter.get(`${teamUrl}/later`), { totalCents: 1 });
});
