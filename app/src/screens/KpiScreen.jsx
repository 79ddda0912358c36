import { kpiHealthOf } from '../../../domain/alerts/health';
import { seesSection } from '../../../domain/withoutAmounts';
import CashChart from '../components/charts/CashChart';
import HealthPill from '../components/dashboard/HealthPill';
import Trend from '../components/dashboard/Trend';
import WithDashboard from '../components/dashboard/WithDashboard';
import EntryList from '../components/entries/EntryList';
import QueuedEntries from '../components/entries/QueuedEntries';
import AppText from '../components/primitives/AppText';
import Card from '../components/primitives/Card';
import Column from '../components/primitives/Column';
import FactRow from '../components/primitives/FactRow';
import MessageCard from '../components/primitives/MessageCard';
import Row from '../components/primitives/Row';
import Screen from '../components/screen/Screen';
import { KIND_VIEWS, kindText } from '../entryKinds';
import { useEntries } from '../hooks/useEntries';
import { t } from '../locales';
import { kpiTextOf } from '../wording/kpis';

const ENTRY_KIND_OF_KPI = { time: 'log', productivity: 'log', safety: 'safety', cash: 'cash' };

const KpiDetail = ({ name, query }) => {
    const dashboard = query.data;
    const { project, kpis } = dashboard;
    const kind = ENTRY_KIND_OF_KPI[name];
    const list = useEntries(project.id, { kind });
    const { value, caption, facts } = kpiTextOf(name, kpis[name]);

    const header = (
        <>
            <Card>
                <Column>
                    <Row wrap spread>
                        <AppText tone="muted">{caption}</AppText>
                        <HealthPill health={kpiHealthOf(name, dashboard)} />
                    </Row>
                    <AppText variant="figure" tone="primary" maxFontSizeMultiplier={1.5}>
                        {value}
                    </AppText>
                    <Trend name={name} trend={kpis[name].trend} />
                </Column>
                {facts.length > 0 && (
                    <Column>
                        {facts.map(([label, figure, whyMissing]) => (
                            <FactRow key={label} label={label} value={figure} caption={whyMissing} />
                        ))}
                    </Column>
                )}
                <AppText variant="caption" tone="muted">
                    {t(`kpi.how.${name}`)}
                </AppText>
            </Card>
            {name === 'cash' && dashboard.charts.cash.length > 0 && <CashChart dashboard={dashboard} />}
            <QueuedEntries projectId={project.id} kind={kind} />
        </>
    );

    return (
        <Screen title={t(`kpi.names.${name}`)} subtitle={project.name} dataAt={query.dataUpdatedAt}>
            <EntryList
                dashboard={dashboard}
                list={list}
                preset={{ kind }}
                header={header}
                empty={
                    <MessageCard
                        icon={KIND_VIEWS[kind].icon}
                        title={kindText(kind, 'empty')}
                        hint={kindText(kind, 'emptyHint')}
                    />
                }
            />
        </Screen>
    );
};

const KpiScreen = ({ route: { params } }) => {
    const name = params.kpi in ENTRY_KIND_OF_KPI ? params.kpi : 'time';
    return (
        <WithDashboard
            withoutAmounts={seesSection({ seesAmounts: false }, name)}
            projectId={params.projectId}
            title={t(`kpi.names.${name}`)}
        >
            {(query) => <KpiDetail name={name} query={query} />}
        </WithDashboard>
    );
};

export default KpiScreen;
