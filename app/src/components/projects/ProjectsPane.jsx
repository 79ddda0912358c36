import { useNavigation } from '@react-navigation/native';
import { useAccess } from '../../hooks/useAccess';
import { useDashboardsAhead } from '../../hooks/useProjects';
import { useSteadyOrder } from '../../hooks/useSteadyOrder';
import { useHasTwoPanes } from '../../hooks/useWidth';
import { optionsFrom, t } from '../../locales';
import AddressReminder from '../account/AddressReminder';
import QueueReminder from '../entries/QueueReminder';
import AddButton from '../primitives/AddButton';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import MenuRow from '../primitives/MenuRow';
import MessageCard from '../primitives/MessageCard';
import RoundButton from '../primitives/RoundButton';
import Row from '../primitives/Row';
import SearchBox from '../primitives/SearchBox';
import Segmented from '../primitives/Segmented';
import PagedList from '../screen/PagedList';
import Screen from '../screen/Screen';
import FirmActions from './FirmActions';
import FirmSummary from './FirmSummary';
import ProjectListItem from './ProjectListItem';
import SortButton from './SortButton';

const SEARCH_FROM_PROJECTS = 6;

const emptyCaseOf = ({ q, archived, focus }, canCreate) => {
    if (q) return 'search';
    if (archived) return 'archived';
    if (focus?.only) return 'focus';
    return canCreate ? 'manager' : 'member';
};

const ProjectsPane = ({ team, view, selectedId, onChangeTab }) => {
    const { list, archived, q, focus } = view;
    const navigation = useNavigation();
    const hasTwoPanes = useHasTwoPanes();
    const { can, paid, offlineReason } = useAccess(team.id);
    const { items, onScroll, touchProps } = useSteadyOrder(list);
    useDashboardsAhead(list.items, list.query.dataUpdatedAt, can('amounts.read'));

    const canCreate = !archived && can('project.create');
    const create = {
        label: t('projects.create'),
        disabled: Boolean(offlineReason),
        onPress: paid('project.create', () => navigation.navigate('ProjectForm')),
    };
    const emptyCase = emptyCaseOf(view, canCreate);
    const hasAddButton = canCreate && (items.length > 0 || emptyCase !== 'manager');
    const hasOverview = !q && (items.length > 0 || Boolean(focus)) && (!archived || can('amounts.read'));
    const isSearchable = view.search !== '' || Math.max(items.length, team.projectCount) >= SEARCH_FROM_PROJECTS;

    const overview = archived ? (
        <Card>
            <FirmActions teamId={team.id} exportOnly />
        </Card>
    ) : (
        <FirmSummary teamId={team.id} focus={focus} onFocus={view.setFocus} />
    );
    const empty = (
        <MessageCard
            icon={archived ? 'archive' : 'briefcase'}
            title={t(`projects.empty.${emptyCase}`)}
            hint={t(`projects.emptyHints.${emptyCase}`)}
        >
            {emptyCase === 'manager' && <Button icon="plus" {...create} />}
            {emptyCase === 'manager' && offlineReason && <AppText tone="warn">{offlineReason}</AppText>}
        </MessageCard>
    );
    const toArchive = view.hasArchivedMatches && (
        <Card>
            <MenuRow
                icon="archive"
                title={t(`projects.inArchive.${items.length > 0 ? 'too' : 'only'}`)}
                onPress={() => onChangeTab(true)}
            />
        </Card>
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
                    <Row>
                        <Column fill>
                            <Segmented
                                label={t('tabs.Projects')}
                                options={optionsFrom(['active', 'archived'], 'projects.tabs')}
                                value={archived ? 'archived' : 'active'}
                                onChange={(tab) => onChangeTab(tab === 'archived')}
                            />
                        </Column>
                        {team.projectCount > 1 && (
                            <SortButton value={view.sort} disabled={archived} onChange={view.setSort} />
                        )}
                    </Row>
                    {isSearchable && (
                        <SearchBox label={t('projects.search')} value={view.search} onChange={view.setSearch} />
                    )}
                </>
            }
        >
            <Column fill {...touchProps}>
                <PagedList
                    list={{ ...list, items }}
                    header={
                        <>
                            <QueueReminder />
                            {hasOverview && overview}
                        </>
                    }
                    footer={q ? toArchive : <AddressReminder />}
                    empty={toArchive ? null : empty}
                    hasAddButton={hasAddButton}
                    initialNumToRender={hasTwoPanes ? 5 : 3}
                    onScroll={onScroll}
                    renderRow={(project) => (
                        <ProjectListItem
                            project={project}
                            figure={focus?.figure}
                            selected={project.id === selectedId}
                        />
                    )}
                />
            </Column>
            {hasAddButton && <AddButton {...create} isNamed={hasTwoPanes} disabledReason={offlineReason} />}
        </Screen>
    );
};

export default ProjectsPane;
