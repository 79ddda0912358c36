import { randomUUID } from 'node:crypto';
import { ACCOUNT_ROUTE_TABLE } from './accountRouteTable.js';
import { cost, openFirm, PROJECT } from './people.js';
import {
    ADMINS,
    ANYONE,
    CALLERS,
    MEMBERS,
    OK,
    OWNER,
    PAID,
    READERS,
    RIVAL_AS_ADDRESSEE,
    SIGNED_IN,
    WRITERS,
} from './routeAnswers.js';

const period = { periodFrom: '2027-03-01', periodTo: '2027-03-31', sections: ['time', 'costTable'] };
const invoice = () => ({
    id: randomUUID(),
    date: '2027-03-02',
    actualCents: 100,
    final: false,
    description: 'Acconto',
    supplier: 'Neri',
    documentNumber: '1',
});
const change = () => ({
    ...{ id: randomUUID(), date: '2027-03-01', description: 'Variante', reduces: false, covers: true },
    ...{ revenueCents: 2, budgetCents: 1, categoryBudgets: { other: 1 }, plannedUnits: 1, plannedHours: 1 },
});
const costImport = ({ ids: { projectId } }) => ({ id: randomUUID(), name: 'Marzo', rows: [cost(100, { projectId })] });
const IMPORTERS = [OK, OK, OK, 403, OK, 403, 404, 401];
const links = { parentId: null, final: false, quotedCents: null, supplier: '', supplierVat: '', documentNumber: '' };
const options = { categoryBudgets: null, hourlyCostCents: 1, entriesUntil: null };

/** Each route: who gets what, a valid body, and whether it needs the Owner's subscription. */
export const ROUTE_TABLE = {
    'GET /health': [ANYONE],
    'GET /': [ANYONE],
    'GET /app': [ANYONE],
    'GET /app/*': [CALLERS.map(() => 404)],
    // Without an upgrade there is nothing at this address.
    'GET /ws': [[404, 404, 404, 404, 404, 404, 404, 401]],
    ...ACCOUNT_ROUTE_TABLE,

    'GET /teams': [SIGNED_IN],
    'POST /teams': [SIGNED_IN, () => ({ id: randomUUID(), name: 'Cantiere Sud' }), PAID],
    'GET /teams/:teamId': [MEMBERS],
    'PATCH /teams/:teamId': [ADMINS, () => ({ name: 'Cantiere Est' }), PAID],
    'DELETE /teams/:teamId': [OWNER],
    'POST /teams/:teamId/transfer': [OWNER, ({ admin }) => ({ userId: admin.id })],
    'GET /teams/:teamId/members': [MEMBERS],
    'PATCH /teams/:teamId/members/:userId': [
        ADMINS,
        ({ ids }) => ({ role: 'editor', projectIds: [ids.projectId], seesAmounts: true, allProjects: false }),
        PAID,
    ],
    'DELETE /teams/:teamId/members/:userId': [ADMINS],
    'GET /teams/:teamId/invites': [ADMINS],
    'POST /teams/:teamId/invites': [
        ADMINS,
        () => ({ email: 'nuovo@example.com', role: 'viewer', projectIds: [] }),
        PAID,
    ],
    'GET /invites': [SIGNED_IN],
    'POST /invites/:inviteId/accept': [RIVAL_AS_ADDRESSEE.with(6, 403)],
    'POST /invites/:inviteId/decline': [RIVAL_AS_ADDRESSEE.with(6, 403)],
    'POST /invites/:inviteId/resend': [ADMINS, undefined, PAID],
    'POST /invites/:inviteId/revoke': [ADMINS],
    'GET /teams/:teamId/projects': [MEMBERS],
    'GET /teams/:teamId/summary': [MEMBERS],
    'GET /teams/:teamId/spreadsheet': [MEMBERS],
    'POST /teams/:teamId/projects': [
        ADMINS,
        () => ({ ...PROJECT, ...options, id: randomUUID(), holidays: [], thresholds: {}, plannedHours: 1 }),
        PAID,
    ],
    'GET /projects/:projectId': [READERS],
    'PATCH /projects/:projectId': [ADMINS, () => ({ version: 2, budgetCents: 5, installStartDate: null }), PAID],
    'DELETE /projects/:projectId': [ADMINS, undefined, PAID],
    'POST /projects/:projectId/complete': [ADMINS, undefined, PAID],
    'POST /projects/:projectId/reopen': [ADMINS, undefined, PAID],
    'POST /projects/:projectId/archive': [ADMINS, undefined, PAID],
    'POST /projects/:projectId/restore': [ADMINS, undefined, PAID],
    'GET /projects/:projectId/dashboard': [READERS],
    'GET /projects/:projectId/economics': [READERS],
    'GET /teams/:teamId/project-proposal': [ADMINS],
    'GET /projects/:projectId/changes': [READERS],
    'POST /projects/:projectId/changes': [ADMINS, change, PAID],
    'DELETE /projects/:projectId/changes/:changeId': [ADMINS, undefined, PAID],
    'GET /projects/:projectId/recent-purchases': [READERS],
    'GET /projects/:projectId/entries/:entryId/purchase': [READERS],
    'GET /projects/:projectId/entries': [READERS],
    'POST /projects/:projectId/entries': [
        WRITERS,
        () => cost(100, { estimatedCents: 1, credit: false, description: '', ...links }),
        PAID,
    ],
    'GET /projects/:projectId/entries/:entryId': [READERS],
    'PATCH /projects/:projectId/entries/:entryId': [
        WRITERS,
        ({ ids }) => ({
            description: 'Vetri',
            date: '2027-03-02',
            version: 1,
            projectId: ids.projectId,
            parentId: null,
        }),
        PAID,
    ],
    'DELETE /projects/:projectId/entries/:entryId': [WRITERS, undefined, PAID],
    'POST /projects/:projectId/entries/:entryId/invoice': [WRITERS, invoice, PAID],
    'POST /teams/:teamId/imports/preview': [IMPORTERS, () => 'Data;Importo\n1/3/27;5', PAID],
    'POST /teams/:teamId/imports/known': [IMPORTERS, () => ({ lookups: ['name neri'] }), PAID],
    'POST /teams/:teamId/imports/effect': [WRITERS, costImport, PAID],
    'POST /teams/:teamId/imports': [WRITERS, costImport, PAID],
    'GET /teams/:teamId/imports': [IMPORTERS],
    'GET /teams/:teamId/imports/:importId': [IMPORTERS.with(4, 404)],
    'DELETE /teams/:teamId/imports/:importId': [IMPORTERS.with(4, 404), undefined, PAID],
    'GET /teams/:teamId/ignored-suppliers': [IMPORTERS],
    'POST /teams/:teamId/ignored-suppliers': [
        IMPORTERS,
        () => ({ supplier: 'Tel', supplierVat: '', ignored: true }),
        PAID,
    ],
    'GET /alerts': [READERS],
    'POST /alerts/:alertId/acknowledge': [WRITERS],
    'GET /activity': [READERS],
    'POST /projects/:projectId/export': [READERS, () => period],
    'GET /projects/:projectId/exports': [READERS],
    'PATCH /projects/:projectId/exports/:exportId': [
        [403, 403, 403, OK, 404, 404, 404, 401],
        () => ({ fileUrl: 'file:///r.pdf' }),
    ],
};

/** A team with one of each caller, and one of everything that a route can name. */
export async function populate(server) {
    const { owner, team, teamUrl, project, projectUrl, entriesUrl, hire } = await openFirm(server);
    const { owner: rival } = await openFirm(server, { ownerName: 'Rita' });
    const world = {
        owner,
        rival,
        admin: await hire('Aldo', 'admin'),
        editor: await hire('Elio', 'editor', [project.id]),
        viewer: await hire('Vera', 'viewer', [project.id]),
        ungrantedEditor: await hire('Ugo', 'editor'),
        ungrantedViewer: await hire('Uma', 'viewer'),
    };
    await owner.post(entriesUrl, cost(950_000));
    world.ids = {
        teamId: team.id,
        projectId: project.id,
        userId: (await hire('Bice', 'viewer')).id,
        inviteId: (await owner.post(`${teamUrl}/invites`, { email: rival.email, role: 'viewer' })).id,
        entryId: (await world.editor.post(entriesUrl, cost(0, { estimatedCents: 5_000_000 }))).id,
        changeId: (await owner.post(`${projectUrl}/changes`, change())).id,
        alertId: (await owner.list('/alerts'))[0].id,
        exportId: (await world.viewer.post(`${projectUrl}/export`, period)).id,
    };
    world.ids.importId = (await world.editor.post(`${teamUrl}/imports`, costImport(world))).id;
    return world;
}

/** The method and the address of a row of the table. */
export function addressOf(route, ids) {
    const [method, pattern] = route.split(' ');
    const query = ['/alerts', '/activity'].includes(pattern) ? `?projectId=${ids.projectId}` : '';
    return [method, pattern.replace(/:(\w+)/g, (match, name) => ids[name]) + query];
}
