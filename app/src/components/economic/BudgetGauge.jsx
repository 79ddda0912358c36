import { View } from 'react-native';
import ProgressCircle from 'react-native-progress/Circle';
import { showEuro, showPercent } from '../../../../domain/display';
import { budgetSeverityOf } from '../../../../domain/kpis/economic';
import { SEVERITY_LOOK } from '../../constants/appearance';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../locales';
import { budgetBarOf } from '../../utils/budgetBar';
import AppText from '../primitives/AppText';
import Column from '../primitives/Column';
import Figure from '../primitives/Figure';
import Row from '../primitives/Row';

const RING_SIZE = 64;
const RING_SHOWS_UP_TO_PCT = 999;

/** The ring, the bar with a mark at the budget's threshold, and the three figures that open the costs behind them. */
const BudgetGauge = ({ project, economic, onOpenCosts }) => {
    const styles = useStyles();
    const colors = useColors();
    const { budgetUsedPct, availableCents } = economic;
    const tone = SEVERITY_LOOK[budgetSeverityOf(project, economic.actualCents)]?.tone ?? 'primary';
    const fill = colors[`${tone}Fill`];
    const { spent, ordered, marks } = budgetBarOf(project, economic);
    const used = budgetUsedPct > RING_SHOWS_UP_TO_PCT ? `>${RING_SHOWS_UP_TO_PCT}%` : showPercent(budgetUsedPct);
    const isOver = availableCents < 0;

    return (
        <Column gap="sm">
            <Row gap="md">
                <View role="img" aria-label={t('economic.budgetUsed', { share: used })} style={styles.ring}>
                    <ProgressCircle
                        animated={false}
                        size={RING_SIZE}
                        thickness={6}
                        borderWidth={0}
                        progress={Math.min(1, Math.max(0, (budgetUsedPct ?? 0) / 100))}
                        color={fill}
                        unfilledColor={colors.border}
                    />
                    <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1} style={styles.ringFigure}>
                        {used}
                    </AppText>
                </View>
                <Column fill gap="xs">
                    <AppText variant="label">
                        {t('economic.budgetOf', { amount: showEuro(economic.budgetCents) })}
                    </AppText>
                    <View style={styles.barArea}>
                        <View style={styles.track}>
                            <View style={{ width: `${spent}%`, backgroundColor: fill }} />
                            <View style={[styles.ordered, { width: `${ordered}%` }]} />
                        </View>
                        <View style={[styles.mark, { left: `${marks.at(-1).at}%` }]} />
                    </View>
                </Column>
            </Row>
            <Row wrap>
                <Figure
                    label={t('economic.spent')}
                    value={showEuro(economic.actualCents)}
                    swatch={`${tone}Fill`}
                    onPress={() => onOpenCosts({})}
                />
                <Figure
                    label={t('economic.expected')}
                    value={showEuro(economic.expectedCents)}
                    swatch="outline"
                    onPress={() => onOpenCosts({ line: 'expected' })}
                />
                <Figure
                    label={t(isOver ? 'economic.exceeded' : 'economic.available')}
                    value={showEuro(Math.abs(availableCents))}
                    tone={isOver ? 'bad' : 'text'}
                    swatch={isOver ? undefined : 'border'}
                    onPress={() => onOpenCosts({})}
                />
            </Row>
        </Column>
    );
};

const useStyles = themedStyles((colors) => ({
    ring: { alignItems: 'center', justifyContent: 'center' },
    ringFigure: { position: 'absolute' },
    barArea: { paddingVertical: SPACE.xs },
    track: {
        height: 10,
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: RADIUS.sm,
        backgroundColor: colors.border,
    },
    ordered: { backgroundColor: colors.outline },
    mark: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 5,
        marginLeft: -3,
        borderRadius: 2,
        borderWidth: 1,
        borderColor: colors.card,
        backgroundColor: colors.text,
    },
}));

export default BudgetGauge;
