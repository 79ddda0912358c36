import { readerOf, seesEntryKind } from '../../../../domain/withoutAmounts';
import { usePurchase } from '../../hooks/useEntries';
import WithDashboard from '../dashboard/WithDashboard';
import PendingScreen from '../screen/PendingScreen';

/** Gives `children` `{ dashboard, entry, lines, isPartial, query }`: a saved entry and its purchase, once they are there. */
const WithEntry = ({ projectId, entryId, title, children }) => {
    const purchase = usePurchase(projectId, entryId);
    const entry = purchase.data?.lines.find(({ id }) => id === entryId);
    return (
        <WithDashboard withoutAmounts projectId={projectId} title={title}>
            {({ data: dashboard }) =>
                entry && seesEntryKind(readerOf(dashboard), entry.kind) ? (
                    children({ dashboard, entry, query: purchase, ...purchase.data })
                ) : (
                    <PendingScreen query={purchase} title={title} />
                )
            }
        </WithDashboard>
    );
};

export default WithEntry;
