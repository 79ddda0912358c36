import { useState } from 'react';
import { COST_CATEGORIES, ENTRY_KINDS } from '../../../domain/vocabulary';
import EntryDetails from '../components/entries/EntryDetails';
import EntryEditor from '../components/entries/EntryEditor';
import WithEntry from '../components/entries/WithEntry';
import WithDashboard from '../components/WithDashboard';
import { useEntryLinks } from '../hooks/useEntries';
import { useQueue } from '../hooks/useQueue';
import { t } from '../locales';

const SavedEntry = ({ dashboard, entry }) =>
    useEntryLinks(dashboard.project).canChange(entry) ? (
        <EntryEditor dashboard={dashboard} saved={entry} />
    ) : (
        <EntryDetails dashboard={dashboard} entry={entry} />
    );

const presetOf = ({ kind, category }) => ({
    ...(ENTRY_KINDS.includes(kind) && { kind }),
    ...(COST_CATEGORIES.includes(category) && { category }),
});

const EntryFormScreen = ({ route: { params } }) => {
    const { projectId, entryId, rejectedId } = params;
    const queue = useQueue();
    // Kept from the first render: saving takes the entry out of the queue.
    const [rejected] = useState(queue.find((item) => item.entry.id === rejectedId && item.rejection)?.entry);
    const title = t('entryForm.title');

    if (entryId) {
        return (
            <WithEntry projectId={projectId} entryId={entryId} title={title}>
                {(dashboard, entry) => <SavedEntry dashboard={dashboard} entry={entry} />}
            </WithEntry>
        );
    }
    return (
        <WithDashboard projectId={projectId} title={title}>
            {(query) => <EntryEditor dashboard={query.data} preset={presetOf(params)} rejected={rejected} />}
        </WithDashboard>
    );
};

export default EntryFormScreen;
