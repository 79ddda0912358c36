import { t } from '../../locales';
import { cashChartOf } from '../../wording/charts';
import ChartCard from './ChartCard';

const CashChart = ({ dashboard: { charts } }) => (
    <ChartCard chart={cashChartOf(charts.cash)} hint={charts.cash.length === 0 ? t('charts.noCash') : undefined} />
);

export default CashChart;
