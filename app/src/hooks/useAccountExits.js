import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { removeMe } from '../api/account';
import { signOut } from '../api/auth';
import { endSession } from '../api/session';
import { t } from '../locales';
import { entryDropped } from '../store/queueSlice';
import { questionFrom } from '../wording/questions';
import { useConfirmedAction } from './useConfirmedAction';
import { useFeedback } from './useFeedback';
import { useQueue } from './useQueue';
import { useTeams } from './useTeams';

/** Signing out and deleting the account, each after its question. */
export const useAccountExits = () => {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const { confirm } = useFeedback();
    const queue = useQueue();
    const ownedTeams = useTeams().data?.filter(({ role }) => role === 'owner') ?? [];
    const unsent = { count: queue.length };

    const askToSignOut = async () => {
        const question = questionFrom(queue.length > 0 ? 'signOutUnsent' : 'signOut', unsent);
        if (await confirm({ ...question, icon: 'log-out', danger: queue.length > 0 })) signOut();
    };

    const deletion = useConfirmedAction(
        async () => {
            await removeMe();
            for (const { entry } of queue) dispatch(entryDropped(entry.id));
            await endSession();
        },
        { done: t('settings.deleted') },
    );
    const explainOwnership = async () => {
        const names = ownedTeams.map(({ name }) => `“${name}”`).join(', ');
        const question = questionFrom('stillOwner', { names, count: ownedTeams.length });
        if (await confirm({ ...question, icon: 'users' })) {
            navigation.navigate('TeamSettings', { teamId: ownedTeams[0].id });
        }
    };
    const askToDelete = () =>
        ownedTeams.length > 0
            ? explainOwnership()
            : deletion.ask({ ...questionFrom('deleteAccount', unsent), icon: 'trash-2' });

    return { askToSignOut, askToDelete };
};
