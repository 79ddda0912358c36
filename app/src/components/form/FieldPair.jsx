import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/layout';

/** Two fields side by side where each gets `minWidth`, else one under the other. */
const FieldPair = ({ minWidth = 150, children }) => {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.pair}>
            {Children.map(
                children,
                (field) => field && <View style={[styles.field, { flexBasis: minWidth * fontScale }]}>{field}</View>,
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.lg },
    field: { flexGrow: 1, flexShrink: 1 },
});

export default FieldPair;
