import { ROLES } from './vocabulary.js';

/**
 * Who may do what: `from` is the lowest role allowed, `paid` needs the Owner's entitlement, and only what is marked
 * `withoutAmounts` is open to a member who may see no money.
 * The server enforces this table and the app hides controls by it.
 */
export const PERMISSIONS = {
    'team.read': { from: 'viewer', withoutAmounts: true },
    'team.rename': { from: 'admin', paid: true },
    'team.transfer': { from: 'owner' },
    'team.delete': { from: 'owner' },
    // Giving access is paid and taking it away is not: see `widensAccess`.
    'member.manage': { from: 'admin' },
    'invite.send': { from: 'admin', paid: true },
    'project.read': { from: 'viewer', withoutAmounts: true },
    'project.export': { from: 'viewer', withoutAmounts: true },
    'amounts.read': { from: 'viewer' },
    'project.create': { from: 'admin', paid: true },
    'project.manage': { from: 'admin', paid: true },
    'entry.create': { from: 'editor', paid: true, withoutAmounts: true },
    'entry.changeOwn': { from: 'editor', paid: true, withoutAmounts: true },
    'entry.changeAny': { from: 'admin', paid: true },
    'cost.import': { from: 'editor', paid: true },
    'alert.acknowledge': { from: 'editor', withoutAmounts: true },
};

const isAtLeast = (role, lowest) => ROLES.includes(role) && ROLES.indexOf(role) <= ROLES.indexOf(lowest);

/** A member is `{ role, seesAmounts, allProjects, projectIds }`, as a Membership, an Invite and a Team all are. */
export const may = ({ role, seesAmounts = true }, action) =>
    isAtLeast(role, PERMISSIONS[action].from) && Boolean(seesAmounts || PERMISSIONS[action].withoutAmounts);

export const needsEntitlement = (action) => Boolean(PERMISSIONS[action].paid);

export const seesEveryProject = (role) => isAtLeast(role, 'admin');

export const needsGrants = ({ role, allProjects }) => !seesEveryProject(role) && !allProjects;

export const seesProject = (member, projectId) => !needsGrants(member) || member.projectIds.includes(projectId);

/** Drops what does not apply to the role, so that equal access is stored alike. */
export const tidiedAccess = (member) => ({
    role: member.role,
    seesAmounts: seesEveryProject(member.role) || member.seesAmounts,
    allProjects: !seesEveryProject(member.role) && member.allProjects,
    projectIds: needsGrants(member) ? member.projectIds : [],
});

export const actionToChange = (entry, userId) => (entry.authorId === userId ? 'entry.changeOwn' : 'entry.changeAny');

/** The Owner's membership changes only by a transfer, which keeps exactly one Owner per team. */
export const mayManageMember = (role, memberRole) => may({ role }, 'member.manage') && memberRole !== 'owner';

export const mayBecomeOwner = (memberRole) => memberRole === 'admin';

/** Whether a member would gain a higher role, the amounts, or a project that they could not see. */
export const widensAccess = (before, after) =>
    !isAtLeast(before.role, after.role) ||
    (after.seesAmounts && !before.seesAmounts) ||
    (needsGrants(before) && !needsGrants(after)) ||
    after.projectIds.some((projectId) => !seesProject(before, projectId));
