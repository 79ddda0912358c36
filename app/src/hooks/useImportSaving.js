import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { addImport, readImportEffect } from '../api/imports';
import { keys } from '../api/queryKeys';
import { costOfRow, draftAfterSaving, withChoice } from '../imports/draft';
import { t } from '../locales';
import { Abandoned } from '../utils/Abandoned';
import { importNameOf } from '../wording/importRows';
import { counted } from '../wording/importTotals';
import { useFeedback } from './useFeedback';
import { UNSTORED_QUERY } from './useImportReview';
import { staleAfterImport } from './usePastImports';
import { useRefetch } from './useRefetch';
import { useTypedForm } from './useTypedForm';

// A save that got no answer is sent again as it was: by now its rows may look like duplicates of themselves.
const rowsToSave = ({ draft: { sent }, rows, groups }) => {
    const sentKeys = new Set(sent?.keys);
    return sent ? rows.filter(({ key }) => sentKeys.has(key)) : groups.ready;
};

/** The effect of a review's ready rows on their jobs, and their saving. */
export const useImportSaving = (review) => {
    const { teamId, draft, change } = review;
    const navigation = useNavigation();
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const { form, submitWith } = useTypedForm({ defaultValues: {}, rulesFor: () => ({ validate: Object }), teamId });
    const rows = rowsToSave(review);

    const backToReview = (message) => {
        refetch([keys.imports(teamId)]);
        toast(message);
        navigation.popTo('ImportReview', { teamId });
    };

    /** Whether the server refused one row, which then waits in the review to be corrected. */
    const sendsRowBack = ({ fields }) => {
        const [[path, fault] = ['']] = Object.entries(fields ?? {});
        const row = rows[path.split('.')[1]];
        if (!row) return false;
        change((latest) => withChoice(latest, [row.key], { fault }));
        backToReview(t('imports.save.rowRefused'));
        return true;
    };

    const effect = useQuery({
        // Outside the team's keys: read again after the save, it would find its own rows stored.
        queryKey: ['importEffect', draft.id],
        queryFn: () =>
            readImportEffect(teamId, rows.map(costOfRow)).catch((error) => {
                sendsRowBack(error);
                throw error;
            }),
        enabled: !draft.sent && !form.formState.isSubmitted && !form.formState.isSubmitting,
        ...UNSTORED_QUERY,
    });

    const onFailure = (error) => {
        if (error.isRetryable) throw error;
        change((latest) => ({ ...latest, sent: null }));
        if (error.code === 'stale_version') backToReview(t('imports.save.overtaken'));
        else if (!sendsRowBack(error)) throw error;
        throw new Abandoned();
    };

    const save = submitWith(async () => {
        const sent = draft.sent ?? {
            keys: rows.map(({ key }) => key),
            version: review.version,
            rest: draftAfterSaving(draft, review.rows, rows),
        };
        await change((latest) => ({ ...latest, sent }));
        const body = {
            id: draft.id,
            name: importNameOf(draft.names),
            version: sent.version,
            rows: rows.map(costOfRow),
        };
        const { rowCount, undoneAt } = await addImport(teamId, body).catch(onFailure);
        change(() => sent.rest);
        refetch(staleAfterImport(teamId));
        toast(undoneAt ? t('imports.save.alreadyUndone') : counted('save.done', rowCount));
        navigation.popTo(sent.rest ? 'ImportReview' : 'Import', { teamId }, { merge: true });
    });

    return { form, rows, effect, save };
};
