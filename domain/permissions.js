import { ROLES } from './vocabulary.js';

/**
 * Who may do what: `from` is the lowest role allowed, `paid` needs the Owner's entitlement.
 * The server enforces this table and the app hides controls by it.
 */
export const PERMISSIONS = {
    'team.read': { from: 'viewer' },
    'team.rename': { from: 'admin', paid: true },
    'team.transfer': { from: 'owner' },
    'team.delete': { from: 'owner' },
    // Giving access is paid and taking it away is not: see `widensAccess`.
    'member.manage': { from: 'admin' },
    'invite.send': { from: 'admin', paid: true },
    'project.read': { from: 'viewer' },
    'project.export': { from: 'viewer' },
    'project.create': { from: 'admin', paid: true },
    'project.manage': { from: 'admin', paid: true },
    'entry.create': { from: 'editor', paid: true },
    'entry.changeOwn': { from: 'editor', paid: true },
    'entry.changeAny': { from: 'admin', paid: true },
    'alert.acknowledge': { from: 'editor' },
};

const isAtLeast = (role, lowest) => ROLES.includes(role) && ROLES.indexOf(role) <= ROLES.indexOf(lowest);

export const may = (role, action) => isAtLeast(role, PERMISSIONS[action].from);

export const needsEntitlement = (action) => Boolean(PERMISSIONS[action].paid);

export const seesEveryProject = (role) => isAtLeast(role, 'admin');

export const seesProject = ({ role, projectIds }, projectId) =>
    seesEveryProject(role) || projectIds.includes(projectId);

export const actionToChange = (entry, userId) => (entry.authorId === userId ? 'entry.changeOwn' : 'entry.changeAny');

/** The Owner's membership changes only by a transfer, which keeps exactly one Owner per team. */
export const mayManageMember = (role, memberRole) => may(role, 'member.manage') && memberRole !== 'owner';

export const mayBecomeOwner = (memberRole) => memberRole === 'admin';

/** Whether a membership `{ role, projectIds }` would gain a higher role or a project it could not see. */
export const widensAccess = (before, after) =>
    !isAtLeast(before.role, after.role) || after.projectIds.some((projectId) => !seesProject(before, projectId));
