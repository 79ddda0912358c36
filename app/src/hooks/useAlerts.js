import { listAlerts } from '../api/alerts';
import { keys } from '../api/queryKeys';
import { usePagedQuery } from './usePagedQuery';

/** `status` is `unresolved` or `resolved`. */
export const useAlerts = (teamId, status) => usePagedQuery(keys.alerts(teamId), { teamId, status }, listAlerts);
