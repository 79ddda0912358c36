import { randomUUID } from 'node:crypto';
import { condominium } from '../../domain/test/support.js';
import { openFirm } from '../../server/test/support/people.js';

/** A firm with one project, and what `openDevice` needs to open its dashboard as the Owner. */
export const openJob = async (server, project) => {
    const firm = await openFirm(server, { project });
    return { ...firm, dashboard: { as: firm.owner, team: firm.team, path: `progetto/${firm.project.id}` } };
};

/** The condominium job as it stands on `today`. */
export const openCondominium = async (server, today) => {
    server.moveTo(`${today}T08:00:00Z`);
    const job = await openJob(server, condominium.project);
    job.entries = [];
    for (const entry of condominium.entries.filter(({ date }) => date <= today)) {
        job.entries.push(await job.owner.post(job.entriesUrl, { id: randomUUID(), ...entry }));
    }
    return job;
};
