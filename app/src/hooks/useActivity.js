import { listActivity } from '../api/activity';
import { keys } from '../api/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export const useActivity = (teamId, projectId) =>
    usePagedQuery(keys.activity(teamId), { teamId, projectId }, listActivity);
