import { marginGuidesOf } from '../../../../domain/series';
import { t } from '../../locales';
import { marginChartOf } from '../../utils/charts/content';
import ChartCard from './ChartCard';

const MarginChart = ({ dashboard: { charts, kpis, entryCounts } }) => (
    <ChartCard
        chart={marginChartOf(charts.margin, marginGuidesOf(kpis.economic))}
        hint={entryCounts.cost === 0 ? t('charts.noCosts') : undefined}
    />
);

export default MarginChart;
