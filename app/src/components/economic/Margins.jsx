import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Figure from '../Figure';
import Row from '../Row';

/** Today's margin beside the forecast, which gets the emphasis: today's flatters a job until its last week. */
const Margins = ({ figures: { margin, forecastMargin }, onPress }) => {
    const styles = useStyles();
    return (
        <Row wrap style={styles.pair}>
            <Figure {...margin} variant="value" style={[styles.box, styles.today]} onPress={() => onPress('margin')} />
            <Figure
                {...forecastMargin}
                variant="value"
                style={[styles.box, styles[forecastMargin.tone]]}
                onPress={() => onPress('forecastMargin')}
            />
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
