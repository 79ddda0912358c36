import { useNavigation } from '@react-navigation/native';
import { readerOf } from '../../../domain/withoutAmounts';
import { changeProjectStatus, removeProject } from '../api/projects';
import { keys, keysStaleAfter } from '../api/queryKeys';
import { kindText } from '../entryKinds';
import { t } from '../locales';
import { questionFrom } from '../wording/questions';
import { useAccess } from './useAccess';
import { useAction } from './useAction';
import { useChangeOrderActions } from './useChangeOrders';
import { useConfirmedAction } from './useConfirmedAction';
import { useFeedback } from './useFeedback';
import { useCloseProject } from './useOpenProject';

const contentsOf = (entryCounts) =>
    Object.entries(entryCounts)
        .filter(([, count]) => count > 0)
        .map(([kind, count]) => kindText(kind, 'count', { count }))
        .join(', ');

/** MenuRow props for what the user can do with a project: `reading` for everyone, `managing` by role and status. */
export const useProjectActions = (dashboard) => {
    const { project, entryCounts } = dashboard;
    const { id: projectId, teamId, name, status } = project;
    const navigation = useNavigation();
    const { confirm } = useFeedback();
    const { can, paid, offlineReason } = useAccess(teamId);
    const { add: addChangeOrder } = useChangeOrderActions(project);

    const offerArchiving = async () => {
        const asked = { title: t('life.completed'), message: t('life.archiveNow'), icon: 'archive' };
        if (await confirm({ ...asked, confirmLabel: t('life.archive'), cancelLabel: t('life.notNow') }))
            move.run('archive');
    };
    const move = useAction((step) => changeProjectStatus(projectId, step), {
        teamId,
        stale: keysStaleAfter({ type: 'project.updated', teamId, projectId }),
        done: (step) => t(`life.done.${step}`),
        onDone: (_, step) => step === 'complete' && offerArchiving(),
    });
    const remove = useConfirmedAction(() => removeProject(projectId), {
        teamId,
        stale: [keys.teams, keys.projects(teamId), keys.alerts(teamId), keys.project(projectId)],
        done: t('life.done.delete'),
        onDone: useCloseProject(),
    });
    const askToDelete = () => {
        const contents = contentsOf(entryCounts);
        remove.ask({
            ...questionFrom(contents ? 'deleteFilledProject' : 'deleteEmptyProject', { name, contents }),
            icon: 'trash-2',
        });
    };

    const managing = (icon, step, onPress) => ({
        icon,
        title: t(`life.${step}`),
        disabledReason: offlineReason,
        onPress: paid('project.manage', onPress ?? (() => move.run(step))),
    });
    const managingActions = [
        status !== 'archived' && managing('edit-2', 'edit', () => navigation.navigate('ProjectForm', { projectId })),
        addChangeOrder && {
            icon: 'file-plus',
            title: t('contract.add'),
            disabledReason: offlineReason,
            onPress: addChangeOrder,
        },
        status === 'active' && managing('check-circle', 'complete'),
        status === 'completed' && managing('rotate-ccw', 'reopen'),
        status === 'archived' ? managing('rotate-ccw', 'restore') : managing('archive', 'archive'),
        { ...managing('trash-2', 'delete', askToDelete), tone: 'bad' },
    ];

    const open = (route) => () => navigation.navigate(route, { projectId });
    return {
        reading: [
            readerOf(dashboard).seesAmounts && { icon: 'list', title: t('dashboard.allCosts'), onPress: open('Costs') },
            { icon: 'activity', title: t('dashboard.activity'), onPress: open('ProjectActivity') },
            { icon: 'share', title: t('dashboard.export'), disabledReason: offlineReason, onPress: open('Export') },
        ].filter(Boolean),
        managing: can('project.manage') ? managingActions.filter(Boolean) : [],
    };
};
