import { seesEveryProject } from '../../../domain/permissions';
import { t } from '../locales';
import { joinDetails } from '../utils/details';

/** A member's or an invite's role, with what it opens. */
export const describeAccess = ({ role, projectIds, allProjects, seesAmounts = true }) =>
    joinDetails([
        t(`roles.${role}`),
        !seesEveryProject(role) &&
            (allProjects ? t('access.everyProject') : t('teams.projectCount', { count: projectIds.length })),
        !seesAmounts && t('access.withoutAmounts'),
    ]);
