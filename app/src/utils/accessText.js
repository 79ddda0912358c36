import { seesEveryProject } from '../../../domain/permissions';
import { t } from '../locales';
import { joinDetails } from './entryText';

/** A member's or an invite's role, with how many projects it opens. */
export const describeAccess = ({ role, projectIds }) =>
    joinDetails([t(`roles.${role}`), !seesEveryProject(role) && t('teams.projectCount', { count: projectIds.length })]);
