import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Trend from '../dashboard/Trend';
import AppText from '../primitives/AppText';
import Column from '../primitives/Column';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';

const LONG_VALUE = 15;

/** The margin at completion against its target. Today's follows in small: it flatters a job until its last week. */
const Outlook = ({ figures: { margin, forecastMargin }, trend, onPress }) => {
    const styles = useStyles();
    const { tone } = forecastMargin;
    return (
        <Column>
            <Touchable onPress={() => onPress('forecastMargin')} style={[styles.lead, styles[tone]]}>
                <Row wrap spread>
                    <AppText variant="label">{forecastMargin.label}</AppText>
                    <AppText variant="caption" tone="muted">
                        {forecastMargin.caption}
                    </AppText>
                </Row>
                <AppText
                    variant={forecastMargin.value.length > LONG_VALUE ? 'value' : 'display'}
                    tone={tone}
                    maxFontSizeMultiplier={1.3}
                >
                    {forecastMargin.value}
                </AppText>
                <AppText variant="strong" tone={tone}>
                    {forecastMargin.verdict}
                </AppText>
                <Trend name="economic" trend={trend} />
            </Touchable>
            <Touchable onPress={() => onPress('margin')} style={styles.today}>
                <AppText tone="muted">{margin.label}</AppText>
                <AppText variant="strong" tone={margin.tone}>
                    {`${margin.value} (${margin.share})`}
                </AppText>
            </Touchable>
        </Column>
    );
};

const useStyles = themedStyles((colors) => ({
    lead: { gap: 2, padding: SPACE.md, borderRadius: RADIUS.md },
    today: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: SPACE.sm,
        paddingVertical: SPACE.sm,
        marginBottom: -SPACE.sm,
    },
    good: { backgroundColor: colors.goodSoft },
    primary: { backgroundColor: colors.primarySoft },
    warn: { backgroundColor: colors.warnSoft },
    bad: { backgroundColor: colors.badSoft },
}));

export default Outlook;
