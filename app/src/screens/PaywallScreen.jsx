import { StyleSheet, View } from 'react-native';
import Offer from '../components/account/Offer';
import Button from '../components/primitives/Button';
import MessageCard from '../components/primitives/MessageCard';
import RoundButton from '../components/primitives/RoundButton';
import NoDataYet from '../components/screen/NoDataYet';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import { SIZE } from '../constants/layout';
import { useEntitlement } from '../hooks/useEntitlement';
import { useTeam } from '../hooks/useTeams';
import { t } from '../locales';

const AskOwner = ({ team, onClose }) => {
    const state = team.writable ? 'renewed' : 'lapsed';
    return (
        <MessageCard
            icon={team.writable ? 'unlock' : 'lock'}
            tone={team.writable ? 'good' : 'warn'}
            title={t(`billing.ofTeam.${state}`)}
            hint={t(`billing.ofTeamHints.${state}`, { owner: team.ownerName })}
        >
            <Button label={t('billing.understood')} onPress={onClose} />
        </MessageCard>
    );
};

/** Opens over the screen that needed it, which stays as it was. Without a `teamId` it is about the user's own plan. */
const PaywallScreen = ({ route, navigation }) => {
    const team = useTeam(route.params?.teamId);
    const query = useEntitlement();
    const close = () => navigation.isFocused() && navigation.goBack();
    const ownPlan = query.data ? <Offer entitlement={query.data} onClose={close} /> : <NoDataYet query={query} />;
    return (
        <Screen
            title={t('billing.title')}
            subtitle={team?.name}
            left={<RoundButton glass icon="x" label={t('common.close')} onPress={close} />}
        >
            <ScrollBody>
                <View style={styles.narrow}>
                    {team && team.role !== 'owner' ? <AskOwner team={team} onClose={close} /> : ownPlan}
                </View>
            </ScrollBody>
        </Screen>
    );
};

const styles = StyleSheet.create({ narrow: { width: '100%', maxWidth: SIZE.formWidth, alignSelf: 'center' } });

export default PaywallScreen;
