import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { addProject, reviseProject } from '../api/projects';
import { keysStaleAfter } from '../api/queryKeys';
import { t } from '../locales';
import { blankProject, projectRules, typedProjectOf } from '../utils/projectForm';
import { todayInRome } from '../utils/today';
import { changesBetween } from '../utils/typedValues';
import { useRefetch } from './useAction';
import { useOpenProject } from './useOpenProject';
import { dashboardQueryOf } from './useProject';
import { useTypedForm } from './useTypedForm';

/** `project` is the one being edited, or undefined for a new one. */
export const useProjectForm = ({ teamId, project }) => {
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const refetch = useRefetch();
    const openProject = useOpenProject();
    // The version the user started from: a live update must not silently become the base of their edit.
    const [base, setBase] = useState(project);
    const { form, submitWith } = useTypedForm({
        defaultValues: typedProjectOf(project ?? blankProject(todayInRome())),
        rulesFor: () => projectRules,
        teamId,
    });

    const reloadUnderEdits = async () => {
        const edits = changesBetween(typedProjectOf(base), form.getValues());
        const { project: latest } = await queryClient.fetchQuery({ ...dashboardQueryOf(project.id), staleTime: 0 });
        setBase(latest);
        form.reset(typedProjectOf(latest));
        form.reset({ ...typedProjectOf(latest), ...edits }, { keepDefaultValues: true });
    };

    const revise = async (value) => {
        try {
            return await reviseProject(project.id, {
                ...changesBetween(base, value),
                version: base.version,
            });
        } catch (error) {
            if (error.code !== 'stale_version') throw error;
            await reloadUnderEdits();
            throw new ApiError({ ...error, message: t('projectForm.reloaded', { reason: error.message }) });
        }
    };

    const save = submitWith(async (value) => {
        const { id: projectId } = await (project ? revise(value) : addProject(teamId, value));
        refetch(keysStaleAfter({ type: 'project.updated', teamId, projectId }));
        navigation.goBack();
        if (!project) openProject({ teamId, projectId });
    });

    return { form, save };
};
