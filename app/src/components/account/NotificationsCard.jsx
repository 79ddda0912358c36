import { Linking } from 'react-native';
import { ALERT_KINDS } from '../../../../domain/vocabulary';
import { useAccess } from '../../hooks/useAccess';
import { useNotifyPermission } from '../../hooks/useAlertNotices';
import { useNotificationToggles } from '../../hooks/useNotificationToggles';
import { t } from '../../locales';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import Notice from '../primitives/Notice';
import SwitchRow from '../primitives/SwitchRow';

const NotificationsCard = ({ toggles }) => {
    const { status, ask } = useNotifyPermission();
    const { offlineReason } = useAccess();
    const { shown, turn } = useNotificationToggles(toggles);
    const remedy = { askable: ask, denied: () => Linking.openSettings() }[status];
    return (
        <Card title={t('notifications.title')} gap="sm">
            {status && status !== 'granted' && (
                <Notice
                    tone={remedy ? 'warn' : 'primary'}
                    icon="bell-off"
                    message={t(`notifications.explanations.${status}`)}
                />
            )}
            {remedy && (
                <Button small variant="secondary" label={t(`notifications.remedies.${status}`)} onPress={remedy} />
            )}
            <Column>
                {ALERT_KINDS.map((kind) => (
                    <SwitchRow
                        key={kind}
                        title={t(`alert.kinds.${kind}`)}
                        hint={t(`notifications.hints.${kind}`)}
                        disabledReason={offlineReason}
                        value={shown[kind]}
                        onChange={(isOn) => turn(kind, isOn)}
                    />
                ))}
            </Column>
        </Card>
    );
};

export default NotificationsCard;
