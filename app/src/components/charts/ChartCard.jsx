import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { feelSelection } from '../../device/haptics';
import { useMeasuredWidth } from '../../hooks/useWidth';
import { t } from '../../locales';
import { chartGeometryOf } from '../../utils/chartGeometry';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import RoundButton from '../primitives/RoundButton';
import Row from '../primitives/Row';
import ChartDrawing from './ChartDrawing';
import LegendRow from './LegendRow';

const HEIGHT = 200;

/** A chart of `utils/charts/content.js`. Its legend gives the values of the point that was tapped or stepped to. */
const ChartCard = ({ chart, hint, children }) => {
    const [width, onLayout] = useMeasuredWidth();
    const [tapped, setTapped] = useState(Infinity);
    const { title, points, lines } = chart;
    const hintText = hint && <AppText tone="muted">{hint}</AppText>;
    if (points.length === 0)
        return (
            <Card title={title}>
                {children}
                {hintText}
            </Card>
        );

    const size = { width, height: HEIGHT };
    const geometry = width > 0 && chartGeometryOf(chart, size);
    const selected = Math.min(tapped, points.length - 1);
    const select = (index) => {
        feelSelection();
        setTapped(index);
    };
    // On the web a press is a click event, which names the place `offsetX`.
    const selectUnder = ({ nativeEvent }) => select(geometry.indexAt(nativeEvent.locationX ?? nativeEvent.offsetX));

    return (
        <Card title={title} gap="sm">
            {children}
            {hintText}
            <View onLayout={onLayout}>
                <Pressable
                    role="img"
                    aria-label={chart.summary}
                    tabIndex={-1}
                    onPress={selectUnder}
                    style={{ height: HEIGHT }}
                >
                    {geometry && <ChartDrawing geometry={geometry} size={size} selected={selected} />}
                </Pressable>
            </View>
            <Row>
                <RoundButton
                    icon="chevron-left"
                    tone="primary"
                    label={t('charts.earlier', { title })}
                    disabled={selected === 0}
                    onPress={() => select(selected - 1)}
                />
                <Column fill>
                    <AppText variant="strong" centered>
                        {points[selected].title}
                    </AppText>
                    {points[selected].note && (
                        <AppText variant="caption" tone="muted" centered>
                            {points[selected].note}
                        </AppText>
                    )}
                </Column>
                <RoundButton
                    icon="chevron-right"
                    tone="primary"
                    label={t('charts.later', { title })}
                    disabled={selected === points.length - 1}
                    onPress={() => select(selected + 1)}
                />
            </Row>
            <Column gap="xs">
                {lines.map((line) => (
                    <LegendRow key={line.name} {...line} value={line.values[selected]} />
                ))}
            </Column>
        </Card>
    );
};

export default ChartCard;
