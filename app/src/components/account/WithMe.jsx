import { useMe } from '../../hooks/useMe';
import PendingScreen from '../screen/PendingScreen';

/** Gives `children` the signed-in account, and stands in for the screen until it is known. */
const WithMe = ({ title, children }) => {
    const query = useMe();
    return query.data ? children(query.data) : <PendingScreen query={query} title={title} />;
};

export default WithMe;
