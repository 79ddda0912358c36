import { View } from 'react-native';
import { showEuro } from '../../../../domain/display';
import { worstFirst } from '../../../../domain/kpis/economic';
import { COST_CATEGORY_NAMES } from '../../../../domain/vocabulary';
import { CATEGORY_ICONS } from '../../constants/appearance';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import { coverageText, varianceText } from '../../utils/economicText';
import { joinDetails } from '../../utils/entryText';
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
    row: { category, actualCents, estimatedCents, expectedCents, varianceCents },
    largestCents,
    onPress,
}) => {
    const styles = useStyles();
    const widthOf = (cents) => ({ width: `${(Math.max(0, cents) / largestCents) * 100}%` });
    return (
        <Touchable onPress={onPress} style={styles.row}>
            <IconBadge name={CATEGORY_ICONS[category]} size={36} />
            <Column fill gap="xs">
                <Row wrap spread>
                    <AppText variant="strong">{COST_CATEGORY_NAMES[category]}</AppText>
                    <AppText variant="strong">{showEuro(actualCents)}</AppText>
                </Row>
                <View style={styles.bars}>
                    <View style={[styles.bar, varianceCents > 0 ? styles.over : styles.actual, widthOf(actualCents)]} />
                    <View style={[styles.bar, styles.estimate, widthOf(estimatedCents)]} />
                </View>
                <Column>
                    <AppText variant="caption" tone="muted">
                        {joinDetails([
                            t('economic.estimateOf', { amount: showEuro(estimatedCents) }),
                            expectedCents > 0 && t('economic.orderedOf', { amount: showEuro(expectedCents) }),
                        ])}
                    </AppText>
                    <AppText variant="captionStrong" tone={VARIANCE_TONES[Math.sign(varianceCents)]}>
                        {varianceText(varianceCents)}
                    </AppText>
                </Column>
            </Column>
            <Icon name="chevron-right" tone="muted" size={18} />
        </Touchable>
    );
};

const CategoryBreakdown = ({ economic, onOpenCosts }) => {
    const rows = worstFirst(economic.byCategory).filter(
        (row) => row.actualCents || row.estimatedCents || row.expectedCents,
    );
    const largestCents = Math.max(1, ...rows.flatMap((row) => [row.actualCents, row.estimatedCents]));
    return (
        <Card title={t('economic.byCategory')}>
            {rows.map((row) => (
                <CategoryRow
                    key={row.category}
                    row={row}
                    largestCents={largestCents}
                    onPress={() => onOpenCosts({ category: row.category })}
                />
            ))}
            <Notice message={coverageText(economic)} />
        </Card>
    );
};

const useStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm + 2, paddingVertical: SPACE.xs },
    bars: { gap: 2 },
    bar: { height: 8, borderRadius: RADIUS.sm },
    actual: { backgroundColor: colors.primaryFill },
    over: { backgroundColor: colors.badFill },
    estimate: { height: 4, backgroundColor: colors.outline },
}));

export default CategoryBreakdown;
