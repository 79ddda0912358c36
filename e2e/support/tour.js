// Every screen and sheet of the app, on a firm with long names and the largest amounts.
import { LIMITS } from '../../domain/limits.js';
import { creditNote, deposit, editProject, invoice, order, SPLIT_JOB } from '../../server/test/support/money.js';
import { cost, entry, openFirm } from '../../server/test/support/people.js';
import { openCondominium } from './jobs.js';
import { button, choose, COST_AMOUNT, fill, projectAction, saveForm, tab } from './steps.js';

const LONG_NAME = 'Riqualificazione energetica del complesso residenziale “Le Terrazze sull’Adda”, lotti A, B e C';

/** A job with a split budget, priced hours, a partly billed order and a change order. */
const openSplitJob = async ({ owner, addProject }, name) => {
    const project = await addProject({ ...SPLIT_JOB, name });
    const url = `/projects/${project.id}`;
    const fields = { description: 'Serramenti in PVC', supplier: 'Infissi Brambilla S.r.l.', date: '2027-04-06' };
    const frames = await owner.post(`${url}/entries`, order(46_000, { ...fields, quotedCents: 4_300_000 }));
    for (const body of [
        deposit(frames, 13_800, { ...fields, documentNumber: 'FT 118/2027' }),
        creditNote(420, { parentId: frames.id, description: 'Due ante rigate', date: '2027-04-20' }),
        order(1800, { category: 'transport', description: 'Autoscala' }),
        entry('log', { date: '2027-05-10', units: 30, people: 15, hours: 20 }),
        invoice(6200, { category: 'subcontract', description: 'Opere murarie', date: '2027-05-12' }),
    ]) {
        await owner.post(`${url}/entries`, body);
    }
    const change = {
        date: '2027-05-03',
        description: 'Tapparelle motorizzate',
        revenueCents: 320_000,
        plannedHours: 12,
    };
    await owner.post(`${url}/changes`, { ...change, categoryBudgets: { material: 210_000 } });
    return { ...project, frames };
};

export const openTourFirm = async (server) => {
    const job = await openCondominium(server, '2027-05-19');
    const extreme = await job.addProject({
        name: LONG_NAME,
        client: 'Amministrazioni Immobiliari Sant’Ambrogio di Brambilla, Colombo & Associati S.r.l.',
        startDate: '2024-06-03',
        dueDate: '2027-05-21',
        budgetCents: LIMITS.cents,
        revenueCents: LIMITS.cents,
        plannedUnits: LIMITS.units,
        plannedHours: 100,
    });
    const extremeEntries = [
        cost(LIMITS.cents, { date: '2025-02-03', estimatedCents: 1, description: LONG_NAME }),
        cost(LIMITS.cents, { category: 'labour', estimatedCents: 0 }),
        cost(0, { estimatedCents: LIMITS.cents }),
        entry('cash', { date: '2027-05-18', direction: 'out', amountCents: LIMITS.cents, description: LONG_NAME }),
        entry('safety', { type: 'lost_time', notes: LONG_NAME }),
        entry('log', { units: 1, hours: 24 }),
    ];
    for (const body of extremeEntries) await job.owner.post(`/projects/${extreme.id}/entries`, body);
    const member = await job.hire('Massimiliano', 'editor', [extreme.id]);
    await job.owner.patch(`${job.teamUrl}/members/${member.id}`, { seesAmounts: false });
    await member.patch('/me', { displayName: 'Massimiliano Della Rovere Castiglioni-Sforza di Montefeltro' });
    await job.owner.post(`${job.teamUrl}/invites`, {
        email: 'ufficio.tecnico.serramenti@amministrazioni-santambrogio.example.com',
        role: 'viewer',
    });
    const rival = await openFirm(server, { ownerName: 'Rita' });
    await rival.owner.post(`${rival.teamUrl}/invites`, { email: job.owner.email, role: 'viewer' });
    const [split, completed] = [await openSplitJob(job, 'Residenza Po'), await openSplitJob(job, 'Villa Adda')];
    await job.owner.post(`/projects/${completed.id}/complete`);
    return { ...job, extreme, split, completed, member };
};

const queueOffline = async (page) => {
    await button(page, 'Aggiungi registrazione').click();
    await page.context().setOffline(true);
    await fill(page, { [COST_AMOUNT]: '1.250', Descrizione: 'Silicone e schiuma' });
    await saveForm(page);
};

/** `[name, path, what to do there]`. */
export const stopsOf = ({ owner, team, member, project, extreme, split, completed }) => {
    const at = (path = '', { id } = project) => `progetto/${id}${path}`;
    const segment = (name) => (page) => tab(page, name).click();
    const press =
        (...names) =>
        async (page) => {
            for (const name of names) await button(page, name).click();
        };
    const clash = async (page) => {
        await fill(page, { 'Ricavo a contratto': '122.000' });
        await editProject(owner, `/projects/${project.id}`, { revenueCents: 12_150_000, holidays: ['2027-05-28'] });
        await button(page, 'Salva').click();
        await button(page, 'Conferma e salva').waitFor();
    };
    const billUnlinked = async (page) => {
        await fill(page, { [COST_AMOUNT]: '20.000' });
        await page.getByRole('radio', { name: /^Serramenti/ }).waitFor();
        await button(page, 'Salva').click();
    };
    return [
        ['teams', 'team'],
        ['team-form', 'team/nuovo', press('Crea team')],
        ['projects', 'progetti'],
        ['projects-attention', 'progetti', press(/da controllare$/)],
        ['projects-sort', 'progetti', press(/^Ordina/)],
        ['spreadsheet', `team/${team.id}/excel`],
        ['projects-archived', 'progetti', segment('Archiviati')],
        ['project-form', 'scheda-progetto', press('Crea progetto')],
        ['project-form-open', `scheda-progetto/${project.id}`, press(/^Festività/, /^Soglie/)],
        ['project-form-split', `scheda-progetto/${split.id}`, press(/^Date ammesse/)],
        ['conflict', `scheda-progetto/${project.id}`, clash],
        ['dashboard', at()],
        ['dashboard-split', at('', split)],
        ['dashboard-extreme', at('', extreme)],
        ['dashboard-menu', at(), press('Azioni sul progetto')],
        ['dashboard-delete', at(), (page) => projectAction(page, 'Elimina progetto')],
        ['economic', at('/economia')],
        ['economic-split', at('/economia', split)],
        ['economic-completed', at('/economia', completed)],
        ['change-form', at('/variante', split), (page) => fill(page, { 'Ricavo in più': '1.500', Materiali: '900' })],
        ['economic-extreme', at('/economia', extreme)],
        ['economic-explained', at('/economia'), press(/^Margine a finire \d/)],
        ['costs', at('/costi', split)],
        ['costs-extreme', at('/costi', extreme)],
        ['costs-filter', at('/costi'), press(/^Categoria:/)],
        ...['time', 'productivity', 'safety', 'cash'].map((kpi) => [kpi, at(`/indicatore/${kpi}`, extreme)]),
        ['cost-form', at('/registrazione'), (page) => fill(page, { [COST_AMOUNT]: '7.012' })],
        ...Object.entries({ log: 'Posa', cash: 'Cassa', safety: 'Sicurezza' }).map(([kind, name]) => [
            `${kind}-form`,
            at('/registrazione'),
            segment(name),
        ]),
        ['cost-edit', at(`/registrazione/${split.frames.id}`, split)],
        ['cost-question', at('/registrazione', split), billUnlinked],
        ['order', at(`/acquisto/${split.frames.id}`, split)],
        ['invoice', at(`/acquisto/${split.frames.id}`, split), press('Registra fattura')],
        ['export', at('/esporta'), (page) => choose(page, 'Uso interno')],
        ['project-activity', at('/attivita', extreme)],
        ['alerts', 'avvisi'],
        ['alerts-resolved', 'avvisi', segment('Risolti')],
        ['activity', 'attivita'],
        ['settings', 'impostazioni'],
        ['name-form', 'account/nome'],
        ['password-form', 'account/password'],
        ['mailbox', 'account/conferma-email'],
        ['address-form', 'account/email'],
        ['members', `team/${team.id}/membri`],
        ['team-name', `team/${team.id}/nome`],
        ['member-form', `team/${team.id}/membri/${member.id}`],
        ['invite-form', `team/${team.id}/invito`],
        ['paywall', 'abbonamento'],
        ['gone', at('', { id: split.frames.id })],
        ['queue', 'da-inviare'],
        ['offline', at(), queueOffline],
    ];
};

/** For the firm's `member`, who sees no amounts. */
export const fitterStopsOf = ({ extreme }) => [
    ['fitter-projects', 'progetti'],
    ['fitter-dashboard', `progetto/${extreme.id}`],
    ['fitter-log', `progetto/${extreme.id}/registrazione`],
];

export const SIGNED_OUT_STOPS = [
    ['sign-in', 'accedi'],
    ['code', 'codice'],
    ['sign-up', 'accedi', (page) => tab(page, 'Registrati').click()],
];
