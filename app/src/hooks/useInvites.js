import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { mailCodeTo, proveMailbox } from '../api/auth';
import { keys } from '../api/queryKeys';
import { actOnInvite, listMyInvites, listTeamInvites } from '../api/teams';
import { t } from '../locales';
import { useAction } from './useAction';
import { useConfirmedAction } from './useConfirmedAction';
import { useFeedback } from './useFeedback';
import { useOpenTeam } from './useOpenTeam';
import { useRefetch } from './useRefetch';

const SHORTEST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;

const unanswered = (invites) => invites.filter(({ status }) => status === 'pending' || status === 'expired');

// No event tells of an expiry. The shortest wait is for a phone whose clock runs ahead of the server's.
const untilFirstExpiry = ({ state: { data: invites = [] } }) =>
    invites.length > 0 &&
    Math.max(
        SHORTEST_WAIT_MS,
        Math.min(LONGEST_WAIT_MS, ...invites.map(({ expiresAt }) => Date.parse(expiresAt) - Date.now())),
    );

export const useMyInvites = () =>
    useQuery({ queryKey: keys.myInvites, queryFn: listMyInvites, refetchInterval: untilFirstExpiry });

export const useTeamInvites = (teamId) =>
    useQuery({ queryKey: keys.invites(teamId), queryFn: () => listTeamInvites(teamId), select: unanswered });

/** `run({ id, step })` resends or revokes one of the team's invites. */
export const useSentInviteStep = (teamId) =>
    useAction(({ id, step }) => actOnInvite(id, step), {
        teamId,
        stale: [keys.invites(teamId)],
        done: ({ step }) => t(`invites.done.${step}`),
    });

/** Gives `answer(inviteId, step)`, where `step` is `accept`, which also opens the team, or `decline`. */
const useInviteAnswer = () => {
    const refetch = useRefetch();
    const openTeam = useOpenTeam();
    const { toast } = useFeedback();

    return async (inviteId, step) => {
        // Also after a refusal, so that an invite that has expired or was revoked leaves the list.
        const { teamId, teamName } = await actOnInvite(inviteId, step).finally(() => {
            refetch([keys.myInvites]);
        });
        if (step === 'decline') return toast(t('invites.declined'));
        await refetch([keys.teams]);
        toast(t('invites.joined', { team: teamName }));
        return openTeam(teamId);
    };
};

/** `{ accepting, declining }`. Either first asks for the mailed code, where the address is yet to be proved. */
export const useReceivedInvite = ({ id: inviteId, email }) => {
    const navigation = useNavigation();
    const answer = useInviteAnswer();

    const answerWith = (step) => () =>
        answer(inviteId, step).catch(async (error) => {
            if (error.code !== 'email_unverified') throw error;
            await mailCodeTo(email);
            navigation.navigate('InviteCode', { inviteId, step });
        });

    return { accepting: useAction(answerWith('accept')), declining: useConfirmedAction(answerWith('decline')) };
};

/** Gives `prove({ email, code })`, which then answers the invite. */
export const useInviteProof = ({ inviteId, step }) => {
    const navigation = useNavigation();
    const answer = useInviteAnswer();
    const refetch = useRefetch();
    const { toast } = useFeedback();

    return async (emailAndCode) => {
        await proveMailbox(emailAndCode);
        refetch([keys.me]);
        // The code is spent by now, so the form has nothing left to retry.
        await answer(inviteId, step).catch(({ message }) => toast(message));
        if (navigation.isFocused()) navigation.goBack();
    };
};
