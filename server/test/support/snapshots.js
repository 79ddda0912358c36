import { randomUUID } from 'node:crypto';
import { ACCOUNTS, storedSnapshots } from '../../backup/folder.js';
import { readSnapshot } from '../../backup/format.js';
import { restoreSnapshot } from '../../backup/restore.js';
import { takeSnapshot } from '../../backup/take.js';
import { loadSecrets } from '../../secrets.js';
import { startServer } from './harness.js';
import { cost, entry, openFirm, PASSWORD, signedIn, succeeded } from './people.js';

export const KEY = 'la chiave dei test, lunga abbastanza';

/** Servers started this way can read each other's snapshots. */
export const startKeyed = (t, env, options) =>
    startServer(t, { durable: true, env: { DATA_KEY: KEY, TRIAL_DAYS: '365', ...env }, ...options });

export const snapshotOf = (server, team) => takeSnapshot(server.app.services, team.id);

export const snapshotOfAccounts = (server) => takeSnapshot(server.app.services, ACCOUNTS);

/** The snapshots of one subject, or of every team. */
export const filesOf = async (server, wanted) =>
    (await storedSnapshots(server.settings.dataDir))
        .filter(({ subject }) => (wanted ? subject === wanted : subject !== ACCOUNTS))
        .map(({ file }) => file);

/** Stops the server for the restore, as its operator would. */
export async function restoreOn(server, file, options) {
    await server.app.close();
    return restoreSnapshot({ settings: server.settings, clock: server.now }, file, options).finally(server.restart);
}

export const contentsOf = async (file) =>
    readSnapshot(file, await loadSecrets({ dataKey: KEY }), async ({ head, pages }) => {
        const tables = {};
        for await (const { table, rows } of pages()) (tables[table] ??= []).push(...rows);
        return { ...head, ...tables };
    });

export const signInTo = async (server, { email }) =>
    signedIn(server, succeeded(await server.post('/auth/login', { email, password: PASSWORD })));

/** A firm with something in every table that a snapshot holds, and a former member. */
export async function busyFirm(server) {
    const firm = await openFirm(server, { project: { plannedUnits: 40, plannedHours: 300, hourlyCostCents: 2500 } });
    const { owner, teamUrl, project, projectUrl, entriesUrl, addProject, hire } = firm;
    const [elio, former] = [await hire('Elio', 'editor', [project.id]), await hire('Franca', 'admin')];
    await former.post(entriesUrl, cost(950_000, { estimatedCents: 900_000, description: 'Telai più vetri 😀' }));
    await former.post(`/alerts/${(await former.list('/alerts'))[0].id}/acknowledge`);
    await owner.delete(`${teamUrl}/members/${former.id}`);
    const order = await owner.post(entriesUrl, cost(0, { estimatedCents: 9000, quotedCents: 8000, supplier: 'Neri' }));
    const billed = cost(3000, { parentId: order.id, documentNumber: '12/A', date: '2027-02-27' });
    await elio.post(`${teamUrl}/imports`, { id: randomUUID(), rows: [{ ...billed, projectId: project.id }] });
    const change = { date: '2027-03-01', description: 'Zanzariere', revenueCents: 900, budgetCents: 700, covers: true };
    await owner.post(`${projectUrl}/changes`, change);
    await elio.post(entriesUrl, entry('log', { units: 3, hours: 7.5, people: 2 }));
    await elio.post(entriesUrl, entry('cash', { direction: 'in', amountCents: 99_999_999_999 }));
    await elio.post(entriesUrl, entry('safety', { type: 'near_miss' }));
    await elio.delete(`${entriesUrl}/${(await elio.post(entriesUrl, cost(5))).id}`);
    await elio.post(`${projectUrl}/export`, { periodFrom: '2027-03-01', periodTo: '2027-03-01', sections: ['time'] });
    await owner.post(`/projects/${(await addProject({ name: 'Scuola Verdi' })).id}/archive`);
    await owner.post(`${teamUrl}/invites`, { email: 'atteso@example.com', role: 'viewer', projectIds: [project.id] });
    return { ...firm, elio, former };
}

/** All that the API shows of a team to its Owner, by address. */
export async function viewOf(owner, teamId) {
    const team = `/teams/${teamId}`;
    const lists = [`${team}/projects`, `${team}/projects?archived=true`];
    const projects = (await Promise.all(lists.map(owner.list))).flat();
    const urls = [
        ...[team, `${team}/members`, `${team}/invites`, ...lists],
        ...['alerts', 'activity'].map((feed) => `/${feed}?teamId=${teamId}`),
        ...projects.flatMap(({ id }) =>
            ['dashboard', 'entries', 'exports', 'changes'].map((part) => `/projects/${id}/${part}`),
        ),
    ];
    return Object.fromEntries(await Promise.all(urls.map(async (url) => [url, await owner.get(url)])));
}
