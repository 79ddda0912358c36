import { isBelowMinimumMargin } from '../../../../domain/kpis/economic';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Figure from '../Figure';
import Row from '../Row';

const forecastToneOf = (project, { forecastMarginCents }) => {
    if (forecastMarginCents < 0) return 'bad';
    return isBelowMinimumMargin(project, forecastMarginCents) ? 'warn' : 'primary';
};

/** Today's margin beside the forecast, which gets the emphasis: today's flatters a job until its last week. */
const Margins = ({ dashboard: { project, kpis }, figures, onPress }) => {
    const styles = useStyles();
    const tone = forecastToneOf(project, kpis.economic);
    const propsOf = (name) => {
        const { label, value, caption } = figures[name];
        return { label, value, caption, variant: 'value', onPress: () => onPress(name) };
    };
    return (
        <Row wrap style={styles.pair}>
            <Figure
                {...propsOf('margin')}
                tone={kpis.economic.marginCents < 0 ? 'bad' : 'text'}
                style={[styles.box, styles.today]}
            />
            <Figure {...propsOf('forecastMargin')} tone={tone} style={[styles.box, styles[tone]]} />
        </Row>
    );
};

const useStyles = themedStyles((colors) => ({
    pair: { rowGap: SPACE.sm },
    box: { padding: SPACE.sm + 2, borderRadius: RADIUS.md },
    today: { backgroundColor: colors.sunken },
    primary: { backgroundColor: colors.primarySoft },
    warn: { backgroundColor: colors.warnSoft },
    bad: { backgroundColor: colors.badSoft },
}));

export default Margins;
