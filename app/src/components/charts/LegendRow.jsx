import Svg, { Line } from 'react-native-svg';
import { showEuro } from '../../../../domain/display';
import { useColors } from '../../hooks/useTheme';
import AppText from '../primitives/AppText';
import Row from '../primitives/Row';

const LegendRow = ({ name, color, dash, thickness = 2, value }) => (
    <Row wrap spread>
        <Row>
            <Svg width={20} height={6}>
                <Line
                    x1={0}
                    x2={20}
                    y1={3}
                    y2={3}
                    stroke={useColors()[color]}
                    strokeWidth={thickness}
                    strokeDasharray={dash}
                />
            </Svg>
            <AppText tone="muted">{name}</AppText>
        </Row>
        <AppText variant="strong" tone={value < 0 ? 'bad' : 'text'}>
            {showEuro(value)}
        </AppText>
    </Row>
);

export default LegendRow;
