import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { tidiedAccess } from '../../../domain/permissions';
import { pick } from '../../../domain/records';
import { inviteSchema, membershipSchema } from '../../../domain/schemas/team';
import { keys } from '../api/queryKeys';
import { actOnInvite, listMembers, reviseMember, sendInvite } from '../api/teams';
import { recordField, setField } from '../forms/conflicts';
import { underField } from '../forms/refusals';
import { t } from '../locales';
import { useCreation } from './useCreation';
import { useFeedback } from './useFeedback';
import { withoutDeletedProjects } from './useGrants';
import { useProjectNames } from './useProjects';
import { useRefetch } from './useRefetch';
import { useRevision } from './useRevision';
import { useSchemaForm } from './useSchemaForm';

const NEW_ACCESS = { role: 'editor', seesAmounts: true, allProjects: false, projectIds: [] };

export const useInviteForm = (teamId) => {
    const navigation = useNavigation();
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const create = useCreation();
    const { form, submitWith } = useSchemaForm(inviteSchema, { email: '', ...NEW_ACCESS }, teamId);

    const send = async (invite) => {
        const { mailFailed } = await create(
            { email: invite.email, ...tidiedAccess(invite) },
            {
                send: (body) => sendInvite(teamId, body).catch(underField({ already_member: 'email' })),
                undo: ({ id, status }) => status === 'pending' && actOnInvite(id, 'revoke'),
            },
        );
        refetch([keys.invites(teamId)]);
        toast(t(mailFailed ? 'invites.savedWithoutMail' : 'invites.sent'));
        navigation.goBack();
    };

    return { form, send: submitWith(withoutDeletedProjects(teamId, send)) };
};

const switchField = (name) => recordField(t(`access.${name}`), [name], (member) => t(`access.answers.${member[name]}`));

const accessFieldsOf = (projects = []) => [
    recordField(t('access.role'), ['role'], ({ role }) => t(`roles.${role}`)),
    switchField('seesAmounts'),
    switchField('allProjects'),
    setField(t('access.projects'), 'projectIds', (ids) =>
        ids.map((id) => projects.find((project) => project.id === id)?.name ?? t('errors.gone')).join(', '),
    ),
];

export const useMemberForm = (member) => {
    const { teamId } = member;
    const navigation = useNavigation();
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const revise = useRevision();
    const fields = accessFieldsOf(useProjectNames(teamId).data);
    const [opened] = useState(member);
    const { form, submitWith } = useSchemaForm(membershipSchema, pick(member, Object.keys(NEW_ACCESS)), teamId);

    const save = async (access) => {
        // A project's deletion takes its grants away and leaves the version alone.
        const base = member.version === opened.version ? member : opened;
        const wanted = tidiedAccess({ ...access, projectIds: [...access.projectIds].sort() });
        const stored = await revise(base, wanted, {
            fields,
            readLatest: async () =>
                (await listMembers(teamId)).find(({ userId }) => userId === opened.userId) ?? opened,
            write: (changes) => reviseMember(opened, changes),
        });
        refetch([keys.members(teamId)]);
        toast(t(stored === base ? 'form.unchanged' : 'members.saved'));
        navigation.goBack();
    };

    return { form, save: submitWith(withoutDeletedProjects(teamId, save)) };
};
