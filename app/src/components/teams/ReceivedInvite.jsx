import { showInstant } from '../../../../domain/display';
import { useAccess } from '../../hooks/useAccess';
import { useReceivedInvite } from '../../hooks/useInvites';
import { t } from '../../locales';
import { questionFrom } from '../../wording/questions';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import MenuRow from '../primitives/MenuRow';
import Row from '../primitives/Row';

const ReceivedInvite = ({ invite }) => {
    const { role, teamName, invitedByName, expiresAt } = invite;
    const isOffline = Boolean(useAccess().offlineReason);
    const { accepting, declining } = useReceivedInvite(invite);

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
