import { useEntry } from '../../hooks/useEntries';
import PendingScreen from '../PendingScreen';
import WithDashboard from '../WithDashboard';

/** Gives `children` the project's dashboard and one of its saved entries, once both are there. */
const WithEntry = ({ projectId, entryId, title, children }) => {
    const entry = useEntry(projectId, entryId);
    return (
        <WithDashboard projectId={projectId} title={title}>
            {(query) => (entry.data ? children(query.data, entry.data) : <PendingScreen query={entry} title={title} />)}
        </WithDashboard>
    );
};

export default WithEntry;
