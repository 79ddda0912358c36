import { useQuery } from '@tanstack/react-query';
import { billingService } from '../api/billing';
import { keys } from '../api/queryKeys';
import { t } from '../locales';
import { useAction } from './useAction';
import { useConfirmedAction } from './useConfirmedAction';
import { useRefetch } from './useRefetch';

// An entitlement runs out without any event, so each screen that shows it reads it again.
export const useEntitlement = () =>
    useQuery({ queryKey: keys.entitlement, queryFn: billingService.getEntitlement, staleTime: 0 });

const isPaid = ({ active, trial }) => active && !trial;

/** `run(call)` takes `startTrial`, `startPurchase` or `restore`. `entitlement` is the one before it. */
export const useActivation = (entitlement, onDone) => {
    const refetch = useRefetch();

    // The screen underneath must know that it may write before it shows again.
    const activate = async (call) => {
        const after = await billingService[call]();
        await refetch([keys.teams, keys.entitlement]);
        if (!after.active) throw new Error(t('billing.nothingActive'));
        const isRestored = isPaid(after) && !isPaid(entitlement);
        if (call === 'restore' && !isRestored) throw new Error(t('errors.nothingToRestore'));
    };
    return useAction(activate, { done: (call) => t(`billing.done.${call}`), onDone });
};

export const useCancellation = () =>
    useConfirmedAction(billingService.cancel, { stale: [keys.entitlement], done: t('billing.cancelled') });
