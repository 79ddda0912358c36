import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';

const Divider = () => <View style={useStyles().line} />;

const useStyles = themedStyles((colors) => ({ line: { height: 1, backgroundColor: colors.border } }));

export default Divider;
