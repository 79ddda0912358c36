import { teamChangeSchema } from '../../../domain/schemas/team';
import { keys } from '../api/queryKeys';
import { reviseTeam } from '../api/teams';
import { useAccess } from './useAccess';
import { useKeptValue } from './useKeptValue';
import { useRefetch } from './useRefetch';
import { useSchemaForm } from './useSchemaForm';

/** The firm's VAT number. An Editor cannot change the team, so theirs stays on the device until an Admin gives one. */
export const useVatNumber = (teamId) => {
    const { team, can } = useAccess(teamId);
    const [kept, changeKept] = useKeptValue(`vat.${teamId}`);
    const refetch = useRefetch();
    const save = async (vatNumber) => {
        if (!can('team.rename')) return changeKept(() => vatNumber);
        await reviseTeam(teamId, { vatNumber });
        return refetch([keys.teams]);
    };
    return { vatNumber: team?.vatNumber ?? kept ?? undefined, canChange: can('team.rename') || !team?.vatNumber, save };
};

export const useVatNumberForm = (teamId, initial, onSaved) => {
    const { save } = useVatNumber(teamId);
    const { form, submitWith } = useSchemaForm(teamChangeSchema.pick(['vatNumber']), { vatNumber: initial }, teamId);
    const submit = submitWith(async ({ vatNumber }) => {
        await save(vatNumber);
        onSaved(vatNumber);
    });
    return { form, submit };
};
