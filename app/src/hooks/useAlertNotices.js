import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { noticeOf } from '../../../domain/alerts/notice';
import { reviseMe } from '../api/account';
import { onAccountChange } from '../api/session';
import { serverEvents } from '../api/socket';
import {
    askPermission,
    forgetTap,
    raiseNotification,
    readPermission,
    registerForPush,
    silenceDevice,
    useTappedData,
} from '../device/notifications';
import { askedToNotify } from '../store/settingsSlice';
import { useIsOnline } from './useIsOnline';
import { ME_QUERY } from './useMe';
import { useOpenProject } from './useOpenProject';
import { useCurrentTeam } from './useTeams';

// Always stale, so that it is read again on coming back from the system's settings.
const PERMISSION_QUERY = {
    queryKey: ['notifyPermission'],
    queryFn: readPermission,
    staleTime: 0,
    networkMode: 'always',
};

// Whatever fails here, the alert is in the app.
const ignore = () => {};

onAccountChange(({ previousAccountId }) => previousAccountId && silenceDevice().catch(ignore));

/** `status` is `granted`, `askable`, `denied`, or `unsupported` in a browser. */
export const useNotifyPermission = () => {
    const queryClient = useQueryClient();
    const { mutate: ask } = useMutation({
        mutationFn: askPermission,
        onSuccess: (status) => queryClient.setQueryData(PERMISSION_QUERY.queryKey, status),
    });
    return { status: useQuery(PERMISSION_QUERY).data, ask };
};

// Asked once, when there is a first project to be warned about.
const useFirstAsking = ({ status, ask }) => {
    const dispatch = useDispatch();
    const hasAsked = useSelector((state) => state.settings.hasAskedToNotify);
    const hasProjects = useCurrentTeam()?.projectCount > 0;
    useEffect(() => {
        if (hasAsked || !hasProjects || status !== 'askable') return;
        dispatch(askedToNotify());
        ask();
    }, [hasAsked, hasProjects, status, ask, dispatch]);
};

const useRaising = (isAllowed) => {
    const queryClient = useQueryClient();
    useEffect(() => {
        if (!isAllowed) return undefined;
        const notifiedIds = new Set();
        const notify = async (event) => {
            const fresh = event.raised.filter(({ id, noticeId = id }) => !notifiedIds.has(noticeId));
            fresh.forEach(({ id, noticeId = id }) => notifiedIds.add(noticeId));
            const { notifications: toggles } = await queryClient.ensureQueryData(ME_QUERY);
            for (const alert of fresh.filter(({ kind }) => toggles[kind])) {
                await raiseNotification(noticeOf(event, alert));
            }
        };
        return serverEvents.subscribe((event) => event.raised?.length > 0 && notify(event).catch(ignore));
    }, [isAllowed, queryClient]);
};

const usePushToken = (isAllowed) => {
    const isOnline = useIsOnline();
    useEffect(() => {
        if (isAllowed && isOnline) registerForPush((pushToken) => reviseMe({ pushToken })).catch(ignore);
    }, [isAllowed, isOnline]);
};

const useOpeningOnTap = () => {
    const openProject = useOpenProject();
    const { teamId, projectId } = useTappedData() ?? {};
    useEffect(() => {
        if (!projectId) return;
        forgetTap();
        openProject({ teamId, projectId });
    }, [teamId, projectId, openProject]);
};

/** New and worsened alerts as notifications of the device. */
export const useAlertNotices = () => {
    const permission = useNotifyPermission();
    const isAllowed = permission.status === 'granted';
    useFirstAsking(permission);
    useRaising(isAllowed);
    usePushToken(isAllowed);
    useOpeningOnTap();
};
