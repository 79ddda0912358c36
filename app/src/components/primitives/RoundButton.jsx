import { RADIUS, SIZE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

/** An icon alone, so it needs its `label`. With `glass` it is the header's translucent button. */
const RoundButton = ({ icon, tone = 'muted', glass, ...touchableProps }) => {
    const styles = useStyles();
    return (
        <Touchable style={[styles.button, glass && styles.glass]} {...touchableProps}>
            <Icon name={icon} tone={glass ? 'onGradient' : tone} />
        </Touchable>
    );
};

const useStyles = themedStyles((colors) => ({
    button: {
        width: SIZE.touch,
        height: SIZE.touch,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.round,
    },
    glass: { backgroundColor: colors.gradientGlass, borderWidth: 1, borderColor: colors.gradientGlass },
}));

export default RoundButton;
