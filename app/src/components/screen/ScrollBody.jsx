import { ScrollView } from 'react-native';
import { useScrollProps } from '../../hooks/useScrollProps';
import Column from '../primitives/Column';

/** A Screen's body of cards. */
const ScrollBody = ({ ref, children, ...options }) => (
    <ScrollView ref={ref} {...useScrollProps(options)}>
        <Column gap="md">{children}</Column>
    </ScrollView>
);

export default ScrollBody;
