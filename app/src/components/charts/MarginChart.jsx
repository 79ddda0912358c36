import { useState } from 'react';
import { optionsFrom, t } from '../../locales';
import { MARGIN_CHARTS } from '../../wording/charts';
import Chips from '../primitives/Chips';
import ChartCard from './ChartCard';

const MarginChart = ({ dashboard: { charts, entryCounts, kpis }, firstView = 'booked' }) => {
    const [view, setView] = useState(firstView);
    const isBlank = view === 'booked' && entryCounts.cost === 0 && kpis.economic.actualCents === 0;
    return (
        <ChartCard chart={MARGIN_CHARTS[view](charts.margin)} hint={isBlank ? t('charts.noCosts') : undefined}>
            <Chips
                compact
                label={t('charts.view')}
                options={optionsFrom(Object.keys(MARGIN_CHARTS), 'charts.views')}
                value={view}
                onChange={setView}
            />
        </ChartCard>
    );
};

export default MarginChart;
