import { View } from 'react-native';
import { showEuro, showPercent, withSign } from '../../../../domain/display';
import { HEALTH_LOOK } from '../../constants/appearance';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useAccess } from '../../hooks/useAccess';
import { useSummary } from '../../hooks/useProjects';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Chip from '../primitives/Chip';
import Icon from '../primitives/Icon';
import Pill from '../primitives/Pill';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';
import FirmActions from './FirmActions';

const LONG_VALUE = 13;

// A figure below zero leads to the jobs that pull it down. Otherwise it leads to all, each with its share.
const FIGURES = [
    { figure: 'forecastMarginCents', icon: 'trending-up' },
    { figure: 'gapCents', icon: 'target', whenNegative: 'below_target' },
    { figure: 'revenueCents', icon: 'briefcase' },
    { figure: 'balanceCents', icon: 'credit-card', whenNegative: 'negative_cash' },
];

const Statistic = ({ figure, icon, summary, selected, onPress }) => {
    const styles = useStyles();
    const cents = summary?.[figure] ?? null;
    const value = figure === 'gapCents' ? withSign(cents, showEuro) : showEuro(cents);
    const isLong = value.length > LONG_VALUE;
    const tone = cents < 0 ? 'bad' : 'primary';
    return (
        <Touchable
            aria-pressed={selected}
            onPress={onPress}
            style={[styles.statistic, !isLong && styles.half, selected && styles.selected]}
        >
            <Row spread gap="xs">
                <AppText variant="caption" tone="muted">
                    {t(`summary.captions.${figure}`, { share: showPercent(summary?.forecastMarginPct ?? null) })}
                </AppText>
                <Icon name={icon} size={15} tone={tone} />
            </Row>
            <AppText variant={isLong ? 'strong' : 'heading'} tone={tone} maxFontSizeMultiplier={1.5}>
                {value}
            </AppText>
        </Touchable>
    );
};

/** The jobs that the user sees, added up. It has its full height before its figures, so the list never shifts. */
const FirmSummary = ({ teamId, focus, onFocus }) => {
    const styles = useStyles();
    const summary = useSummary(teamId).data;
    const seesAmounts = useAccess(teamId).can('amounts.read');
    const toggle = (figure, only) => onFocus(focus?.figure === figure ? undefined : { figure, only });
    const look = HEALTH_LOOK[summary?.attentionCount > 0 ? 'at_risk' : 'on_track'];

    return (
        <>
            <Card gap="xs" role="region" aria-label={t('summary.title')} style={styles.card}>
                <Row wrap spread style={styles.heading}>
                    <AppText variant="heading">
                        {summary ? t('teams.projectCount', { count: summary.projectCount }) : t('summary.title')}
                    </AppText>
                    {summary && (
                        <Touchable
                            aria-pressed={focus?.only === 'attention'}
                            onPress={() => toggle('attentionCount', 'attention')}
                            style={styles.attention}
                        >
                            <Pill {...look} label={t('summary.attention', { count: summary.attentionCount })} />
                        </Touchable>
                    )}
                </Row>
                {seesAmounts && (
                    <>
                        <View style={styles.grid}>
                            {FIGURES.map(({ figure, icon, whenNegative }) => (
                                <Statistic
                                    key={figure}
                                    figure={figure}
                                    icon={icon}
                                    summary={summary}
                                    selected={focus?.figure === figure}
                                    onPress={() => toggle(figure, summary?.[figure] < 0 ? whenNegative : undefined)}
                                />
                            ))}
                        </View>
                        <FirmActions teamId={teamId} />
                    </>
                )}
            </Card>
            {focus?.only && (
                <Row>
                    <Chip
                        selected
                        text={t(`summary.focuses.${focus.only}`)}
                        label={t('summary.showAll', { focus: t(`summary.focuses.${focus.only}`) })}
                        trailingIcon="x"
                        onPress={() => onFocus(undefined)}
                    />
                </Row>
            )}
        </>
    );
};

const useStyles = themedStyles((colors) => ({
    card: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
    heading: { minHeight: SIZE.touch, alignContent: 'center', paddingLeft: SPACE.xs },
    attention: { justifyContent: 'center' },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    statistic: {
        flexGrow: 1,
        minWidth: '48%',
        paddingHorizontal: SPACE.sm,
        paddingVertical: SPACE.xs + 2,
        borderRadius: RADIUS.md,
        borderWidth: 2,
        borderColor: colors.sunken,
        backgroundColor: colors.sunken,
    },
    half: { flexBasis: '48%' },
    selected: { borderColor: colors.primaryFill },
}));

export default FirmSummary;
