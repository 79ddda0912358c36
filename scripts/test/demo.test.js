import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { readinessOf } from '../../domain/imports/readiness.js';
import { temporaryDir } from '../../server/test/support/harness.js';
import { PASSWORD, PEOPLE } from '../demo/firm.js';
import { buildDemo } from '../demo/index.js';
import { OUR_FIRM } from '../demo/invoiceFiles.js';
import { writeSampleFiles } from '../demo/sampleFiles.js';

const INSTANTS = {
    'just after midnight in Rome, on a Monday': '2027-02-28T23:05:00Z',
    'the day after Easter Monday': '2027-03-30T09:00:00Z',
    'a Sunday in August': '2027-08-15T21:30:00Z',
    'the end of the Christmas holidays': '2028-01-07T07:00:00Z',
};

async function readerFor(server, { email }) {
    const login = await server.inject({ method: 'POST', url: '/auth/login', payload: { email, password: PASSWORD } });
    const headers = { authorization: `Bearer ${login.json().accessToken}` };
    return async (url, more) => (await server.inject({ url, headers, ...more })).json();
}

for (const [when, instant] of Object.entries(INSTANTS)) {
    test(`the demo's jobs have the health they are meant to have on ${when}`, async (t) => {
        const dataDir = await temporaryDir();
        const server = await buildDemo({ dataDir, clock: () => new Date(instant) });
        t.after(() => server.close().then(() => rm(dataDir, { recursive: true })));
        const read = await readerFor(server, PEOPLE.owner);
        const [team] = (await read('/teams')).items;
        const projectsUrl = `/teams/${team.id}/projects`;

        const standings = {};
        for (const { id, name, health } of (await read(projectsUrl)).items) {
            const { alerts, kpis } = await read(`/projects/${id}/dashboard`);
            standings[name] = [health, alerts.map(({ kind }) => kind).sort(), kpis.economic.earlyNotice];
        }
        assert.deepEqual(standings, {
            'Villa Moretti': ['on_track', [], false],
            'Condominio Aurora': ['critical', ['budget', 'forecast'], true],
            'Residenza Le Magnolie': ['critical', ['forecast'], true],
            'Scuola primaria Rodari': ['critical', ['cash', 'delay'], false],
        });
        assert.equal(team.writable, true);
        assert.equal((await read(`${projectsUrl}?archived=true`)).items.length, 1);
        assert.equal((await (await readerFor(server, PEOPLE.viewer))(projectsUrl)).items.length, 2);
    });
}

test('the demo’s sample files have rows that are ready, and some that need the user', async (t) => {
    const dataDir = await temporaryDir();
    const server = await buildDemo({ dataDir, clock: () => new Date('2027-03-30T09:00:00Z') });
    t.after(() => server.close().then(() => rm(dataDir, { recursive: true })));
    const read = await readerFor(server, PEOPLE.owner);
    const previewUrl = `/teams/${(await read('/teams')).items[0].id}/imports/preview?vatNumber=${OUR_FIRM.vat}`;

    const outcomes = [];
    for (const file of await writeSampleFiles(dataDir, '2027-03-30')) {
        const { rows, skipped } = await read(previewUrl, { method: 'POST', payload: await readFile(file) });
        const linkedCount = rows.filter(({ parent }) => parent).length;
        outcomes.push([rows.map(readinessOf).join(' '), linkedCount, skipped.length]);
    }
    assert.deepEqual(outcomes, [
        ['ready ready ready ready faulty unassigned', 0, 1],
        ['ready ready ready ready duplicate unassigned unassigned', 3, 1],
    ]);
});

test('the demo ignores the operator’s settings and leaves nothing behind', async (t) => {
    const folder = await temporaryDir();
    t.after(() => rm(folder, { recursive: true }));
    // The real server would refuse to start on any of the three addresses.
    const operator = {
        DATA_DIR: join(folder, 'real'),
        DATABASE_URL: 'unusable',
        SMTP_URL: 'unusable',
        PUSH_URL: 'unusable',
    };
    const demo = spawn(process.execPath, [join(import.meta.dirname, '../demo.js')], {
        env: { ...operator, TMPDIR: folder, PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    t.after(() => demo.kill());

    const { value: firstLine } = await createInterface(demo.stdout)[Symbol.asyncIterator]().next();
    assert.equal((await fetch(new URL('/health', /http\S+/.exec(firstLine)[0]))).status, 200);
    assert.match((await readdir(folder)).join(), /^window-project-demo-\w+$/);

    demo.kill('SIGINT');
    await once(demo, 'exit');
    assert.deepEqual(await readdir(folder), []);
});
