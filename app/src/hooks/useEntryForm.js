import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { isOrder } from '../../../domain/costLines';
import { readEntry, reviseEntry } from '../api/entries';
import { keysStaleAfter } from '../api/queryKeys';
import { t } from '../locales';
import { entryKindUsed } from '../store/settingsSlice';
import { revisionFieldsOf } from '../utils/entryFields';
import { blankTypedEntry, entryRules, typedEntryOf } from '../utils/entryForm';
import { newId } from '../utils/ids';
import { todayInRome } from '../utils/today';
import { useAccountId } from './useAccountId';
import { useRefetch } from './useAction';
import { useCostQuestions } from './useCostQuestions';
import { useFeedback } from './useFeedback';
import { useKnownCosts } from './useKnownCosts';
import { useQueueEntry } from './useQueue';
import { useRevision } from './useRevision';
import { useTypedForm } from './useTypedForm';

// Ids are made with the form, not with the tap, so saving it twice is one entry. The spare is for a deposit's order.
const freshIds = () => ({ id: newId(), spareId: newId() });

/** The form of a new entry (`preset`), a `saved` one with the `lines` of its purchase, or a `rejected` one from the queue. */
export const useEntryForm = ({ project, preset, saved, lines, rejected }) => {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const accountId = useAccountId();
    const lastKind = useSelector((state) => state.settings.lastEntryKinds[accountId]);
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const queueEntry = useQueueEntry(project);
    const revise = useRevision();
    const { teamId, id: projectId } = project;
    // The version the user started from: a live update must not silently become the base of their edit.
    const [opened] = useState(saved);
    const [defaultValues] = useState(() => ({
        ...freshIds(),
        ...(saved || rejected
            ? typedEntryOf(saved ?? rejected)
            : { ...blankTypedEntry(todayInRome()), ...(lastKind && { kind: lastKind }), ...preset }),
    }));
    const costs = useKnownCosts(projectId, lines);
    const othersThan = (typed) => costs.filter(({ id }) => id !== typed.id && id !== typed.spareId);
    const rulesFor = (typed) => entryRules(typed, { project, stored: opened, known: othersThan(typed) });
    const { form, submitWith } = useTypedForm({ defaultValues, rulesFor, teamId });
    const [id, spareId] = useWatch({ control: form.control, name: ['id', 'spareId'] });
    const known = othersThan({ id, spareId });
    const review = useCostQuestions({ form, project, known, saved: opened });

    const store = async (entry) => {
        if (entry.id !== opened?.id) return queueEntry(entry, { isCorrection: entry.id === rejected?.id });
        await revise(opened, entry, {
            fields: revisionFieldsOf(opened.kind, known),
            readLatest: () => readEntry(opened),
            write: (changes) => reviseEntry(opened, changes),
            // Billing an order leaves its version alone.
            readsFirst: isOrder(opened),
        });
        refetch(keysStaleAfter({ type: 'entry.updated', teamId, projectId }));
        return 'sent';
    };
    const saveThen = (next) =>
        submitWith(async (entry) => {
            let outcome;
            for (const line of entry.kind === 'cost' ? await review(entry, spareId) : [entry])
                outcome = await store(line);
            if (!opened) dispatch(entryKindUsed({ accountId, kind: entry.kind }));
            toast(outcome === 'sent' ? t(`entryForm.saved.${entry.kind}`) : t('queue.savedOnDevice'));
            next();
        });

    const startAnother = () => {
        const { kind, date, category, line, direction, people } = form.getValues();
        form.reset({ ...blankTypedEntry(todayInRome()), ...freshIds(), kind, date, category, line, direction, people });
    };

    return { form, rulesFor, known, save: saveThen(navigation.goBack), saveAndAddAnother: saveThen(startAnother) };
};
