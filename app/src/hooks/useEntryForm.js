import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { removeEntry, reviseEntry } from '../api/entries';
import { keysStaleAfter } from '../api/queryKeys';
import { t } from '../locales';
import { blankTypedEntry, entryRules, typedEntryOf } from '../utils/entryForm';
import { describeEntry } from '../utils/entryText';
import { newId } from '../utils/ids';
import { questionFrom } from '../utils/questions';
import { todayInRome } from '../utils/today';
import { changesBetween } from '../utils/typedValues';
import { useRefetch } from './useAction';
import { useConfirmedAction } from './useConfirmedAction';
import { useFeedback } from './useFeedback';
import { useQueueEntry } from './useQueue';
import { useTypedForm } from './useTypedForm';

/** The form of a new entry (`preset`), a `saved` one, or a `rejected` one from the queue. */
export const useEntryForm = ({ project, preset, saved, rejected }) => {
    const navigation = useNavigation();
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const queueEntry = useQueueEntry(project);
    const { teamId } = project;
    const stale = keysStaleAfter({ type: 'entry.updated', teamId, projectId: project.id });
    const [opened] = useState(saved);
    // The id is made with the form, not with the tap, so saving it twice is one entry.
    const [defaultValues] = useState(() =>
        saved || rejected
            ? typedEntryOf(saved ?? rejected)
            : { ...blankTypedEntry(todayInRome()), id: newId(), ...preset },
    );
    const rulesFor = (typed) => entryRules(typed, { project, stored: opened });
    const { form, submitWith } = useTypedForm({ defaultValues, rulesFor, teamId });

    const store = async (entry) => {
        if (!saved) return queueEntry(entry, { isCorrection: Boolean(rejected) });
        await reviseEntry(saved, changesBetween(opened, entry));
        refetch(stale);
        return 'sent';
    };
    const saveThen = (next) =>
        submitWith(async (entry) => {
            const outcome = await store(entry);
            toast(outcome === 'sent' ? t(`entryForm.saved.${entry.kind}`) : t('queue.savedOnDevice'));
            next();
        });

    const startAnother = () => {
        const { kind, date, category, line, direction } = form.getValues();
        form.reset({ ...blankTypedEntry(todayInRome()), id: newId(), kind, date, category, line, direction });
    };

    const removal = useConfirmedAction(() => removeEntry(saved), {
        teamId,
        stale,
        done: t('entryForm.deleted'),
        onDone: navigation.goBack,
    });
    const askToDelete = () =>
        removal.ask({ ...questionFrom('deleteEntry', { entry: describeEntry(saved) }), icon: 'trash-2' });

    return {
        form,
        rulesFor,
        save: saveThen(navigation.goBack),
        saveAndAddAnother: saveThen(startAnother),
        askToDelete,
        isDeleting: removal.isPending,
    };
};
