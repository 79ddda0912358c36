import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isSame, pick } from '../../../domain/records';
import { addProject, readProject, readProjectProposal, reviseProject } from '../api/projects';
import { keys, keysStaleAfter } from '../api/queryKeys';
import { blankProject, projectRules, THRESHOLD_NAMES, typedProjectOf } from '../forms/projectForm';
import { PROJECT_REVISION_FIELDS } from '../forms/projectRevision';
import { todayInRome } from '../utils/today';
import { useCreation } from './useCreation';
import { useOpenProject } from './useOpenProject';
import { useRefetch } from './useRefetch';
import { useRevision } from './useRevision';
import { useTypedForm } from './useTypedForm';

const PROPOSED_FIELDS = ['workDays', 'holidays', 'hourlyCostCents', ...THRESHOLD_NAMES];

/** Fills in what the team's last project had, but for the fields that the user has got to first. */
const useProposal = (form, teamId, isNew) => {
    const queryKey = [...keys.team(teamId), 'proposal'];
    const { data } = useQuery({
        queryKey,
        queryFn: () => readProjectProposal(teamId),
        enabled: isNew,
        gcTime: 0,
        staleTime: 'static',
    });
    const proposal = isNew ? data : undefined;

    useEffect(() => {
        if (!proposal) return;
        const blank = blankProject(todayInRome());
        const [untouched, proposed] = [blank, { ...blank, ...proposal }].map(typedProjectOf);
        const values = form.getValues();
        const taken = pick(
            proposed,
            PROPOSED_FIELDS.filter(
                (name) => isSame(values[name], untouched[name]) && !form.getFieldState(name).isTouched,
            ),
        );
        // As defaults too, so that leaving an untouched form asks nothing.
        form.reset(
            { ...untouched, ...taken },
            { keepValues: true, keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true, keepDirty: true },
        );
        for (const [name, value] of Object.entries(taken)) form.setValue(name, value);
    }, [proposal, form]);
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
