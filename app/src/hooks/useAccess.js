import { useNavigation } from '@react-navigation/native';
import { actionToChange, may, needsEntitlement } from '../../../domain/permissions';
import { t } from '../locales';
import { useAccountId } from './useAccountId';
import { useIsOnline, useTrouble } from './useIsOnline';
import { useTeam } from './useTeams';

/** What the user may do in a team, by the table that the server enforces. */
export const useAccess = (teamId) => {
    const team = useTeam(teamId);
    const accountId = useAccountId();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const trouble = useTrouble() ?? 'offline';
    return {
        team,
        can: (action) => may(team ?? {}, action),
        canChange: (entry) => may(team ?? {}, actionToChange(entry, accountId)),
        /** Wraps a control's handler: without a subscription, a paid action opens the Paywall instead. */
        paid: (action, proceed) => () =>
            needsEntitlement(action) && team?.writable === false
                ? navigation.navigate('Paywall', { teamId })
                : proceed(),
        /** Why a control that needs the server is disabled; undefined while online. */
        offlineReason: isOnline ? undefined : t(`${trouble}.needsConnection`),
    };
};
