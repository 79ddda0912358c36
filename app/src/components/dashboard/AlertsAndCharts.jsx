import { memo } from 'react';
import CashChart from '../charts/CashChart';
import MarginChart from '../charts/MarginChart';
import Column from '../primitives/Column';
import AlertCard from './AlertCard';

const AlertsAndCharts = ({ dashboard, alertsRef }) => (
    <>
        {dashboard.alerts.length > 0 && (
            <Column ref={alertsRef} gap="sm">
                {dashboard.alerts.map((alert) => (
                    <AlertCard key={alert.id} alert={alert} />
                ))}
            </Column>
        )}
        {dashboard.charts.margin && <MarginChart dashboard={dashboard} />}
        {dashboard.charts.cash && <CashChart dashboard={dashboard} />}
    </>
);

export default memo(AlertsAndCharts);
