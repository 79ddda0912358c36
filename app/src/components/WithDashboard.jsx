import { useDashboard } from '../hooks/useProject';
import PendingScreen from './PendingScreen';

/** Gives `children` the project's dashboard query once it has data, and stands in for the screen until then. */
const WithDashboard = ({ projectId, children, ...screenProps }) => {
    const query = useDashboard(projectId);
    return query.data ? children(query) : <PendingScreen query={query} {...screenProps} />;
};

export default WithDashboard;
