import { addDays } from '../../../domain/dates';
import { signUp } from '../../src/api/auth';
import { addProject } from '../../src/api/projects';
import { signedInAccountId } from '../../src/api/session';
import { addTeam } from '../../src/api/teams';
import { newId } from '../../src/utils/ids';
import { todayInRome } from '../../src/utils/today';

export const signUpSomeone = async () => {
    const credentials = { email: `${newId()}@example.com`, password: 'finestre in pvc' };
    await signUp({ ...credentials, displayName: 'Anna Rossi' });
    return { ...credentials, accountId: signedInAccountId() };
};

/** Signs the device in as a new Owner with one project. */
export const openFirm = async () => {
    const owner = await signUpSomeone();
    const { id: teamId } = await addTeam({ name: 'Cantiere Nord' });
    const { id: projectId } = await addProject(teamId, {
        name: 'Villa Bianchi',
        startDate: todayInRome(),
        dueDate: addDays(todayInRome(), 90),
        workDays: [1, 2, 3, 4, 5],
        budgetCents: 1_000_000,
        revenueCents: 1_400_000,
    });
    return { ...owner, teamId, projectId };
};

export const costOf = (actualCents, fields) => ({
    id: newId(),
    kind: 'cost',
    date: todayInRome(),
    category: 'material',
    actualCents,
    ...fields,
});
