import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { showHours } from '../../../domain/display';
import { keys } from '../api/queryKeys';
import AddButton from '../components/AddButton';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import MarginChart from '../components/charts/MarginChart';
import Column from '../components/Column';
import CategoryBreakdown from '../components/economic/CategoryBreakdown';
import ContractChanges from '../components/economic/ContractChanges';
import EarlyNotice from '../components/economic/EarlyNotice';
import Explanation from '../components/economic/Explanation';
import Margins from '../components/economic/Margins';
import EntryLine from '../components/entries/EntryLine';
import FactRow from '../components/FactRow';
import NoDataYet from '../components/NoDataYet';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import Touchable from '../components/Touchable';
import WithDashboard from '../components/WithDashboard';
import { useRefetch } from '../hooks/useAction';
import { useEntryLinks } from '../hooks/useEntries';
import { useEconomics } from '../hooks/useProject';
import { t } from '../locales';
import { economicFiguresOf } from '../utils/economicText';

const LISTED_FIGURES = [
    'revenue',
    'budget',
    'actual',
    'expected',
    'budgetLeft',
    'variance',
    'forecastCost',
    'costPerformance',
];

const EconomicDetail = ({ query }) => {
    const dashboard = query.data;
    const {
        project,
        kpis: { economic, productivity },
    } = dashboard;
    const navigation = useNavigation();
    const refetch = useRefetch();
    const economics = useEconomics(project.id);
    const links = useEntryLinks(project);
    const [explained, setExplained] = useState(null);
    const figures = economicFiguresOf(dashboard);
    const openCosts = (filter) => navigation.navigate('Costs', { projectId: project.id, ...filter });

    return (
        <Screen title={t('kpi.names.economic')} subtitle={project.name} dataAt={query.dataUpdatedAt}>
            <ScrollBody onRefresh={() => refetch([keys.project(project.id)])} hasAddButton={Boolean(links.add)}>
                <Card>
                    <Margins figures={figures} onPress={setExplained} />
                    <EarlyNotice project={project} economic={economic} />
                    {economic.labourMissing && (
                        <Notice
                            tone="warn"
                            message={t('economic.labourMissing', { hours: showHours(productivity.hours) })}
                        />
                    )}
                    <Column>
                        {LISTED_FIGURES.map((name) => (
                            <FactRow
                                key={name}
                                {...figures[name]}

                                onPress={() => setExplained(name)}
                            />
                        ))}
                    </Column>
                    <AppText variant="caption" tone="muted">
                        {t('economic.footnote')}
                    </AppText>
                    <Button small variant="secondary" icon="list" label={t('dashboard.allCosts')} onPress={openCosts} />
                </Card>
                <CategoryBreakdown economic={economic} onOpenCosts={openCosts} />
                {economics.data?.overruns.length > 0 && (
                    <Card title={t('economic.overruns')}>
                        {economics.data.overruns.map((entry) => (
                            <Touchable key={entry.id} onPress={() => links.open(entry)}>
                                <EntryLine entry={entry} />
                            </Touchable>
                        ))}
                    </Card>
                )}
                <MarginChart dashboard={dashboard} />
                {economics.data ? (
                    <ContractChanges changes={economics.data.changes} />
                ) : (
                    <NoDataYet query={economics} count={1} />
                )}
            </ScrollBody>
            {links.add && <AddButton label={t('entryForm.add')} onPress={links.add} />}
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
