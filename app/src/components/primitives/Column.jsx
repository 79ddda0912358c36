import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';

/** Children one under another. `gap` names a spacing; `fill` takes the free width of a row. */
const Column = ({ gap, fill, style, ...viewProps }) => (
    <View style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} {...viewProps} />
);

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Column;
