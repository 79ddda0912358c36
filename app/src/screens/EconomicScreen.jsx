import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import Contract from '../components/changes/Contract';
import MarginChart from '../components/charts/MarginChart';
import WithDashboard from '../components/dashboard/WithDashboard';
import CategoryBreakdown from '../components/economic/CategoryBreakdown';
import Causes from '../components/economic/Causes';
import Explanation from '../components/economic/Explanation';
import Outcome from '../components/economic/Outcome';
import Outlook from '../components/economic/Outlook';
import UnpricedHours from '../components/economic/UnpricedHours';
import EntryLine from '../components/entries/EntryLine';
import AddButton from '../components/primitives/AddButton';
import AppText from '../components/primitives/AppText';
import Button from '../components/primitives/Button';
import Card from '../components/primitives/Card';
import Column from '../components/primitives/Column';
import FactRow from '../components/primitives/FactRow';
import Touchable from '../components/primitives/Touchable';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import { useEntryLinks } from '../hooks/useEntries';
import { useEconomics, useProjectRefresh } from '../hooks/useProject';
import { t } from '../locales';
import { economicFiguresOf } from '../wording/economicFigures';
import { overrunMarkOf } from '../wording/money';

const LISTED_FIGURES = [
    'revenue',
    'budget',
    'actual',
    'expected',
    'available',
    'variance',
    'forecastCost',
    'costPerformance',
];

const Particulars = ({ dashboard, onExplain, onOpenCosts }) => {
    const { project } = dashboard;
    const economics = useEconomics(project.id);
    const links = useEntryLinks(project);
    const figures = economicFiguresOf(dashboard);
    return (
        <>
            <Card title={t('economic.figures')}>
                <Column>
                    {LISTED_FIGURES.map((name) => (
                        <FactRow key={name} {...figures[name]} onPress={() => onExplain(name)} />
                    ))}
                </Column>
                <AppText variant="caption" tone="muted">
                    {t('economic.footnote')}
                </AppText>
                <Button small variant="secondary" icon="list" label={t('dashboard.allCosts')} onPress={onOpenCosts} />
            </Card>
            {economics.data?.overruns.length > 0 && (
                <Card title={t('economic.overruns')}>
                    {economics.data.overruns.map((entry) => (
                        <Touchable key={entry.id} onPress={() => links.open(entry)}>
                            <EntryLine entry={entry} mark={overrunMarkOf(entry.overrunCents)} />
                        </Touchable>
                    ))}
                </Card>
            )}
            <MarginChart dashboard={dashboard} firstView="forecast" />
            <Contract project={project} edits={economics.data?.changes ?? []} />
        </>
    );
};

const EconomicDetail = ({ query }) => {
    const dashboard = query.data;
    const {
        project,
        kpis: { economic },
    } = dashboard;
    const navigation = useNavigation();
    const refresh = useProjectRefresh(project.id);
    // What starts below the fold is drawn a moment later, so that the forecast shows sooner.
    const later = useDeferredValue(dashboard, null);
    const links = useEntryLinks(project);
    const [explained, setExplained] = useState(null);
    const figures = economicFiguresOf(dashboard);
    const Categories = economic.perUnit ? Outcome : CategoryBreakdown;
    const openCosts = (filter) => navigation.navigate('Costs', { projectId: project.id, ...filter });

    return (
        <Screen title={t('kpi.names.economic')} subtitle={project.name} dataAt={query.dataUpdatedAt}>
            <ScrollBody onRefresh={refresh} hasAddButton={Boolean(links.add)}>
                <Card>
                    <Outlook figures={figures} trend={economic.forecastTrend} onPress={setExplained} />
                    <UnpricedHours dashboard={dashboard} />
                </Card>
                <Causes economic={economic} onOpenCosts={openCosts} />
                <Categories economic={economic} onOpenCosts={openCosts} />
                {later && <Particulars dashboard={later} onExplain={setExplained} onOpenCosts={openCosts} />}
            </ScrollBody>
            {links.add && <AddButton label={t('entryForm.add')} onPress={() => links.add({ kind: 'cost' })} />}
            {explained && (
                <Explanation figure={figures[explained]} onOpenCosts={openCosts} onClose={() => setExplained(null)} />
            )}
        </Screen>
    );
};

const EconomicScreen = ({ route }) => (
    <WithDashboard projectId={route.params.projectId} title={t('kpi.names.economic')}>
        {(query) => <EconomicDetail query={query} />}
    </WithDashboard>
);

export default EconomicScreen;
