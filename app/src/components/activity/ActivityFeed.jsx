import { useActivity } from '../../hooks/useActivity';
import { t } from '../../locales';
import MessageCard from '../primitives/MessageCard';
import PagedList from '../screen/PagedList';
import Screen from '../screen/Screen';
import ActivityLine from './ActivityLine';

/** The screen of a team's activity, or of one project's. With `onOpenProject`, a line leads to its project. */
const ActivityFeed = ({ teamId, projectId, onOpenProject, ...screenProps }) => {
    const list = useActivity(teamId, projectId);
    return (
        <Screen title={t('tabs.Activity')} dataAt={list.query.dataUpdatedAt} {...screenProps}>
            <PagedList
                list={list}
                empty={<MessageCard icon="activity" title={t('activity.empty')} hint={t('activity.emptyHint')} />}
                renderRow={(activity) => (
                    <ActivityLine
                        activity={activity}
                        namesProject={!projectId}
                        onPress={onOpenProject && activity.projectId ? () => onOpenProject(activity) : undefined}
                    />
                )}
            />
        </Screen>
    );
};

export default ActivityFeed;
