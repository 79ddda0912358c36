import { useQuery } from '@tanstack/react-query';
import { billingService } from '../api/billing';
import { keys } from '../api/queryKeys';

// An entitlement runs out without any event, so each screen that shows it reads it again.
export const useEntitlement = () =>
    useQuery({ queryKey: keys.entitlement, queryFn: billingService.getEntitlement, staleTime: 0 });
