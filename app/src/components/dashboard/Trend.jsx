import { trendTextOf } from '../../wording/kpis';
import AppText from '../primitives/AppText';
import Icon from '../primitives/Icon';
import Row from '../primitives/Row';

const ICONS = { '-1': 'arrow-down-right', 0: 'minus', 1: 'arrow-up-right' };

const Trend = ({ name, trend }) => {
    if (trend === null) return null;
    const { sign, text } = trendTextOf(name, trend);
    return (
        <Row gap="xs">
            <Icon name={ICONS[sign]} size={14} tone="muted" />
            <AppText variant="caption" tone="muted" fill>
                {text}
            </AppText>
        </Row>
    );
};

export default Trend;
