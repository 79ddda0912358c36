import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { keys } from '../api/queryKeys';
import { feelSuccess } from '../device/haptics';
import { Abandoned } from '../utils/Abandoned';
import { useFeedback } from './useFeedback';
import { useRefetch } from './useRefetch';

/** What every refused write does besides showing its message. The screen under the Paywall keeps its state. */
export const useRefusal = (teamId) => {
    const navigation = useNavigation();
    const refetch = useRefetch();
    return ({ status }) => {
        if (status === 402 || status === 403) refetch([keys.teams, keys.entitlement]);
        if (status === 402) navigation.navigate('Paywall', { teamId });
    };
};

/**
 * A write started by a button. `stale` lists the query keys it outdates; `done` is the toast; writes with the same
 * `scope` run one at a time, in order. Forms use useTypedForm.
 */
export const useAction = (write, { teamId, stale = [], done, onDone, scope } = {}) => {
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const onRefusal = useRefusal(teamId);
    const { mutate, isPending } = useMutation({
        mutationFn: (input) => write(input),
        scope: scope && { id: scope },
        onSuccess: (result, input) => {
            feelSuccess();
            if (done) toast(typeof done === 'function' ? done(input) : done);
            onDone?.(result, input);
            return refetch(stale);
        },
        onError: (error) => {
            if (error instanceof Abandoned) return;
            if (error.status !== 402) toast(error.message);
            onRefusal(error);
        },
    });
    return { run: mutate, isPending };
};
