import FormScreen from '../components/form/FormScreen';
import GoneCard from '../components/screen/GoneCard';
import NoDataYet from '../components/screen/NoDataYet';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import AccessFields from '../components/teams/AccessFields';
import AccessSummary from '../components/teams/AccessSummary';
import { useAccess } from '../hooks/useAccess';
import { useMemberForm } from '../hooks/useAccessForms';
import { useMembers } from '../hooks/useMembers';
import { t } from '../locales';

const MemberForm = ({ member }) => {
    const { offlineReason } = useAccess(member.teamId);
    const { form, save } = useMemberForm(member);

    return (
        <FormScreen
            form={form}
            title={t('members.access')}
            subtitle={member.displayName}
            submit={{ label: t('common.save'), onPress: save }}
            summary={<AccessSummary />}
            disabledReason={offlineReason}
        >
            <AccessFields teamId={member.teamId} />
        </FormScreen>
    );
};

const MemberFormScreen = ({ route }) => {
    const { teamId, userId } = route.params;
    const query = useMembers(teamId);
    const member = query.data?.find((other) => other.userId === userId);
    if (member) return <MemberForm member={member} />;
    return (
        <Screen title={t('members.access')}>
            <ScrollBody>
                {query.data ? <GoneCard icon="user-x" hint={t('members.gone')} /> : <NoDataYet query={query} />}
            </ScrollBody>
        </Screen>
    );
};

export default MemberFormScreen;
