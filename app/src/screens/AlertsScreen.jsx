import { useState } from 'react';
import AlertCard from '../components/AlertCard';
import MessageCard from '../components/MessageCard';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import Segmented from '../components/Segmented';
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
