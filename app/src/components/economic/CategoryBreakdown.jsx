import { View } from 'react-native';
import { showEuro } from '../../../../domain/display';
import { COST_CATEGORY_NAMES } from '../../../../domain/vocabulary';
import { CATEGORY_ICONS } from '../../constants/appearance';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import { categoryRowsOf } from '../../utils/categoryBars';
import { coverageText, varianceText } from '../../utils/economicText';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import Notice from '../Notice';
import Row from '../Row';
import Touchable from '../Touchable';

const VARIANCE_TONES = { '-1': 'good', 0: 'muted', 1: 'bad' };

const CategoryRow = ({
    row: { category, actualCents, estimatedCents, expectedCents, varianceCents, bars },
    onPress,
}) => {
    const styles = useStyles();
    return (
        <Touchable onPress={onPress} style={styles.row}>
            <IconBadge name={CATEGORY_ICONS[category]} size={36} />
            <Column fill gap="xs">
                <Row wrap spread>
                    <AppText variant="strong">{COST_CATEGORY_NAMES[category]}</AppText>
                    <AppText variant="strong">{showEuro(actualCents)}</AppText>
                </Row>
                <View style={styles.bars}>
                    <View style={styles.actual}>
                        <View style={[styles.within, { width: `${bars.within}%` }]} />
                        <View style={[styles.over, { width: `${bars.over}%` }]} />
                    </View>
                    <View style={[styles.estimate, { width: `${bars.estimate}%` }]} />
                </View>
                <Column>
                    <Row wrap spread>
                        <AppText variant="caption" tone="muted">
                            {t('economic.estimateOf', { amount: showEuro(estimatedCents) })}
                        </AppText>
                        {expectedCents > 0 && (
                            <AppText variant="caption" tone="muted">
                                {t('economic.orderedOf', { amount: showEuro(expectedCents) })}
                            </AppText>
                        )}
                    </Row>
                    <AppText variant="captionStrong" tone={VARIANCE_TONES[Math.sign(varianceCents)]}>
                        {varianceText(varianceCents)}
                    </AppText>
                </Column>
            </Column>
            <Icon name="chevron-right" tone="muted" size={18} />
        </Touchable>
    );
};

const CategoryBreakdown = ({ economic, onOpenCosts }) => (
    <Card title={t('economic.byCategory')}>
        {categoryRowsOf(economic).map((row) => (
            <CategoryRow
                key={row.category}
                row={row}

                onPress={() => onOpenCosts({ category: row.category })}
            />
        ))}
        <Notice message={coverageText(economic)} />
    </Card>
);

const useStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm + 2, paddingVertical: SPACE.xs },
    bars: { gap: 2 },
    actual: {
        height: 8,
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: RADIUS.sm,
        backgroundColor: colors.sunken,
    },
    within: { backgroundColor: colors.primaryFill },
    over: { backgroundColor: colors.badFill },
    estimate: { height: 3, borderRadius: RADIUS.sm, backgroundColor: colors.outline },
}));

export default CategoryBreakdown;
