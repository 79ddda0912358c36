import { StyleSheet } from 'react-native';
import Figure from '../primitives/Figure';
import Row from '../primitives/Row';

/** Figures two to a line, or three if that is all, so that those of one row stand above those of the next. */
const FigureGrid = ({ figures }) => (
    <Row wrap top>
        {figures.map((figure) => (
            <Figure
                key={figure.label}
                variant="label"
                style={figures.length === 3 ? styles.third : styles.half}
                {...figure}
            />
        ))}
    </Row>
);

const styles = StyleSheet.create({ half: { flexGrow: 0, minWidth: '47%' }, third: { flexGrow: 0, minWidth: '30%' } });

export default FigureGrid;
