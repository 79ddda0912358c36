import { useState } from 'react';
import { showAmount } from '../../../domain/display';
import { ENTRY_KINDS } from '../../../domain/entryKinds';
import { COST_CATEGORIES } from '../../../domain/vocabulary';
import WithDashboard from '../components/dashboard/WithDashboard';
import EntryDetails from '../components/entries/EntryDetails';
import EntryEditor from '../components/entries/EntryEditor';
import QueuedEntryDetails from '../components/entries/QueuedEntryDetails';
import WithEntry from '../components/entries/WithEntry';
import GoneCard from '../components/screen/GoneCard';
import PendingScreen from '../components/screen/PendingScreen';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import { typedUnder } from '../entryKinds/costForm';
import { useEntryLinks } from '../hooks/useEntries';
import { useDashboard } from '../hooks/useProject';
import { useQueue } from '../hooks/useQueue';
import { t } from '../locales';
import { isStranded } from '../store/queueChanges';

const SavedEntry = ({ entry, ...purchase }) =>
    useEntryLinks(purchase.dashboard.project).canChange(entry) ? (
        <EntryEditor saved={entry} {...purchase} />
    ) : (
        <EntryDetails entry={entry} {...purchase} />
    );

const UnsentEntry = ({ projectId, id, title }) => {
    // Kept from the first render: the entry may be sent, and leave the queue, at any moment.
    const [item] = useState(useQueue().find(({ entry, isRemoval }) => entry.id === id && !isRemoval));
    const query = useDashboard(item?.projectId ?? projectId);
    if (!item) {
        return (
            <Screen title={title}>
                <ScrollBody>
                    <GoneCard icon="upload-cloud" title={t('queue.left')} hint={t('queue.leftHint')} />
                </ScrollBody>
            </Screen>
        );
    }
    if (isStranded(item)) return <QueuedEntryDetails item={item} />;
    if (query.data) return <EntryEditor dashboard={query.data} queued={item} />;
    return query.isLoading ? <PendingScreen query={query} title={title} /> : <QueuedEntryDetails item={item} />;
};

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
    const { projectId, entryId, parentId, queuedId } = params;
    const title = t('entryForm.title');

    if (queuedId) return <UnsentEntry projectId={projectId} id={queuedId} title={title} />;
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
        <WithDashboard withoutAmounts projectId={projectId} title={title}>
            {(query) => <EntryEditor dashboard={query.data} preset={presetOf(params)} />}
        </WithDashboard>
    );
};

export default EntryFormScreen;
