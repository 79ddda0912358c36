import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { teamChosen } from '../store/settingsSlice';

export const useOpenTeam = () => {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    return (teamId) => {
        dispatch(teamChosen(teamId));
        navigation.reset({ routes: [{ name: 'Tabs' }] });
    };
};
