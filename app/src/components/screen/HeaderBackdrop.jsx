import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Gradient from '../primitives/Gradient';

const BUBBLES = [
    { width: 150, height: 150, top: -55, right: -35 },
    { width: 90, height: 90, top: 30, left: -35 },
    { width: 56, height: 56, top: 85, right: 60 },
];

const HeaderBackdrop = ({ square }) => {
    const styles = useStyles();
    return (
        <Gradient name="headerGradient" style={[styles.backdrop, !square && styles.rounded]}>
            {BUBBLES.map((place) => (
                <View key={place.width} style={[styles.bubble, place]} />
            ))}
        </Gradient>
    );
};

const useStyles = themedStyles((colors) => ({
    backdrop: { overflow: 'hidden' },
    rounded: { borderBottomLeftRadius: RADIUS.header, borderBottomRightRadius: RADIUS.header },
    bubble: { position: 'absolute', borderRadius: RADIUS.round, backgroundColor: colors.gradientBubble },
}));

export default HeaderBackdrop;
