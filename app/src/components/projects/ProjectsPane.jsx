import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useAccess } from '../../hooks/useAccess';
import { useDebounced } from '../../hooks/useDebounced';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useDashboardsAhead, useProjects } from '../../hooks/useProjects';
import { useQueue } from '../../hooks/useQueue';
import { optionsFrom, t } from '../../locales';
import AddButton from '../AddButton';
import AppText from '../AppText';
import Button from '../Button';
import QueueReminder from '../entries/QueueReminder';
import MessageCard from '../MessageCard';
import PagedList from '../PagedList';
import RoundButton from '../RoundButton';
import Screen from '../Screen';
import SearchBox from '../SearchBox';
import Segmented from '../Segmented';
import ProjectListItem from './ProjectListItem';

const SEARCH_FROM_PROJECTS = 6;

const ProjectsPane = ({ team, selectedId }) => {
    const navigation = useNavigation();
    const openProject = useOpenProject();
    const { can, paid, offlineReason } = useAccess(team.id);
    const [tab, setTab] = useState('active');
    const [search, setSearch] = useState('');
    const q = useDebounced(search.trim());
    const list = useProjects(team.id, { archived: tab === 'archived', q });
    useDashboardsAhead(list.items, list.query.dataUpdatedAt);
    const hasQueue = useQueue().length > 0;

    const canCreate = tab === 'active' && can('project.create');
    const create = {
        label: t('projects.create'),
        disabled: Boolean(offlineReason),
        onPress: paid('project.create', () => navigation.navigate('ProjectForm')),
    };
    const hasAddButton = canCreate && list.items.length > 0;
    const emptyCase = (q && 'search') || (tab === 'archived' && 'archived') || (canCreate ? 'manager' : 'member');
    const empty = (
        <MessageCard
            icon={tab === 'archived' ? 'archive' : 'briefcase'}
            title={t(`projects.empty.${emptyCase}`)}
            hint={t(`projects.emptyHints.${emptyCase}`)}
        >
            {emptyCase === 'manager' && <Button icon="plus" {...create} />}
            {emptyCase === 'manager' && offlineReason && <AppText tone="warn">{offlineReason}</AppText>}
        </MessageCard>
    );

    return (
        <Screen
            title={t('tabs.Projects')}
            subtitle={team.name}
            dataAt={list.query.dataUpdatedAt}
            left={
                <RoundButton
                    glass
                    icon="repeat"
                    label={t('projects.switchTeam')}
                    onPress={() => navigation.navigate('Teams')}
                />
            }
            right={
                <RoundButton
                    glass
                    icon="users"
                    label={t('projects.teamSettings')}
                    onPress={() => navigation.navigate('TeamSettings', { teamId: team.id })}
                />
            }
            below={
                <>
                    <Segmented
                        label={t('tabs.Projects')}
                        options={optionsFrom(['active', 'archived'], 'projects.tabs')}
                        value={tab}
                        onChange={setTab}
                    />
                    {(search !== '' || q !== '' || list.items.length >= SEARCH_FROM_PROJECTS) && (
                        <SearchBox label={t('projects.search')} value={search} onChange={setSearch} />
                    )}
                </>
            }
        >
            <PagedList
                list={list}
                header={hasQueue && <QueueReminder />}
                empty={empty}
                hasAddButton={hasAddButton}
                renderRow={(project) => (
                    <ProjectListItem
                        project={project}
                        selected={project.id === selectedId}
                        onPress={() => openProject({ teamId: team.id, projectId: project.id })}
                    />
                )}
            />
            {hasAddButton && <AddButton {...create} disabledReason={offlineReason} />}
        </Screen>
    );
};

export default ProjectsPane;
