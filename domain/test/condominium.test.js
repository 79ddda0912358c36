import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planAlerts } from '../alerts/plan.js';
import { dashboardOf } from '../dashboard.js';
import { assertFigures, condominium, daysFrom, projectWith } from './support.js';

for (const { today, kpis, charts, alerts } of condominium.days) {
    test(`the condominium job on ${today}`, () => {
        const project = projectWith(condominium.project);
        const days = daysFrom(condominium.entries.filter((entry) => entry.date <= today));
        assertFigures(dashboardOf({ project, days, changes: [], today }), { kpis, charts });

        const { open } = planAlerts({ project, days, today, now: new Date(today), unresolved: [] });
        assert.deepEqual(Object.fromEntries(open.map((alert) => [alert.kind, alert.severity])), alerts);
    });
}
