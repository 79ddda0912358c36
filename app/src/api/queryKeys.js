// A key is also a prefix: invalidating `project(id)` reaches its dashboard, entries and exports.
export const keys = {
    me: ['me'],
    entitlement: ['entitlement'],
    teams: ['teams'],
    myInvites: ['myInvites'],
    team: (teamId) => ['team', teamId],
    projects: (teamId) => ['team', teamId, 'projects'],
    members: (teamId) => ['team', teamId, 'members'],
    invites: (teamId) => ['team', teamId, 'invites'],
    alerts: (teamId) => ['team', teamId, 'alerts'],
    activity: (teamId) => ['team', teamId, 'activity'],
    imports: (teamId) => ['team', teamId, 'imports'],
    everyProject: ['project'],
    project: (projectId) => ['project', projectId],
    dashboard: (projectId) => ['project', projectId, 'dashboard'],
    economics: (projectId) => ['project', projectId, 'economics'],
    entries: (projectId) => ['project', projectId, 'entries'],
    purchase: (projectId, entryId) => ['project', projectId, 'purchase', entryId],
    recentPurchases: (projectId) => ['project', projectId, 'recentPurchases'],
    changeOrders: (projectId) => ['project', projectId, 'changeOrders'],
    exports: (projectId) => ['project', projectId, 'exports'],
};

// The feeds too: a device's own write must reach them while the socket is down.
const afterEntry = ({ teamId, projectId }) => [
    keys.project(projectId),
    keys.projects(teamId),
    keys.alerts(teamId),
    keys.activity(teamId),
    keys.imports(teamId),
];

const STALE_AFTER = {
    'entry.created': afterEntry,
    'entry.updated': afterEntry,
    'entry.deleted': afterEntry,
    'alert.changed': ({ teamId, projectId }) => [keys.dashboard(projectId), keys.alerts(teamId), keys.projects(teamId)],
    'project.updated': (event) => [...afterEntry(event), keys.teams],
    'name.changed': ({ teamId }) => [keys.me, keys.teams, keys.team(teamId), keys.everyProject],
    'activity.added': ({ teamId, projectId }) => [
        keys.activity(teamId),
        ...(projectId ? [keys.exports(projectId)] : [keys.members(teamId), keys.invites(teamId), keys.teams]),
    ],
};

export const keysStaleAfter = (event) => STALE_AFTER[event.type]?.(event) ?? [];
