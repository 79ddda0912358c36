import { useState } from 'react';
import { sortedUnique } from '../../../domain/calendar';
import { showEuro, showMonth, showNumber, withSign } from '../../../domain/display';
import { COST_LINES } from '../../../domain/vocabulary';
import { CATEGORY_OPTIONS } from '../components/costs/CostFields';
import WithDashboard from '../components/dashboard/WithDashboard';
import EntryList from '../components/entries/EntryList';
import QueuedEntries from '../components/entries/QueuedEntries';
import SummaryLine from '../components/entries/SummaryLine';
import ImportButton from '../components/imports/ImportButton';
import Card from '../components/primitives/Card';
import Figure from '../components/primitives/Figure';
import FilterChip from '../components/primitives/FilterChip';
import MessageCard from '../components/primitives/MessageCard';
import Row from '../components/primitives/Row';
import SearchBox from '../components/primitives/SearchBox';
import Screen from '../components/screen/Screen';
import { hoursSummaryOf } from '../entryKinds/cost';
import { useDebounced } from '../hooks/useDebounced';
import { useEntries } from '../hooks/useEntries';
import { optionsFrom, t } from '../locales';
import { monthPeriod, PERIODS } from '../utils/periods';
import { overrunMarkOf, overrunToneOf } from '../wording/money';

// The chart's months hold the cost of hours. A dashboard cached by an earlier release has no `costMonths`.
const monthsOf = ({ charts, costMonths = [] }) =>
    sortedUnique([...costMonths, ...charts.margin.map(({ month }) => month)]);

const periodOptionsOf = (dashboard) => [
    { value: 'last30Days', label: t('periods.last30Days'), ...PERIODS.last30Days(dashboard.today) },
    ...monthsOf(dashboard)
        .map((month) => ({ value: month, label: showMonth(month), ...monthPeriod(month) }))
        .reverse(),
];

const LINE_FILTERS = [...COST_LINES, 'closed', 'unforeseen', 'variance'];

const CostList = ({ dashboard, initialFilter }) => {
    const { project } = dashboard;
    const [search, setSearch] = useState('');
    const [{ category, line, period }, setFilter] = useState(initialFilter);
    const filterBy = (name) => (value) => setFilter((filter) => ({ ...filter, [name]: value }));
    const q = useDebounced(search.trim()) || undefined;
    const periods = periodOptionsOf(dashboard);
    const { from, to } = periods.find((option) => option.value === period) ?? {};
    const list = useEntries(project.id, { kind: 'cost', category, line, from, to, q });
    const { totals, hoursLine } = list.firstPage ?? {};
    const varianceCents = totals ? totals.actualCents - totals.estimatedCents : null;
    const emptyCase = category || line || period || q ? 'filtered' : 'none';

    const header = (
        <>
            <Card>
                <Row wrap>
                    <FilterChip
                        label={t('entryForm.category')}
                        allLabel={t('costs.allCategories')}
                        options={CATEGORY_OPTIONS}
                        value={category}
                        onChange={filterBy('category')}
                    />
                    <FilterChip
                        label={t('costs.period')}
                        allLabel={t('periods.wholeProject')}
                        options={periods}
                        value={period}
                        onChange={filterBy('period')}
                    />
                    <FilterChip
                        label={t('costs.line')}
                        allLabel={t('costs.allLines')}
                        options={optionsFrom(LINE_FILTERS, 'costs.lines')}
                        value={line}
                        onChange={filterBy('line')}
                    />
                </Row>
                <Row wrap role="status">
                    {line === 'variance' ? (
                        <Figure
                            label={t('economic.variance')}
                            value={withSign(varianceCents, showEuro)}
                            variant="value"
                            tone={overrunToneOf(varianceCents)}
                        />
                    ) : (
                        <Figure
                            label={t('costs.total')}
                            value={showEuro(totals?.actualCents ?? null)}
                            variant="value"
                            tone="primary"
                        />
                    )}
                    {totals?.expectedCents > 0 && (
                        <Figure label={t('economic.expected')} value={showEuro(totals.expectedCents)} variant="value" />
                    )}
                    <Figure
                        label={t('costs.count')}
                        value={showNumber(totals ? totals.count + Number(Boolean(hoursLine)) : null)}
                        variant="value"
                    />
                </Row>
            </Card>
            <QueuedEntries projectId={project.id} kind="cost" />
            {hoursLine && (
                <Card role="article">
                    <SummaryLine {...hoursSummaryOf(hoursLine)} marks={[overrunMarkOf(hoursLine.varianceCents)]} />
                </Card>
            )}
        </>
    );

    return (
        <Screen
            title={t('costs.title')}
            subtitle={project.name}
            right={<ImportButton project={project} />}
            dataAt={list.query.dataUpdatedAt}
            below={<SearchBox label={t('costs.search')} value={search} onChange={setSearch} />}
        >
            <EntryList
                dashboard={dashboard}
                list={list}
                preset={{ kind: 'cost', category }}
                header={header}
                empty={
                    hoursLine ? null : (
                        <MessageCard
                            icon="file-text"
                            title={t(`costs.empty.${emptyCase}`)}
                            hint={t(`costs.emptyHints.${emptyCase}`)}
                        />
                    )
                }
            />
        </Screen>
    );
};

const CostsScreen = ({ route: { params } }) => (
    <WithDashboard projectId={params.projectId} title={t('costs.title')}>
        {(query) => <CostList dashboard={query.data} initialFilter={params} />}
    </WithDashboard>
);

export default CostsScreen;
