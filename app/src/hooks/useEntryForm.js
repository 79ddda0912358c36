import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { isOrder } from '../../../domain/costLines';
import { ENTRY_KINDS } from '../../../domain/entryKinds';
import { changesBetween } from '../../../domain/records';
import { readerOf, seesEntryKind } from '../../../domain/withoutAmounts';
import { readEntry, reviseEntry } from '../api/entries';
import { keysStaleAfter } from '../api/queryKeys';
import { kindText } from '../entryKinds';
import { blankTypedEntry, entryRules, typedEntryOf } from '../forms/entryForm';
import { revisionFieldsOf } from '../forms/entryRevision';
import { t } from '../locales';
import { entryKindUsed } from '../store/settingsSlice';
import { newId } from '../utils/ids';
import { todayInRome } from '../utils/today';
import { cleanTyped } from '../utils/typedValues';
import { useAccountId } from './useAccountId';
import { useCostQuestions } from './useCostQuestions';
import { useFeedback } from './useFeedback';
import { useKnownCosts } from './useKnownCosts';
import { currentQueueDelay, useQueueEntry } from './useQueue';
import { useRefetch } from './useRefetch';
import { useRevision } from './useRevision';
import { useEntryDoubts } from './useSaveQuestion';
import { useTypedForm } from './useTypedForm';

// Ids are made with the form, not with the tap, so saving it twice is one entry. The spare is for a deposit's order.
const freshIds = () => ({ id: newId(), spareId: newId() });

const OUTCOME_TEXTS = {
    sent: (entry) => (isOrder(entry) ? t('entryForm.savedOrder') : kindText(entry.kind, 'saved')),
    pending: () => `${t('queue.savedOnDevice')} ${t(`queue.delays.${currentQueueDelay()}`)}`,
    unchanged: () => t('form.unchanged'),
};

/** The form of a new entry (`preset`), a `saved` one with the `lines` of its purchase, or a `queued` item. */
export const useEntryForm = ({ dashboard, preset, saved, lines, queued }) => {
    const { project } = dashboard;
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const accountId = useAccountId();
    const lastKind = useSelector((state) => state.settings.lastEntryKinds[accountId]);
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const queueEntry = useQueueEntry(project, queued);
    const revise = useRevision();
    const { teamId, id: projectId } = project;
    // The version the user started from: a live update must not silently become the base of their edit.
    const [opened] = useState(saved);
    const before = opened ?? queued?.entry;
    const kinds = ENTRY_KINDS.filter((kind) => seesEntryKind(readerOf(dashboard), kind));
    const firstKind = [preset?.kind, lastKind, ...kinds].find((kind) => kinds.includes(kind));
    const [defaultValues] = useState(() => ({
        ...freshIds(),
        ...(before ? typedEntryOf(before) : { ...blankTypedEntry(todayInRome()), ...preset, kind: firstKind }),
    }));
    const costs = useKnownCosts(projectId, kinds.includes('cost'), lines);
    const othersThan = (typed) => costs.filter(({ id }) => id !== typed.id && id !== typed.spareId);
    const rulesFor = (typed) => entryRules(typed, { project, stored: opened, known: othersThan(typed) });
    const { form, submitWith } = useTypedForm({ defaultValues, rulesFor, teamId });
    const [id, spareId] = useWatch({ control: form.control, name: ['id', 'spareId'] });
    const known = othersThan({ id, spareId });
    const review = useCostQuestions({ form, project, known, saved: before });
    const askIfMeant = useEntryDoubts(dashboard, opened);

    const store = async (entry, untouched) => {
        if (entry.id !== opened?.id) return queueEntry(entry);
        // A field cannot show every stored value exactly, so only what the user has changed is a change.
        const stored = await revise(opened, changesBetween(untouched, entry), {
            fields: revisionFieldsOf(opened.kind, known),
            readLatest: () => readEntry(opened),
            write: (changes) => reviseEntry(opened, changes),
            // Billing an order leaves its version alone.
            readsFirst: isOrder(opened),
        });
        if (stored === opened) return 'unchanged';
        refetch(keysStaleAfter({ type: 'entry.updated', teamId, projectId }));
        return 'sent';
    };
    const saveThen = (next) =>
        submitWith(async (entry) => {
            const untouched = (before && cleanTyped(defaultValues, rulesFor(defaultValues)).value) ?? {};
            await askIfMeant(entry, untouched);
            let outcome;
            for (const line of entry.kind === 'cost' ? await review(entry, spareId) : [entry])
                outcome = await store(line, untouched);
            if (!before) dispatch(entryKindUsed({ accountId, kind: entry.kind }));
            toast(OUTCOME_TEXTS[outcome](entry));
            next();
        });

    const startAnother = () => {
        const { kind, date, category, line, direction, people } = form.getValues();
        form.reset({ ...blankTypedEntry(todayInRome()), ...freshIds(), kind, date, category, line, direction, people });
    };

    return {
        form,
        rulesFor,
        kinds,
        known,
        save: saveThen(navigation.goBack),
        saveAndAddAnother: saveThen(startAnother),
    };
};
