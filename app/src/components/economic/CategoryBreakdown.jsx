import { View } from 'react-native';
import { CATEGORY_ICONS } from '../../constants/appearance';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import { categoryTableOf, isSplit } from '../../wording/categories';
import { coverageText } from '../../wording/money';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import Icon from '../primitives/Icon';
import Notice from '../primitives/Notice';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';
import FigureGrid from './FigureGrid';

const Bars = ({ bars: { spent, ordered, plan } }) => {
    const styles = useStyles();
    return (
        <View style={styles.bars}>
            <View style={styles.track}>
                <View style={[styles.spent, { width: `${spent}%` }]} />
                <View style={[styles.ordered, { width: `${ordered}%` }]} />
            </View>
            <View style={[styles.plan, { width: `${plan}%` }]} />
        </View>
    );
};

const CategoryRow = ({ row: { category, name, figures, verdict, bars }, onPress }) => {
    const styles = useStyles();
    const Container = onPress ? Touchable : View;
    return (
        <Container onPress={onPress} style={styles.row}>
            <Row>
                {category && <Icon name={CATEGORY_ICONS[category] ?? CATEGORY_ICONS.other} size={18} />}
                <Row wrap spread style={styles.heading}>
                    <AppText variant="strong">{name}</AppText>
                    {verdict && (
                        <AppText variant="captionStrong" tone={verdict.tone}>
                            {verdict.text}
                        </AppText>
                    )}
                </Row>
                {onPress && <Icon name="chevron-right" tone="muted" size={18} />}
            </Row>
            {bars && <Bars bars={bars} />}
            <FigureGrid figures={figures} />
        </Container>
    );
};

const CategoryBreakdown = ({ economic, onOpenCosts }) => {
    const { rows, total } = categoryTableOf(economic);
    return (
        <Card title={t('economic.byCategory')} role="region" aria-label={t('economic.byCategory')}>
            <Column>
                {rows.map((row) => (
                    <CategoryRow key={row.category} row={row} onPress={() => onOpenCosts({ category: row.category })} />
                ))}
                {rows.length > 1 && <CategoryRow row={total} />}
            </Column>
            {!isSplit(economic) && <Notice message={`${coverageText(economic)} ${t('economic.splitHint')}`} />}
        </Card>
    );
};

const useStyles = themedStyles((colors) => ({
    row: { gap: SPACE.sm, paddingVertical: SPACE.md, borderTopWidth: 1, borderTopColor: colors.border },
    heading: { flex: 1 },
    bars: { gap: 2 },
    track: {
        height: 8,
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: RADIUS.sm,
        backgroundColor: colors.sunken,
    },
    spent: { backgroundColor: colors.primaryFill },
    ordered: { backgroundColor: colors.outline },
    plan: { height: 3, borderRadius: RADIUS.sm, backgroundColor: colors.goodFill },
}));

export default CategoryBreakdown;
