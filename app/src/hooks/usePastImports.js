import { listImports, readImport, removeImport } from '../api/imports';
import { keys } from '../api/queryKeys';
import { t } from '../locales';
import { Abandoned } from '../utils/Abandoned';
import { undoQuestionOf } from '../wording/importRows';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { usePagedQuery } from './usePagedQuery';

export const staleAfterImport = (teamId) => [keys.team(teamId), keys.everyProject];

export const usePastImports = (teamId) =>
    usePagedQuery([...keys.imports(teamId), 'past'], {}, (params) => listImports(teamId, params));

/** `run(importId)` says what has happened to the import's lines since, and undoes it if the user still wants to. */
export const useImportUndoing = (teamId) => {
    const { confirm } = useFeedback();
    const undo = async (id) => {
        const past = await readImport(teamId, id);
        if (past.undoneAt) return;
        if (!(await confirm({ ...undoQuestionOf(past), icon: 'rotate-ccw', danger: true }))) throw new Abandoned();
        await removeImport(teamId, id, past.editedCount + past.linkedCount);
    };
    return useAction(undo, { teamId, stale: staleAfterImport(teamId), done: t('imports.undo.done') });
};
