import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { KPI_OF_ALERT_KIND, kpiHealthOf } from '../../../../domain/alerts/health';
import { SPACE } from '../../constants/layout';
import { t } from '../../locales';
import { economicFiguresOf } from '../../wording/economicFigures';
import HealthPill from '../dashboard/HealthPill';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Icon from '../primitives/Icon';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';
import BudgetGauge from './BudgetGauge';
import Outlook from './Outlook';
import UnpricedHours from './UnpricedHours';

const verdictOf = ({ alerts, kpis: { economic } }) => {
    const kinds = alerts.map((alert) => alert.kind).filter((kind) => KPI_OF_ALERT_KIND[kind] === 'economic');
    if (kinds.length === 0) return 'noAlerts';
    if (economic.forecastMarginCents < 0) return 'loss';
    if (kinds.includes('budget')) return economic.budgetLeftCents < 0 ? 'over' : 'nearLimit';
    return kinds.includes('forecast') ? 'atRisk' : 'thinMargin';
};

const EconomicTile = ({ dashboard }) => {
    const navigation = useNavigation();
    const {
        project,
        kpis: { economic },
    } = dashboard;
    const openDetail = () => navigation.navigate('Economic', { projectId: project.id });
    return (
        <Card role="region" aria-label={t('kpi.names.economic')}>
            <Touchable onPress={openDetail} style={styles.heading}>
                <Row wrap spread style={styles.titles}>
                    <AppText variant="heading">{t('kpi.names.economic')}</AppText>
                    <HealthPill
                        health={kpiHealthOf('economic', dashboard)}
                        label={
                            project.status === 'archived' ? undefined : t(`economic.verdicts.${verdictOf(dashboard)}`)
                        }
                    />
                </Row>
                <Icon name="chevron-right" tone="muted" />
            </Touchable>
            <Outlook figures={economicFiguresOf(dashboard)} trend={economic.forecastTrend} onPress={openDetail} />
            <BudgetGauge
                project={project}
                economic={economic}
                onOpenCosts={(filter) => navigation.navigate('Costs', { projectId: project.id, ...filter })}
            />
            <UnpricedHours dashboard={dashboard} />
        </Card>
    );
};

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginVertical: -SPACE.sm },
    titles: { flex: 1 },
});

export default EconomicTile;
