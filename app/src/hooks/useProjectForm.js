import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { showAmount } from '../../../domain/display';
import { addProject, readProject, readProjectProposal, reviseProject } from '../api/projects';
import { keys, keysStaleAfter } from '../api/queryKeys';
import { PROJECT_REVISION_FIELDS } from '../utils/projectFields';
import { blankProject, projectRules, typedProjectOf } from '../utils/projectForm';
import { todayInRome } from '../utils/today';
import { useRefetch } from './useAction';
import { useCreation } from './useCreation';
import { useOpenProject } from './useOpenProject';
import { useRevision } from './useRevision';
import { useTypedForm } from './useTypedForm';

/** Fills in the team's last hourly cost, unless the user has got to that field first. */
const useProposal = (form, teamId, isNew) => {
    const queryKey = [...keys.projects(teamId), 'proposal'];
    const query = useQuery({ queryKey, queryFn: () => readProjectProposal(teamId), enabled: isNew, gcTime: 0 });
    const cents = isNew ? query.data?.hourlyCostCents : null;
    useEffect(() => {
        const { isDirty, isTouched } = form.getFieldState('hourlyCostCents');
        if (cents && !isDirty && !isTouched) form.resetField('hourlyCostCents', { defaultValue: showAmount(cents) });
    }, [cents, form]);
};

/** `project` is the one being edited, or undefined for a new one. */
export const useProjectForm = ({ teamId, project }) => {
    const navigation = useNavigation();
    const refetch = useRefetch();
    const openProject = useOpenProject();
    const create = useCreation();
    const revise = useRevision();
    // The version the user started from: a live update must not silently become the base of their edit.
    const [opened] = useState(project);
    const { form, submitWith } = useTypedForm({
        defaultValues: typedProjectOf(project ?? blankProject(todayInRome())),
        rulesFor: projectRules,
        teamId,
    });
    useProposal(form, teamId, !project);

    const reviseFrom = (base, wanted) =>
        revise(base, wanted, {
            fields: PROJECT_REVISION_FIELDS,
            readLatest: () => readProject(base.id),
            write: (changes) => reviseProject(base.id, changes),
        });
    // Where somebody has already edited it, there is no telling whose each difference is, so all are put to the user.
    const amend = (wanted) => (stored) =>
        reviseFrom(stored.version === 1 ? stored : { id: stored.id, version: 1 }, wanted);

    const save = submitWith(async (wanted) => {
        const { id: projectId } = await (opened
            ? reviseFrom(opened, wanted)
            : create(wanted, { send: (body) => addProject(teamId, body), amend: amend(wanted) }));
        refetch(keysStaleAfter({ type: 'project.updated', teamId, projectId }));
        navigation.goBack();
        if (!opened) openProject({ teamId, projectId });
    });

    return { form, save };
};
