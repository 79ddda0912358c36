import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { addChangeOrder, listChangeOrders, removeChangeOrder } from '../api/changeOrders';
import { keys, keysStaleAfter } from '../api/queryKeys';
import { blankTypedChange, changeRules } from '../forms/changeForm';
import { t } from '../locales';
import { todayInRome } from '../utils/today';
import { changeAmountsText } from '../wording/money';
import { questionFrom } from '../wording/questions';
import { useAccess } from './useAccess';
import { useConfirmedAction } from './useConfirmedAction';
import { useCreation } from './useCreation';
import { useFeedback } from './useFeedback';
import { useRefetch } from './useRefetch';
import { useTypedForm } from './useTypedForm';

const oldestFirst = (changes) => [...changes].reverse();

const staleAfterChangeTo = ({ teamId, id }) => keysStaleAfter({ type: 'project.updated', teamId, projectId: id });

// Not found means that it is done: the reply to an earlier try was lost.
const takeBack = (change) => removeChangeOrder(change).catch((error) => error.status === 404 || Promise.reject(error));

export const useChangeOrders = (projectId) =>
    useQuery({
        queryKey: keys.changeOrders(projectId),
        queryFn: () => listChangeOrders(projectId),
        select: oldestFirst,
    });

/** `{ add, askToDelete }`, or neither for those who may not. */
export const useChangeOrderActions = (project) => {
    const navigation = useNavigation();
    const { can, paid } = useAccess(project.teamId);
    const removal = useConfirmedAction(takeBack, {
        teamId: project.teamId,
        stale: staleAfterChangeTo(project),
        done: t('contract.deleted'),
    });
    if (!can('project.manage') || project.status === 'archived') return {};
    const questionOf = (change) =>
        questionFrom('deleteChange', { description: change.description, amounts: changeAmountsText(change) });
    return {
        add: paid('project.manage', () => navigation.navigate('ChangeOrderForm', { projectId: project.id })),
        askToDelete: (change) => removal.ask({ ...questionOf(change), icon: 'trash-2' }, change),
    };
};

export const useChangeOrderForm = (dashboard) => {
    const { project } = dashboard;
    const navigation = useNavigation();
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const create = useCreation();
    const rulesFor = () => changeRules(dashboard, todayInRome());
    const { form, submitWith } = useTypedForm({
        defaultValues: blankTypedChange(todayInRome()),
        rulesFor,
        teamId: project.teamId,
    });
    const save = submitWith(async ({ change }) => {
        await create(change, { send: (body) => addChangeOrder(project.id, body), undo: takeBack });
        refetch(staleAfterChangeTo(project));
        toast(t('contract.saved'));
        navigation.goBack();
    });
    return { form, rulesFor, save };
};
