// "Ho visto" covers the figure that was seen. Each kind has a figure that grows as things get worse, and a step past
// which the alert asks to be seen again.
import { countWorkingDays } from '../calendar.js';
import { addDays } from '../dates.js';
import { SAFETY_POINTS } from '../kpis/safety.js';
import { sumOf } from '../records.js';

const MONEY_STEP_PCT = 2;
const DELAY_STEP_DAYS = 5;

const money = (figureOf) => ({
    figureOf,
    isStep: (cents, { budgetCents }) => cents * 100 > budgetCents * MONEY_STEP_PCT,
});

const lateness = {
    // Without planned units, the only delay that can be measured is past the due date.
    figureOf: ({ time }, { project, today }) =>
        time.delayDays ?? countWorkingDays(project, addDays(project.dueDate, 1), today),
    isStep: (days) => days >= DELAY_STEP_DAYS,
};

const MEASURES = {
    budget: money(({ economic }) => -economic.budgetLeftCents),
    forecast: money(({ economic }) => -economic.forecastMarginCents),
    margin: money(({ economic }) => -economic.marginCents),
    cash: money(({ cash }) => -cash.balanceCents),
    deadline: lateness,
    delay: lateness,
    // Not the index, which stops at 0 and which an inspection can raise between two injuries.
    safety: {
        figureOf: (_, { days }) =>
            sumOf(
                days.flatMap(({ safety }) => safety),
                ([, type]) => Math.max(0, -SAFETY_POINTS[type]),
            ),
        isStep: (points) => points > 0,
        followsDown: true,
    },
};

/** For an acknowledged alert: the figure that stands as seen, or null once it no longer covers the present one. */
export const seenFigureOf = ({ kind, seenFigure }, kpis, history) => {
    const { figureOf, isStep, followsDown } = MEASURES[kind];
    const figure = figureOf(kpis, history);
    const seen = seenFigure ?? figure;
    if (isStep(figure - seen, history.project)) return null;
    return followsDown ? figure : seen;
};
