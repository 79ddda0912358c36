import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { showDate } from '../../../../domain/display';
import { readerOf } from '../../../../domain/withoutAmounts';
import { useEntryLinks } from '../../hooks/useEntries';
import { usePurchasesAhead } from '../../hooks/useKnownCosts';
import { useProjectActions } from '../../hooks/useProjectActions';
import { t } from '../../locales';
import EconomicTile from '../economic/EconomicTile';
import QueuedEntries from '../entries/QueuedEntries';
import ActionSheet from '../primitives/ActionSheet';
import AddButton from '../primitives/AddButton';
import Card from '../primitives/Card';
import MenuRow from '../primitives/MenuRow';
import Notice from '../primitives/Notice';
import Pill from '../primitives/Pill';
import RoundButton from '../primitives/RoundButton';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';
import Screen from '../screen/Screen';
import ScrollBody from '../screen/ScrollBody';
import AlertsAndCharts from './AlertsAndCharts';
import HealthPill from './HealthPill';
import KpiGrid from './KpiGrid';

/** A project's dashboard, as a phone's screen or a tablet's right pane. */
const ProjectOverview = ({ query, left }) => {
    const dashboard = query.data;
    const { project, alerts } = dashboard;
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const { reading, managing } = useProjectActions(dashboard);
    const { seesAmounts } = readerOf(dashboard);
    const { add } = useEntryLinks(project);
    usePurchasesAhead(project.id, query.dataUpdatedAt, Boolean(add) && seesAmounts);
    // What starts below the fold is drawn a moment later, so that the figures show sooner.
    const later = useDeferredValue(dashboard, null);
    const scroller = useRef(null);
    const alertsBlock = useRef(null);
    const showAlerts = () =>
        alertsBlock.current?.measureLayout(scroller.current.getInnerViewRef(), (_, y) =>
            scroller.current.scrollTo({ y }),
        );

    const status = (
        <Row wrap style={styles.status}>
            {project.status !== 'archived' && <HealthPill health={project.health} />}
            {alerts.length > 0 && (
                <Touchable onPress={showAlerts} style={styles.alertCount}>
                    <Pill icon="bell" tone="primary" label={t('projects.alertCount', { count: alerts.length })} />
                </Touchable>
            )}
            {project.status === 'active' ? (
                <Pill icon="flag" tone="primary" label={showDate(project.dueDate)} />
            ) : (
                <Pill tone="primary" label={t(`statuses.${project.status}`)} />
            )}
        </Row>
    );
    const menu = (
        <RoundButton glass icon="more-vertical" label={t('dashboard.actions')} onPress={() => setIsMenuOpen(true)} />
    );

    return (
        <Screen
            title={project.name}
            subtitle={project.client}
            left={left}
            right={menu}
            below={status}
            dataAt={query.dataUpdatedAt}
        >
            <ScrollBody ref={scroller} onRefresh={query.refetch} hasAddButton={Boolean(add)}>
                {project.status === 'archived' && <Notice icon="archive" message={t('life.readOnly')} />}
                <QueuedEntries projectId={project.id} />
                {seesAmounts && <EconomicTile dashboard={dashboard} />}
                <KpiGrid dashboard={dashboard} />
                {later && <AlertsAndCharts dashboard={later} alertsRef={alertsBlock} />}
                <Card gap="xs">
                    {reading.map((action) => (
                        <MenuRow key={action.title} {...action} />
                    ))}
                </Card>
            </ScrollBody>
            {add && <AddButton label={t('entryForm.add')} onPress={add} />}
            {isMenuOpen && (
                <ActionSheet
                    title={t('dashboard.actions')}
                    actions={[...reading, ...managing]}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    status: { justifyContent: 'center' },
    // A thumb's height without making the header taller.
    alertCount: { justifyContent: 'center', marginVertical: -10 },
});

export default ProjectOverview;
