import { useState } from 'react';
import { showAmount } from '../../../domain/display';
import { COST_CATEGORIES, ENTRY_KINDS } from '../../../domain/vocabulary';
import EntryDetails from '../components/entries/EntryDetails';
import EntryEditor from '../components/entries/EntryEditor';
import WithEntry from '../components/entries/WithEntry';
import WithDashboard from '../components/WithDashboard';
import { useEntryLinks } from '../hooks/useEntries';
import { useQueue } from '../hooks/useQueue';
import { t } from '../locales';
import { typedUnder } from '../utils/costForm';

const SavedEntry = ({ entry, ...purchase }) =>
    useEntryLinks(purchase.dashboard.project).canChange(entry) ? (
        <EntryEditor saved={entry} {...purchase} />
    ) : (
        <EntryDetails entry={entry} {...purchase} />
    );

const presetOf = ({ kind, category }) => ({
    ...(ENTRY_KINDS.includes(kind) && { kind }),
    ...(COST_CATEGORIES.includes(category) && { category }),
});

const presetUnder = (parent, line) => ({
    kind: 'cost',
    ...typedUnder(parent, {}),
    ...(line === 'credit' ? { line } : { actualCents: parent.openCents ? showAmount(parent.openCents) : '' }),
});

const EntryFormScreen = ({ route: { params } }) => {
    const { projectId, entryId, parentId, rejectedId } = params;
    const queue = useQueue();
    // Kept from the first render: saving takes the entry out of the queue.
    const [rejected] = useState(queue.find((item) => item.entry.id === rejectedId && item.rejection)?.entry);
    const title = t('entryForm.title');

    if (entryId || parentId) {
        return (
            <WithEntry projectId={projectId} entryId={entryId ?? parentId} title={title}>
                {({ entry, ...purchase }) =>
                    entryId ? (
                        <SavedEntry entry={entry} {...purchase} />
                    ) : (
                        <EntryEditor preset={presetUnder(entry, params.line)} {...purchase} />
                    )
                }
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
