// Costs and figures in whole euros, so that a case reads like its example.
import { cost } from './people.js';

export const cents = (euros) => Math.round(euros * 100);

export const inCents = (amounts) =>
    Object.fromEntries(Object.entries(amounts).map(([name, euros]) => [name, cents(euros)]));

export const order = (euros, fields) => cost(0, { estimatedCents: cents(euros), ...fields });
export const invoice = (euros, fields) => cost(cents(euros), fields);
export const deposit = (parent, euros, fields) => invoice(euros, { parentId: parent.id, ...fields });
export const finalInvoice = (parent, euros, fields) => deposit(parent, euros, { final: true, ...fields });
export const creditNote = (euros, fields) => invoice(euros, { credit: true, ...fields });

const COLUMNS = ['actualCents', 'expectedCents', 'varianceCents', 'forecastCostCents'];

/** `[spent, on order, variance, forecast cost]`. */
export const rowOf = (economic) => COLUMNS.map((name) => economic[name] / 100);

/** The row of a project's dashboard, followed by the severity of its forecast alert if it has one. */
export async function outlookOf(person, projectUrl) {
    const { kpis, alerts } = await person.get(`${projectUrl}/dashboard`);
    return [
        ...rowOf(kpis.economic),
        ...alerts.filter(({ kind }) => kind === 'forecast').map(({ severity }) => severity),
    ];
}

export const editProject = async (person, projectUrl, changes) =>
    person.patch(projectUrl, { version: (await person.get(projectUrl)).version, ...changes });

/** A job with a split budget and priced hours. */
export const SPLIT_JOB = {
    ...inCents({ revenueCents: 96_000, budgetCents: 72_000, hourlyCostCents: 30 }),
    categoryBudgets: inCents({ material: 48_000, labour: 15_000, subcontract: 5000, transport: 2000, other: 2000 }),
    plannedUnits: 60,
    plannedHours: 500,
};
