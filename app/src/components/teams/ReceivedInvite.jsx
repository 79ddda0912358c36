import { useNavigation } from '@react-navigation/native';
import { showInstant } from '../../../../domain/display';
import { mailCodeTo } from '../../api/auth';
import { keys } from '../../api/queryKeys';
import { moveInvite } from '../../api/teams';
import { useAccess } from '../../hooks/useAccess';
import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useJoinTeam } from '../../hooks/useInvites';
import { t } from '../../locales';
import { questionFrom } from '../../utils/questions';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import MenuRow from '../MenuRow';
import Row from '../Row';

const ReceivedInvite = ({ invite }) => {
    const { id, email, role, teamName, invitedByName, expiresAt } = invite;
    const navigation = useNavigation();
    const joinTeam = useJoinTeam();
    const isOffline = Boolean(useAccess().offlineReason);

    const proveMailboxFirst = async (error) => {
        if (error.code !== 'email_unverified') throw error;
        await mailCodeTo(email);
        navigation.navigate('Mailbox', { inviteId: id });
    };
    const accepting = useAction(() => joinTeam(id).catch(proveMailboxFirst));
    const declining = useConfirmedAction(() => moveInvite(id, 'decline'), {
        stale: [keys.myInvites],
        done: t('invites.declined'),
    });

    return (
        <Card selected gap="sm" role="article" aria-label={t('invites.to', { team: teamName })}>
            <MenuRow icon="mail" title={teamName} hint={t('invites.validUntil', { time: showInstant(expiresAt) })} />
            <AppText>{t('invites.from', { name: invitedByName, role: t(`roles.${role}`) })}</AppText>
            <Row wrap>
                <Button
                    small
                    grow
                    variant="secondary"
                    label={t('invites.decline')}
                    busy={declining.isPending}
                    disabled={isOffline || accepting.isPending}
                    onPress={() => declining.ask(questionFrom('declineInvite', { team: teamName }))}
                />
                <Button
                    small
                    grow
                    label={t('invites.accept')}
                    busy={accepting.isPending}
                    disabled={isOffline || declining.isPending}
                    onPress={accepting.run}
                />
            </Row>
        </Card>
    );
};

export default ReceivedInvite;
