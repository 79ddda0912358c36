import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { teamSchema } from '../../../domain/schemas/team';
import { keys } from '../api/queryKeys';
import { addTeam, readTeam, reviseTeam } from '../api/teams';
import { recordField } from '../forms/conflicts';
import { t } from '../locales';
import { showText } from '../wording/entryFields';
import { useCreation } from './useCreation';
import { useFeedback } from './useFeedback';
import { useOpenTeam } from './useOpenTeam';
import { useRefetch } from './useRefetch';
import { useRevision } from './useRevision';
import { useSchemaForm } from './useSchemaForm';

const TEAM_FIELDS = [recordField(t('teams.name'), ['name'], ({ name }) => showText(name))];

/** `team` is the one being renamed, or undefined for a new one. */
export const useTeamForm = (team) => {
    const navigation = useNavigation();
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const openTeam = useOpenTeam();
    const create = useCreation();
    const revise = useRevision();
    const [opened] = useState(team);
    const { form, submitWith } = useSchemaForm(teamSchema.pick(['name']), { name: team?.name ?? '' }, team?.id);

    const add = async (wanted) => {
        const { id } = await create(wanted, { send: addTeam, amend: (stored) => reviseTeam(stored.id, wanted) });
        await refetch([keys.teams, keys.entitlement]);
        openTeam(id);
    };

    const rename = async (wanted) => {
        const stored = await revise(opened, wanted, {
            fields: TEAM_FIELDS,
            readsFirst: true,
            readLatest: () => readTeam(opened.id),
            write: (changes) => reviseTeam(opened.id, changes),
        });
        refetch([keys.teams]);
        toast(t(stored === opened ? 'form.unchanged' : 'teams.renamed'));
        navigation.goBack();
    };

    return { form, save: submitWith(opened ? rename : add) };
};
