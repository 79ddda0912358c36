import { useWatch } from 'react-hook-form';
import { needsGrants, tidiedAccess } from '../../../../domain/permissions';
import { t } from '../../locales';
import { describeAccess } from '../../wording/access';
import AppText from '../primitives/AppText';

/** What AccessFields holds, said beside the button, since on a phone the projects are out of sight. */
const AccessSummary = () => {
    const access = tidiedAccess(useWatch());
    const seesNothing = needsGrants(access) && access.projectIds.length === 0;
    return (
        <AppText variant="label" tone={seesNothing ? 'warn' : 'muted'} centered>
            {seesNothing ? t('access.seesNothing') : describeAccess(access)}
        </AppText>
    );
};

export default AccessSummary;
