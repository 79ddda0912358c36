import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { readLastExport } from '../api/exports';
import { keys } from '../api/queryKeys';
import { blankChoiceOf, choiceRulesOf } from '../forms/exportForm';
import { exportReport, shareAgain } from '../report/exporting';
import { newId } from '../utils/ids';
import { useAction } from './useAction';
import { useRefetch } from './useRefetch';
import { useTypedForm } from './useTypedForm';

export const useExportForm = (dashboard) => {
    const { id: projectId, teamId } = dashboard.project;
    const refetch = useRefetch();
    const { form, submitWith } = useTypedForm({
        defaultValues: blankChoiceOf(dashboard),
        rulesFor: choiceRulesOf(dashboard),
        teamId,
    });

    // Renewed only by a success, so that trying again records no second export.
    const [id, setId] = useState(newId);
    const create = submitWith(async (choice) => {
        await exportReport(projectId, { ...choice, id });
        setId(newId());
        refetch([keys.exports(projectId)]);
    });

    return { form, create };
};

/** The user's own last export of the project, and the action that shares it again. */
export const useLastExport = ({ id, teamId }) => ({
    query: useQuery({ queryKey: keys.exports(id), queryFn: () => readLastExport(id) }),
    sharing: useAction(shareAgain, { teamId, stale: [keys.exports(id)] }),
});
