import { signOf } from '../../../domain/changeOrders';
import { showDate, showEuro, showInstant, withSign } from '../../../domain/display';
import { targetMarginOf } from '../../../domain/kpis/economic';
import { t } from '../locales';
import { changeRemarksText } from '../wording/money';
import { html } from './html';
import { note } from './parts';
import { column, linesOf, table } from './table';

const amountColumns = () =>
    ['revenueCents', 'budgetCents'].map((name) => ({ label: t(`contract.${name}`), look: 'figure' }));

const amountsOf = (contract) => [contract.revenueCents, contract.budgetCents, targetMarginOf(contract)];

export const contractTable = ({ project, asOf, originalContract, changeOrders }) =>
    changeOrders.length > 0 &&
    table({
        title: t('contract.title'),
        columns: [
            column('date'),
            column('item', 'wide'),
            ...amountColumns(),
            { label: t('charts.target'), look: 'figure' },
        ],
        rows: [
            { cells: ['', t('contract.original'), ...amountsOf(originalContract).map(showEuro)] },
            ...changeOrders.map((change) => ({
                cells: [
                    showDate(change.date),
                    html`${change.description}${note(changeRemarksText(change))}`,
                    ...amountsOf(change).map((cents) => withSign(cents * signOf(change), showEuro)),
                ],
                lines: linesOf(change.description, changeRemarksText(change)),
            })),
        ],
        total: [showDate(asOf), t('report.total'), ...amountsOf(project).map(showEuro)],
    });

const editCell = (edit) =>
    typeof edit === 'number'
        ? showEuro(edit)
        : edit && t('report.change', { from: showEuro(edit.from), to: showEuro(edit.to) });

/** Only for a project whose revenue or budget was edited: the last of `changes` is its creation. */
export const editsTable = ({ changes }) =>
    changes.length > 1 &&
    table({
        title: t('economic.changes'),
        columns: [column('date'), column('author', 'wide'), ...amountColumns()],
        rows: changes.map(({ at, actorName, action, details }) => ({
            cells: [
                showInstant(at),
                [actorName, action === 'project.created' && note(t('report.initial'))],
                editCell(details.revenueCents),
                editCell(details.budgetCents),
            ],
            lines: 2,
        })),
    });
