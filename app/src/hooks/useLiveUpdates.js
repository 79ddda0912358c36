import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { may } from '../../../domain/permissions';
import { isSame, pick } from '../../../domain/records';
import { sendEntry } from '../api/entries';
import { forgetProjects, forgetUnseen, refetchUnder } from '../api/queryCache';
import { keys, keysStaleAfter } from '../api/queryKeys';
import { createRefetchBatcher } from '../api/refetchBatcher';
import { keepSocketOpen, serverEvents } from '../api/socket';
import { discardPrivateFiles } from '../device/privateFiles';
import { catchUpQueue, store } from '../store';
import { startQueueSender } from '../store/queueSender';
import { useTeams } from './useTeams';

const useSocket = (accountId) => {
    const queryClient = useQueryClient();
    useEffect(() => {
        const batcher = createRefetchBatcher((queryKeys) => refetchUnder(queryClient, queryKeys));
        const unsubscribe = serverEvents.subscribe((event) => {
            if (event.type === 'socket.opened') queryClient.invalidateQueries();
            else if (event.type === 'access.changed') forgetUnseen(queryClient);
            else batcher.add(keysStaleAfter(event));
            if (event.isOwn) batcher.hurry(keys.project(event.projectId));
        });
        const closeSocket = keepSocketOpen(accountId);
        return () => {
            closeSocket();
            unsubscribe();
            batcher.stop();
        };
    }, [accountId, queryClient]);
};

const useQueueSender = (accountId) => {
    useEffect(() => {
        // The socket says the same, but it may be down while requests still work.
        const onSent = ({ teamId, projectId }) =>
            serverEvents.emit({ type: 'entry.created', teamId, projectId, isOwn: true });
        const sender = startQueueSender({ store, accountId, send: sendEntry, onSent });
        // Reading the queue again also recovers from a read that failed at start-up.
        const resume = () => catchUpQueue().then(sender.sendNow, sender.sendNow);
        const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && resume());
        resume();
        return () => {
            unsubscribe();
            sender.stop();
        };
    }, [accountId]);
};

const accessIn = (team) => pick(team, ['id', 'role', 'projectIds', 'allProjects', 'seesAmounts']);

// Access can change while the device is offline and hears no event.
const useAccessWatch = () => {
    const queryClient = useQueryClient();
    const teams = useTeams().data;
    const known = useRef(teams);

    useEffect(() => {
        const before = known.current;
        known.current = teams ?? before;
        if (!before || !teams || isSame(before.map(accessIn), teams.map(accessIn))) return;

        const hasLostAmounts = (team) =>
            !may(team, 'amounts.read') && before.some((was) => was.id === team.id && may(was, 'amounts.read'));
        forgetUnseen(queryClient);
        if (!teams.some(hasLostAmounts)) return;
        forgetProjects(queryClient);
        discardPrivateFiles();
    }, [teams, queryClient]);
};

/** Everything that keeps a signed-in device and the server in step. */
export const useLiveUpdates = (accountId) => {
    useSocket(accountId);
    useQueueSender(accountId);
    useAccessWatch();
};
