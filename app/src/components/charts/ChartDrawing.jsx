import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { TYPEFACES } from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';
import { AXIS_FONT_SIZE } from '../../utils/chartGeometry';

const ChartDrawing = ({ geometry: { plot, band, xOf, ticks, labels, lines }, size, selected }) => {
    const colors = useColors();
    const axisText = { fontFamily: TYPEFACES.regular, fontSize: AXIS_FONT_SIZE, fill: colors.muted };
    const across = (y) => ({ x1: plot.left, x2: plot.right, y1: y, y2: y });
    const highlight = Math.min(36, Math.max(6, band));
    return (
        <Svg {...size} pointerEvents="none">
            <Rect
                x={xOf(selected) - highlight / 2}
                y={plot.top}
                width={highlight}
                height={plot.bottom - plot.top}
                rx={3}
                fill={colors.primarySoft}
            />
            {ticks.map(({ y, label, labelX, labelY, isZero }) => (
                <G key={y}>
                    <Line {...across(y)} stroke={isZero ? colors.outline : colors.border} />
                    <Text x={labelX} y={labelY} textAnchor="end" {...axisText}>
                        {label}
                    </Text>
                </G>
            ))}
            {labels.map(({ x, y, label }) => (
                <Text key={x} x={x} y={y} textAnchor="middle" {...axisText}>
                    {label}
                </Text>
            ))}
            {lines.map(({ name, path, dots, places, color, thickness, dash }) => (
                <G key={name} stroke={colors[color]} strokeWidth={thickness}>
                    <Path d={path} fill="none" strokeDasharray={dash} strokeLinejoin="round" strokeLinecap="round" />
                    {dots.map(({ x, y }) => (
                        <Circle key={x} cx={x} cy={y} r={2} fill={colors[color]} />
                    ))}
                    <Circle cx={places[selected].x} cy={places[selected].y} r={4.5} fill={colors.card} />
                </G>
            ))}
        </Svg>
    );
};

export default ChartDrawing;
