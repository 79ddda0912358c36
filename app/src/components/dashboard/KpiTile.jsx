import { StyleSheet } from 'react-native';
import { kpiHealthOf } from '../../../../domain/alerts/health';
import { HEALTH_LOOK, KPI_ICONS } from '../../constants/appearance';
import { SPACE } from '../../constants/layout';
import { t } from '../../locales';
import { kpiTextOf } from '../../wording/kpis';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import IconBadge from '../primitives/IconBadge';
import Row from '../primitives/Row';
import HealthPill from './HealthPill';
import Trend from './Trend';

const LONG_VALUE = 12;

const KpiTile = ({ name, dashboard, onPress }) => {
    const kpi = dashboard.kpis[name];
    const { value, caption } = kpiTextOf(name, kpi);
    const health = kpiHealthOf(name, dashboard);
    const { tone } = HEALTH_LOOK[health];
    const isFine = health === 'on_track' || health === 'archived';
    return (
        <Card gap="xs" onPress={onPress} style={styles.tile}>
            <Row gap="xs">
                <AppText variant="strong" fill>
                    {t(`kpi.names.${name}`)}
                </AppText>
                <IconBadge name={KPI_ICONS[name]} tone={tone} size={30} />
            </Row>
            <AppText
                variant={value.length > LONG_VALUE ? 'strong' : 'value'}
                tone={isFine ? 'primary' : tone}
                maxFontSizeMultiplier={1.5}
            >
                {value}
            </AppText>
            <AppText variant="caption" tone="muted">
                {caption}
            </AppText>
            <Trend name={name} trend={kpi.trend} />
            {!isFine && (
                <Row>
                    <HealthPill health={health} />
                </Row>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ tile: { flexGrow: 1, padding: SPACE.md } });

export default KpiTile;
