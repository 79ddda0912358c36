import { StyleSheet } from 'react-native';
import Figure from '../Figure';
import Row from '../Row';

/** Figures two to a line, so that those of one row stand above those of the next. */
const FigureGrid = ({ figures }) => (
    <Row wrap top>
        {figures.map((figure) => (
            <Figure key={figure.label} variant="label" style={styles.figure} {...figure} />
        ))}
    </Row>
);

const styles = StyleSheet.create({ figure: { flexGrow: 0, minWidth: '47%' } });

export default FigureGrid;
