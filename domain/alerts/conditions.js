// One function per alert kind: null while all is well, else the alert's severity and its Italian message.
import { showAtPercent, showCount, showDate, showEuro, showPercent } from '../display.js';
import { budgetSeverityOf, isBelowMinimumMargin, isForecastOverBudget } from '../kpis/economic.js';
import { isCompletedBy } from '../kpis/time.js';
import { withForecastCause, withSpendingCause } from './causes.js';

const DEADLINE_DAYS = 5;
const DEADLINE_PROGRESS_PCT = 90;

const warning = (message) => ({ severity: 'warning', message });

const workingDays = (count) => showCount(count, 'giorno lavorativo', 'giorni lavorativi');

const budgetMessageOf = ({ budgetLeftCents, budgetUsedPct }) => {
    const used = budgetUsedPct === null ? '' : ` (${showPercent(budgetUsedPct)})`;
    if (budgetLeftCents < 0) return `Budget superato di ${showEuro(-budgetLeftCents)}${used}`;
    if (budgetLeftCents === 0) return `Budget raggiunto${used}`;
    return `Budget usato ${showAtPercent(budgetUsedPct)}: restano ${showEuro(budgetLeftCents)}`;
};

const budget = (project, { economic }) => {
    const severity = budgetSeverityOf(project, economic.actualCents);
    return severity && withSpendingCause({ severity, message: budgetMessageOf(economic) }, economic);
};

const forecastMarginTextOf = (project, { forecastMarginCents, forecastMarginPct }) => {
    if (forecastMarginCents < 0) return `chiuderai in perdita di ${showEuro(-forecastMarginCents)}`;
    const { marginMinPct } = project.thresholds;
    const closing = `chiuderai con un margine di ${showEuro(forecastMarginCents)}`;
    if (!isBelowMinimumMargin(project, forecastMarginCents)) return closing;
    return `${closing} (${showPercent(forecastMarginPct, marginMinPct)}), sotto il minimo (${marginMinPct}%)`;
};

// Once the forecast is all spent, the budget and margin alerts say the same.
const forecast = (project, { economic }) => {
    const { earlyNotice, forecastCostCents, forecastMarginCents, actualCents, gapCents } = economic;
    if (!earlyNotice || forecastCostCents <= actualCents) return null;
    const overrun = isForecastOverBudget(project, forecastCostCents)
        ? `supererai il budget di ${showEuro(-gapCents)} e `
        : '';
    const message = `Di questo passo ${overrun}${forecastMarginTextOf(project, economic)}`;
    return withForecastCause({ severity: forecastMarginCents < 0 ? 'critical' : 'warning', message }, economic);
};

const margin = (project, { economic }) => {
    if (!isBelowMinimumMargin(project, economic.marginCents)) return null;
    const { marginMinPct } = project.thresholds;
    const share = economic.marginPct === null ? '' : ` (${showPercent(economic.marginPct, marginMinPct)})`;
    const message = `Margine a ${showEuro(economic.marginCents)}${share}, sotto il minimo (${marginMinPct}%)`;
    return withSpendingCause(warning(message), economic);
};

const dueTextOf = ({ dueDate }, daysLeft, today) => {
    if (dueDate < today) return `Consegna scaduta il ${showDate(dueDate)}`;
    if (dueDate === today) return 'Consegna prevista oggi';
    return `Consegna il ${showDate(dueDate)}${daysLeft > 0 ? `, tra ${workingDays(daysLeft)}` : ''}`;
};

const deadline = (project, { time, productivity }, today) => {
    const { plannedUnits } = project;
    const nearlyDone = plannedUnits > 0 && productivity.units * 100 >= plannedUnits * DEADLINE_PROGRESS_PCT;
    if (isCompletedBy(project, today) || time.daysLeft > DEADLINE_DAYS || nearlyDone) return null;
    const progress =
        time.progressPct === null
            ? 'avanzamento non noto'
            : `avanzamento ${showAtPercent(time.progressPct, DEADLINE_PROGRESS_PCT)}`;
    return warning(`${dueTextOf(project, time.daysLeft, today)}: ${progress}`);
};

const delay = (project, { time }, today) => {
    const isLate = time.delayDays !== null && time.delayDays > project.thresholds.delayDays;
    if (isCompletedBy(project, today) || !isLate) return null;
    return warning(`Posa in ritardo di ${workingDays(time.delayDays)}: avanzamento ${showAtPercent(time.progressPct)}`);
};

const safety = ({ thresholds: { safetyMin } }, { safety: { index } }) =>
    index < safetyMin ? warning(`Indice di sicurezza a ${index}, sotto il minimo di ${safetyMin}`) : null;

const cash = ({ thresholds: { cashMinCents } }, { cash: { balanceCents } }) =>
    balanceCents < cashMinCents
        ? warning(`Saldo di cassa a ${showEuro(balanceCents)}, sotto il minimo di ${showEuro(cashMinCents)}`)
        : null;

export const ALERT_CONDITIONS = { budget, forecast, margin, deadline, delay, safety, cash };
