import { useController } from 'react-hook-form';
import { needsGrants, seesEveryProject } from '../../../../domain/permissions';
import { ASSIGNABLE_ROLES } from '../../../../domain/vocabulary';
import { useUntickDeleted } from '../../hooks/useGrants';
import { useProjectNames } from '../../hooks/useProjects';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import Labelled from '../form/Labelled';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Column from '../primitives/Column';
import Notice from '../primitives/Notice';
import RadioRow from '../primitives/RadioRow';
import SwitchRow from '../primitives/SwitchRow';
import NoDataYet from '../screen/NoDataYet';

const BULK_CHOICE_FROM = 3;

const GrantsField = ({ teamId }) => {
    const { field, fieldState } = useController({ name: 'projectIds' });
    const query = useProjectNames(teamId);
    const projects = query.data;
    useUntickDeleted(projects);
    const granted = field.value;
    const hasAll = projects?.every(({ id }) => granted.includes(id));
    const grant = (id, isOn) => field.onChange(isOn ? [...granted, id] : granted.filter((other) => other !== id));
    return (
        <Labelled label={t('access.projects')} error={fieldState.error?.message}>
            <AppText variant="caption" tone="muted">
                {t(projects?.length === 0 ? 'access.noProjects' : 'access.projectsHint')}
            </AppText>
            {!projects && <NoDataYet query={query} count={1} />}
            {projects?.length >= BULK_CHOICE_FROM && (
                <Button
                    small
                    variant="secondary"
                    label={t(hasAll ? 'access.none' : 'access.all')}
                    onPress={() => field.onChange(hasAll ? [] : projects.map(({ id }) => id))}
                />
            )}
            {projects?.map(({ id, name, client, status }) => (
                <SwitchRow
                    key={id}
                    title={name}
                    hint={joinDetails([client, status !== 'active' && t(`statuses.${status}`)])}
                    value={granted.includes(id)}
                    onChange={(isOn) => grant(id, isOn)}
                />
            ))}
        </Labelled>
    );
};

/** The role, amounts and projects of an invite or a member. */
const AccessFields = ({ teamId }) => {
    const { field } = useController({ name: 'role' });
    const { field: seesAmounts } = useController({ name: 'seesAmounts' });
    const { field: allProjects } = useController({ name: 'allProjects' });
    return (
        <>
            <Labelled label={t('access.role')}>
                <Column gap="xs" role="radiogroup" aria-label={t('access.role')}>
                    {ASSIGNABLE_ROLES.map((role) => (
                        <RadioRow
                            key={role}
                            title={t(`roles.${role}`)}
                            hint={t(`roleHints.${role}`)}
                            selected={role === field.value}
                            onPress={() => field.onChange(role)}
                        />
                    ))}
                </Column>
            </Labelled>
            {!seesEveryProject(field.value) && (
                <Column gap="xs">
                    <SwitchRow
                        title={t('access.seesAmounts')}
                        hint={t(`access.seesAmountsHints.${seesAmounts.value ? 'on' : 'off'}`)}
                        value={seesAmounts.value}
                        onChange={seesAmounts.onChange}
                    />
                    {field.value === 'viewer' && seesAmounts.value && (
                        <Notice tone="warn" icon="eye" message={t('access.seesMargins')} />
                    )}
                    <SwitchRow
                        title={t('access.allProjects')}
                        value={allProjects.value}
                        onChange={allProjects.onChange}
                    />
                </Column>
            )}
            {needsGrants({ role: field.value, allProjects: allProjects.value }) && <GrantsField teamId={teamId} />}
        </>
    );
};

export default AccessFields;
