import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { dashboardQueryOf } from './useProject';
import { useHasTwoPanes } from './useWidth';

const NO_CHOICE = { projectId: undefined, unasked: undefined };

/** The project beside the list on a tablet, kept in step with the list's `view` and with the window's shape. */
export const useProjectSelection = (teamId, view) => {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const hasTwoPanes = useHasTwoPanes();
    const { projectId, unasked } = useRoute().params ?? {};
    const project = useQuery({ ...dashboardQueryOf(projectId), enabled: false }).data?.project;
    const isForeign = Boolean(project) && project.teamId !== teamId;
    const firstId = view.list.query.isFetching ? undefined : view.list.items[0]?.id;

    // The right pane starts on the first project, and stays on it when the list changes.
    useEffect(() => {
        if (!hasTwoPanes || !isFocused) return;
        if (isForeign) navigation.setParams(NO_CHOICE);
        else if (!projectId && firstId) navigation.setParams({ projectId: firstId, unasked: true });
    }, [hasTwoPanes, isFocused, isForeign, projectId, firstId, navigation]);

    // When the window narrows, a project that the user chose carries on as its own screen.
    useEffect(() => {
        if (hasTwoPanes || !isFocused || !projectId) return;
        navigation.setParams(NO_CHOICE);
        if (!unasked) navigation.navigate('Dashboard', { projectId });
    }, [hasTwoPanes, isFocused, projectId, unasked, navigation]);

    // A project that was just created, archived or opened from elsewhere must be in the list beside it.
    const reveal = useEffectEvent((isArchived) => {
        if (isArchived === view.archived && view.list.items.some(({ id }) => id === projectId)) return;
        view.setSearch('');
        view.setArchived(isArchived);
    });
    const isArchived = hasTwoPanes && project && !isForeign ? project.status === 'archived' : undefined;
    useEffect(() => {
        if (isArchived !== undefined) reveal(isArchived);
    }, [projectId, isArchived]);

    return {
        selectedId: hasTwoPanes && !isForeign ? projectId : undefined,
        clear: () => navigation.setParams(NO_CHOICE),
    };
};
