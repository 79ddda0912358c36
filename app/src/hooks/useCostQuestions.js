import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { likelyOrdersOf, lookalikeOf, looksLikeDeposit } from '../../../domain/costChecks';
import { faceAmountOf, isOrder, quoteOf } from '../../../domain/costLines';
import { showEuro } from '../../../domain/display';
import { listEntries } from '../api/entries';
import { keys } from '../api/queryKeys';
import { describeEntry } from '../entryKinds';
import { costTitleOf } from '../entryKinds/cost';
import { NO_PARENT, typedUnder } from '../entryKinds/costForm';
import { t } from '../locales';
import { Abandoned } from '../utils/Abandoned';
import { questionFrom } from '../wording/questions';
import { useDebounced } from './useDebounced';
import { useSaveQuestion } from './useSaveQuestion';

const ORDERS_ASKED_ABOUT = 3;

/** The device holds only the latest costs, so an older one with this number is looked for while the user types. */
const useCostsNumbered = (projectId, control) => {
    const q = useDebounced(useWatch({ control, name: 'documentNumber' }).trim());
    const filter = { kind: 'cost', q };
    const queryKey = [...keys.entries(projectId), 'numbered', q];
    const query = useQuery({ queryKey, queryFn: () => listEntries(projectId, filter), enabled: q !== '', gcTime: 0 });
    return query.data?.items ?? [];
};

/** As a deposit, an invoice under its estimate leaves the rest on order; a partial order just loses the quote. */
const asDeposit = (cost, orderId) => {
    if (cost.final) return [{ ...cost, final: false }];
    if (isOrder(cost)) return [{ ...cost, quotedCents: null }];
    const order = { ...cost, id: orderId, actualCents: 0, quotedCents: cost.estimatedCents, documentNumber: '' };
    return [order, { ...cost, parentId: orderId, estimatedCents: null }];
};

/**
 * Gives `review(cost, spareId)`, which asks about whatever would make the figures wrong, and resolves to the lines to
 * save: the cost, perhaps after an order with that id. It throws Abandoned when the user goes back to the form.
 */
export const useCostQuestions = ({ form, project, known, saved }) => {
    const ask = useSaveQuestion();
    const numbered = useCostsNumbered(project.id, form.control);

    const askIfRepeated = (cost) => {
        const twin = lookalikeOf(cost, [...known, ...numbered.filter(({ id }) => id !== cost.id)]);
        return twin && ask({ ...questionFrom('repeatedCost', { entry: describeEntry(twin) }), icon: 'copy' });
    };

    const askIfOrdered = async (cost) => {
        const orders = form.getValues('parentId') ? [] : likelyOrdersOf(cost, known).slice(0, ORDERS_ASKED_ABOUT);
        if (orders.length === 0) return;
        const choiceOf = (order) => ({
            value: order.id,
            label: t('link.yesOf', { order: costTitleOf(order), amount: showEuro(order.purchase.expectedCents) }),
        });
        const choices = [...orders.map(choiceOf), { value: NO_PARENT, label: t('link.noApart') }];
        const answer = await ask({ title: t('link.question'), message: t('link.why'), icon: 'link', choices });
        const order = orders.find(({ id }) => id === answer);
        const typed = order ? typedUnder(order, form.getValues()) : { parentId: NO_PARENT };
        for (const [name, value] of Object.entries(typed)) form.setValue(name, value, { shouldDirty: true });
        // Back in the form, the user sees whether it closes the order.
        if (order) throw new Abandoned();
    };

    const askIfDeposit = async (cost, spareId) => {
        // Whoever has just tapped "Saldo", or saved it like this before, has answered already.
        const isSettled = (cost.final && !saved?.final) || (saved && looksLikeDeposit(saved, known));
        if (isSettled || !looksLikeDeposit(cost, known)) return [cost];
        const words = `deposit.${cost.final ? 'final' : isOrder(cost) ? 'order' : 'invoice'}`;
        const amounts = { amount: showEuro(faceAmountOf(cost)), estimate: showEuro(quoteOf(cost)) };
        const answer = await ask({
            title: t('deposit.title'),
            message: t(`${words}.message`, amounts),
            choices: ['yes', 'no'].map((value) => ({ value, label: t(`${words}.${value}`) })),
        });
        return answer === 'yes' ? asDeposit(cost, spareId) : [cost];
    };

    return async (cost, spareId) => {
        if (!saved) await askIfRepeated(cost);
        await askIfOrdered(cost);
        return askIfDeposit(cost, spareId);
    };
};
