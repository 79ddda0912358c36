import { trendTextOf } from '../../utils/kpiText';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

const ICONS = { '-1': 'arrow-down-right', 0: 'arrow-right', 1: 'arrow-up-right' };

const Trend = ({ name, trend }) =>
    trend !== null && (
        <Row gap="xs">
            <Icon name={ICONS[Math.sign(trend)]} size={14} tone="muted" />
            <AppText variant="caption" tone="muted" fill>
                {trendTextOf(name, trend)}
            </AppText>
        </Row>
    );

export default Trend;
