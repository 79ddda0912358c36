import { useCallback, useContext } from 'react';
import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { teamChosen } from '../store/settingsSlice';
import { useHasTwoPanes } from './useWidth';

/** Opens a project's dashboard: beside the list on a tablet, as its own screen on a phone. */
export const useOpenProject = () => {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const hasTwoPanes = useHasTwoPanes();
    return useCallback(
        ({ teamId, projectId }) => {
            dispatch(teamChosen(teamId));
            if (hasTwoPanes) navigation.navigate('Tabs', { screen: 'Projects', params: { projectId } }, { pop: true });
            else navigation.navigate('Dashboard', { projectId }, { pop: true });
        },
        [dispatch, hasTwoPanes, navigation],
    );
};

/** Back to the list from a project that is no more, whichever layout shows it by then. */
export const useCloseProject = () => {
    const root = useContext(NavigationContainerRefContext);
    return () => root.navigate('Tabs', { screen: 'Projects', params: { projectId: undefined } }, { pop: true });
};
