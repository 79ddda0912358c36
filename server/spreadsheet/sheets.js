// What the accountant's spreadsheet holds. Each sheet gives pages of records for one project's context and a period.
import { isOrder, quoteOf } from '../../domain/costLines.js';
import { addDays, earlierOf } from '../../domain/dates.js';
import { showEuro, showNumber } from '../../domain/display.js';
import { secondsWorkedIn } from '../../domain/entryKinds/log.js';
import { clockOf, costIn, historyAsOf, hoursLineOf } from '../../domain/history.js';
import { kpisOf } from '../../domain/kpis/index.js';
import { COST_CATEGORY_NAMES } from '../../domain/vocabulary.js';
import { costPagesOf } from '../entries/costTotals.js';
import { everyEntryPage } from '../entries/queries.js';
import { presentEntry } from '../entries/rows.js';
import { historyOf } from '../projects/days.js';

const column = (key, header, type, more) => ({ key, header, type, ...more });
const summed = (key, header, type = 'euro') => column(key, header, type, { isSummed: true });
const wide = (key, header) => column(key, header, 'text', { width: 34 });

const [PROJECT, DATE, DESCRIPTION] = [
    wide('project', 'Progetto'),
    column('date', 'Data', 'date'),
    wide('description', 'Descrizione'),
];

const STATUS_NAMES = { active: 'In corso', completed: 'Completato', archived: 'Archiviato' };

const JOBS = {
    name: 'Commesse',
    columns: [
        PROJECT,
        wide('client', 'Cliente'),
        column('status', 'Stato', 'text', { width: 12 }),
        column('dueDate', 'Consegna', 'date'),
        summed('revenueCents', 'Ricavo'),
        summed('budgetCents', 'Budget'),
        summed('periodCents', 'Costi del periodo'),
        summed('actualCents', 'Costi a fine periodo'),
        summed('expectedCents', 'Ordinato'),
        summed('forecastCostCents', 'Costo previsto a finire'),
        summed('forecastMarginCents', 'Margine a finire'),
        summed('gapCents', 'Rispetto all’obiettivo'),
        summed('inCents', 'Incassi del periodo'),
        summed('outCents', 'Pagamenti del periodo'),
        summed('balanceCents', 'Cassa a fine periodo'),
    ],
    async *pagesOf(context, { from, to }) {
        const { client, status, dueDate } = context.project;
        const history = await historyOf(context);
        const [before, after] = [addDays(from, -1), to]
            .map((date) => historyAsOf(history, date))
            .map(({ project, days, today }) => kpisOf(project, days, today));
        const inPeriod = (name) => after.cash[name] - before.cash[name];
        const cash = { ...after.cash, inCents: inPeriod('inCents'), outCents: inPeriod('outCents') };
        yield [
            {
                client,
                status: STATUS_NAMES[status],
                dueDate,
                ...after.economic,
                ...cash,
                periodCents: costIn(history, { from, to }),
            },
        ];
    },
};

function lineNameOf(cost) {
    if (isOrder(cost)) return 'Ordine';
    if (cost.credit) return 'Nota di credito';
    return cost.parentId ? (cost.final ? 'Saldo' : 'Acconto') : 'Fattura';
}

function costRecordOf(row) {
    const cost = presentEntry(row);
    return Object.assign(cost, {
        line: lineNameOf(cost),
        categoryName: COST_CATEGORY_NAMES[cost.category],
        countedCents: isOrder(cost) ? null : row.actualCents,
        orderedCents: isOrder(cost) ? cost.estimatedCents : null,
        quoteCents: quoteOf(cost),
        parentName: cost.parent && (cost.parent.description || cost.parent.supplier || cost.parent.documentNumber),
    });
}

const hoursRecordOf = ({ hours, hourlyCostCents, actualCents }, date) => ({
    date,
    line: 'Ore di lavoro',
    categoryName: COST_CATEGORY_NAMES.labour,
    description: `${showNumber(hours, 2)} h × ${showEuro(hourlyCostCents)}, dai rapportini`,
    countedCents: actualCents,
});

const COSTS = {
    name: 'Costi',
    columns: [
        PROJECT,
        DATE,
        column('line', 'Tipo', 'text'),
        column('categoryName', 'Categoria', 'text'),
        DESCRIPTION,
        column('supplier', 'Fornitore', 'text', { width: 26 }),
        column('supplierVat', 'Partita IVA', 'text'),
        column('documentNumber', 'Numero', 'text', { width: 12 }),
        summed('countedCents', 'Imponibile'),
        column('orderedCents', 'Ordinato', 'euro'),
        summed('openCents', 'Da fatturare'),
        column('quoteCents', 'Preventivo', 'euro'),
        wide('parentName', 'Ordine collegato'),
    ],
    async *pagesOf(context, period) {
        for await (const rows of costPagesOf(context, period)) yield rows.map(costRecordOf);
        const hoursLine = hoursLineOf(await historyOf(context), period);
        if (hoursLine?.actualCents) yield [hoursRecordOf(hoursLine, earlierOf(period.to, context.today))];
    },
};

// Work and cash dated ahead have not happened yet, and count in no figure.
const countedEntries = (kind, recordOf) =>
    async function* ({ db, project, today }, { from, to }) {
        const filters = { projectId: project.id, kind, from, to: earlierOf(to, clockOf(project, today)) };
        for await (const rows of everyEntryPage(db, filters)) yield rows.map(presentEntry).map(recordOf);
    };

const CASH = {
    name: 'Cassa',
    columns: [PROJECT, DATE, DESCRIPTION, summed('in', 'Incasso'), summed('out', 'Pagamento')],
    pagesOf: countedEntries('cash', (movement) => ({ ...movement, [movement.direction]: movement.amountCents })),
};

const LOGS = {
    name: 'Rapportini',
    columns: [
        PROJECT,
        DATE,
        column('people', 'Persone', 'count'),
        column('secondsEach', 'Ore a persona', 'hours'),
        summed('seconds', 'Ore totali', 'hours'),
        summed('units', 'Pezzi posati', 'count'),
        column('authorName', 'Registrato da', 'text'),
        wide('notes', 'Note'),
    ],
    pagesOf: countedEntries('log', (log) => ({
        ...log,
        seconds: secondsWorkedIn(log),
        secondsEach: secondsWorkedIn(log) / log.people,
    })),
};

export const SHEETS = [JOBS, COSTS, CASH, LOGS];
