// The formulas of docs/figures.md, applied naively to whole lists. It shares no code with what it checks.
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const CATEGORIES = ['material', 'labour', 'subcontract', 'transport', 'other'];

function purchaseFigures(parent, linked) {
    if (parent.credit) return { AC: -parent.actualCents, P: 0, V: 0, W: 0 };
    const I = sum([parent, ...linked], (line) => (line.credit ? 0 : line.actualCents));
    const N = I - sum(linked, (line) => (line.credit ? line.actualCents : 0));
    const O = parent.estimatedCents;
    const Q = parent.actualCents === 0 ? (parent.quotedCents ?? O) : (parent.estimatedCents ?? I);
    if (parent.actualCents === 0 && !linked.some((line) => line.final)) {
        return { AC: N, P: Math.max(0, O - N), V: Math.max(0, N - O), W: O - Q };
    }
    return { AC: N, P: 0, V: Math.max(N - Q, Math.min(0, I - Q)), W: 0 };
}

function hoursFigures({ hourlyCostCents: rate, plannedUnits, plannedHours }, logs) {
    const seconds = sum(logs, (log) => Math.round(log.hours * 3600) * log.people);
    const units = Math.min(
        plannedUnits,
        sum(logs, (log) => log.units),
    );
    const H = Math.round((seconds * (rate ?? 0)) / 3600);
    const L = plannedHours * (rate ?? 0);
    let estimate = Math.round((L * units) / plannedUnits);
    if (units * 5 < plannedUnits) estimate = Math.min(H, Math.round(L));
    if (!seconds || !plannedUnits || !plannedHours) estimate = H;
    return { category: 'labour', AC: H, P: 0, V: H - estimate, W: 0 };
}

/** The Economic figures of an active `project`, from the costs up to `costsUpTo` and the logs up to `logsUpTo`. */
export function figuresByTheBook(project, entries, { costsUpTo = '9999', logsUpTo }) {
    const costs = entries.filter(({ kind, date }) => kind === 'cost' && date <= costsUpTo);
    const purchases = costs
        .filter(({ parentId }) => !costs.some(({ id }) => id === parentId))
        .map((parent) => ({
            category: parent.category,
            ...purchaseFigures(
                parent,
                costs.filter(({ parentId }) => parentId === parent.id),
            ),
        }));
    const hours = hoursFigures(
        project,
        entries.filter(({ kind, date }) => kind === 'log' && date <= logsUpTo),
    );
    const all = [...purchases, hours];

    const forecastOf = (pool, budget, parts) => {
        const overrun = sum(parts, ({ V, W }) => V + W);
        const left = overrun - Math.min(project.coveredOverruns[pool] ?? 0, Math.max(0, overrun));
        return Math.max(
            sum(parts, ({ AC, P }) => AC + P),
            budget + (pool === 'total' ? Math.max(0, left) : left),
        );
    };
    const inCategory = (name) =>
        forecastOf(
            name,
            project.categoryBudgets[name] ?? 0,
            all.filter(({ category }) => category === name),
        );
    return {
        actualCents: sum(all, ({ AC }) => AC),
        expectedCents: sum(all, ({ P }) => P),
        varianceCents: sum(all, ({ V }) => V),
        orderVarianceCents: sum(all, ({ W }) => W),
        hoursCostCents: hours.AC,
        forecastCostCents: project.categoryBudgets
            ? sum(CATEGORIES, inCategory)
            : forecastOf('total', project.budgetCents, all),
    };
}
