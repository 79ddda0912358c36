import { showDate, showNumber } from '../../../domain/display';
import { doubtsAbout, unitsBesides } from '../../../domain/entryDoubts';
import { t } from '../locales';
import { Abandoned } from '../utils/Abandoned';
import { todayInRome } from '../utils/today';
import { questionFrom } from '../wording/questions';
import { useFeedback } from './useFeedback';

/** Gives `ask(question)` for use inside a save. It throws Abandoned when the user goes back to the form. */
export const useSaveQuestion = () => {
    const { confirm } = useFeedback();
    return async (question) => {
        const answer = await confirm({ cancelLabel: t('conflict.back'), ...question });
        if (!answer) throw new Abandoned();
        return answer;
    };
};

/** Gives `askIfMeant(entry, before)`, which puts each doubt about the entry to the user. */
export const useEntryDoubts = (dashboard, saved) => {
    const ask = useSaveQuestion();
    const { plannedUnits } = dashboard.project;
    const otherUnits = unitsBesides(saved, dashboard.kpis.productivity.units, dashboard.today);
    return async (entry, before) => {
        const facts = {
            date: showDate(entry.date),
            units: showNumber(otherUnits + (entry.units ?? 0)),
            planned: showNumber(plannedUnits),
        };
        // Without signal, the dashboard's own day may be long past.
        for (const doubt of doubtsAbout(entry, { today: todayInRome(), plannedUnits, otherUnits }, before)) {
            await ask(questionFrom(doubt, facts));
        }
    };
};
