import { acknowledgeAlert, listAlerts } from '../api/alerts';
import { keys, keysStaleAfter } from '../api/queryKeys';
import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

/** `status` is `unresolved` or `resolved`. An alert that only changed severity lives on in its successor. */
export const useAlerts = (teamId, status) =>
    usePagedQuery(
        keys.alerts(teamId),
        { teamId, status, superseded: status === 'resolved' ? false : undefined },
        listAlerts,
    );

export const useAcknowledgement = ({ id, teamId, projectId }) =>
    useAction(() => acknowledgeAlert(id), {
        teamId,
        stale: keysStaleAfter({ type: 'alert.changed', teamId, projectId }),
    });
