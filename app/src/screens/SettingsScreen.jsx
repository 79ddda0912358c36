import AccountCard from '../components/account/AccountCard';
import AddressReminder from '../components/account/AddressReminder';
import NotificationsCard from '../components/account/NotificationsCard';
import SubscriptionCard from '../components/account/SubscriptionCard';
import ThemeCard from '../components/account/ThemeCard';
import Card from '../components/primitives/Card';
import Icon from '../components/primitives/Icon';
import MenuRow from '../components/primitives/MenuRow';
import NoDataYet from '../components/screen/NoDataYet';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import { useEntitlement } from '../hooks/useEntitlement';
import { useMyInvites } from '../hooks/useInvites';
import { useAccountRefresh, useMe } from '../hooks/useMe';
import { t } from '../locales';

/** A tab of the open `team`, or, without one, a screen reached from Teams. The theme and signing out need no server. */
const SettingsScreen = ({ team, navigation }) => {
    const query = useMe();
    const entitlement = useEntitlement().data;
    const inviteCount = useMyInvites().data?.length ?? 0;
    const refresh = useAccountRefresh();
    const me = query.data;
    return (
        <Screen title={t('tabs.Settings')} left={team ? null : undefined} dataAt={query.dataUpdatedAt}>
            <ScrollBody onRefresh={refresh}>
                {!me && <NoDataYet query={query} count={1} />}
                {me && (
                    <Card gap="xs">
                        <MenuRow
                            icon="user"
                            title={me.displayName}
                            hint={me.email}
                            label={t('settings.editName', { name: me.displayName, email: me.email })}
                            trailing={<Icon name="edit-2" size={18} tone="muted" />}
                            onPress={() => navigation.navigate('NameForm')}
                        />
                        {team && (
                            <MenuRow
                                icon={inviteCount > 0 ? 'mail' : 'users'}
                                tone={inviteCount > 0 ? 'warn' : 'primary'}
                                title={t('teams.title')}
                                hint={inviteCount > 0 ? t('invites.waiting', { count: inviteCount }) : team.name}
                                onPress={() => navigation.navigate('Teams')}
                            />
                        )}
                    </Card>
                )}
                <AddressReminder />
                <ThemeCard />
                {me && <NotificationsCard toggles={me.notifications} />}
                {entitlement && <SubscriptionCard entitlement={entitlement} />}
                <AccountCard hasPassword={me?.hasPassword} />
            </ScrollBody>
        </Screen>
    );
};

export default SettingsScreen;
