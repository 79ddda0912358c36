import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import Icon from './Icon';

/** An icon on a disc of its tone: `primary`, `good`, `warn` or `bad`. */
const IconBadge = ({ name, tone = 'primary', size = 40 }) => {
    const colors = useColors();
    return (
        <View
            style={[
                styles.disc,
                { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[`${tone}Soft`] },
            ]}
        >
            <Icon name={name} tone={tone} size={Math.round(size * 0.47)} />
        </View>
    );
};

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });

export default IconBadge;
