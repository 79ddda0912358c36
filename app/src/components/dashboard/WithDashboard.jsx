import { readerOf } from '../../../../domain/withoutAmounts';
import { useDashboard } from '../../hooks/useProject';
import PendingScreen from '../screen/PendingScreen';

/**
 * Gives `children` the project's dashboard query once it has data, and stands in for the screen until then.
 * A member who sees no money gets only the screens that say they work `withoutAmounts`.
 */
const WithDashboard = ({ projectId, withoutAmounts, children, ...screenProps }) => {
    const query = useDashboard(projectId);
    const isShown = query.data && (withoutAmounts || readerOf(query.data).seesAmounts);
    return isShown ? children(query) : <PendingScreen query={query} isGone={Boolean(query.data)} {...screenProps} />;
};

export default WithDashboard;
