import { useState } from 'react';
import AlertCard from '../components/dashboard/AlertCard';
import MessageCard from '../components/primitives/MessageCard';
import Segmented from '../components/primitives/Segmented';
import PagedList from '../components/screen/PagedList';
import Screen from '../components/screen/Screen';
import { useAlerts } from '../hooks/useAlerts';
import { useOpenProject } from '../hooks/useOpenProject';
import { optionsFrom, t } from '../locales';

const EMPTY_LOOKS = { unresolved: { icon: 'check-circle', tone: 'good' }, resolved: { icon: 'bell' } };

const AlertsScreen = ({ team }) => {
    const [status, setStatus] = useState('unresolved');
    const list = useAlerts(team.id, status);
    const openProject = useOpenProject();
    return (
        <Screen
            title={t('tabs.Alerts')}
            subtitle={team.name}
            left={null}
            dataAt={list.query.dataUpdatedAt}
            below={
                <Segmented
                    label={t('tabs.Alerts')}
                    options={optionsFrom(Object.keys(EMPTY_LOOKS), 'alerts.tabs')}
                    value={status}
                    onChange={setStatus}
                />
            }
        >
            <PagedList
                list={list}
                empty={
                    <MessageCard
                        {...EMPTY_LOOKS[status]}
                        title={t(`alerts.empty.${status}`)}
                        hint={t(`alerts.emptyHints.${status}`)}
                    />
                }
                renderRow={(alert) => <AlertCard alert={alert} onOpenProject={() => openProject(alert)} />}
            />
        </Screen>
    );
};

export default AlertsScreen;
