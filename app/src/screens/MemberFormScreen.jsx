import { useState } from 'react';
import { membershipSchema } from '../../../domain/schemas/team';
import { keys } from '../api/queryKeys';
import { listMembers, reviseMember } from '../api/teams';
import FormScreen from '../components/form/FormScreen';
import MessageCard from '../components/MessageCard';
import NoDataYet from '../components/NoDataYet';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import AccessFields from '../components/teams/AccessFields';
import AccessSummary from '../components/teams/AccessSummary';
import { useAccess } from '../hooks/useAccess';
import { useRefetch } from '../hooks/useAction';
import { useFeedback } from '../hooks/useFeedback';
import { withoutDeletedProjects } from '../hooks/useGrants';
import { useMembers, useProjectNames } from '../hooks/useMembers';
import { useRevision } from '../hooks/useRevision';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { t } from '../locales';
import { recordField, setField } from '../utils/conflicts';

const accessFieldsOf = (projects = []) => [
    recordField(t('access.role'), ['role'], ({ role }) => t(`roles.${role}`)),
    setField(t('access.projects'), 'projectIds', (ids) =>
        ids.map((id) => projects.find((project) => project.id === id)?.name ?? t('errors.gone')).join(', '),
    ),
];

const MemberForm = ({ member, onSaved }) => {
    const { teamId, role, projectIds } = member;
    const { offlineReason } = useAccess(teamId);
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const revise = useRevision();
    const fields = accessFieldsOf(useProjectNames(teamId).data);
    const [opened] = useState(member);
    const { form, submitWith } = useSchemaForm(membershipSchema, { role, projectIds }, teamId);
    const save = async (access) => {
        // A project's deletion takes its grants away and leaves the version alone.
        const base = member.version === opened.version ? member : opened;
        const wanted = { ...access, projectIds: [...access.projectIds].sort() };
        const stored = await revise(base, wanted, {
            fields,
            readLatest: async () =>
                (await listMembers(teamId)).find(({ userId }) => userId === opened.userId) ?? opened,
            write: (changes) => reviseMember(opened, changes),
        });
        refetch([keys.members(teamId)]);
        toast(t(stored === base ? 'form.unchanged' : 'members.saved'));
        onSaved();
    };
    return (
        <FormScreen
            form={form}
            title={t('members.access')}
            subtitle={member.displayName}
            submit={{ label: t('common.save'), onPress: submitWith(withoutDeletedProjects(teamId, save)) }}
            summary={<AccessSummary />}
            disabledReason={offlineReason}
        >
            <AccessFields teamId={teamId} />
        </FormScreen>
    );
};

const MemberFormScreen = ({ route, navigation }) => {
    const { teamId, userId } = route.params;
    const query = useMembers(teamId);
    const member = query.data?.find((other) => other.userId === userId);
    if (member) return <MemberForm member={member} onSaved={navigation.goBack} />;
    return (
        <Screen title={t('members.access')}>
            <ScrollBody>
                {query.data ? (
                    <MessageCard icon="user-x" title={t('errors.gone')} hint={t('members.gone')} />
                ) : (
                    <NoDataYet query={query} />
                )}
            </ScrollBody>
        </Screen>
    );
};

export default MemberFormScreen;
