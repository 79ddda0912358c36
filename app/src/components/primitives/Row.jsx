import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';

/** Children side by side. `gap` names a spacing; `spread` pushes them apart; `wrap` lets them take a new line. */
const Row = ({ gap = 'sm', spread, wrap, top, style, ...viewProps }) => (
    <View
        style={[
            styles.row,
            { columnGap: SPACE[gap] },
            spread && styles.spread,
            wrap && styles.wrap,
            top && styles.top,
            style,
        ]}
        {...viewProps}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
    wrap: { flexWrap: 'wrap', rowGap: SPACE.xs },
    top: { alignItems: 'flex-start' },
});

export default Row;
