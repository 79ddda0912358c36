import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { ACCOUNTS, snapshotsDir } from '../backup/folder.js';
import { verifySnapshot } from '../backup/format.js';
import { SAVED_TABLES } from '../backup/tables.js';
import { DAY, HOUR, SECOND } from '../time.js';
import { cost, openFirm, proveMailbox, signUp } from './support/people.js';
import {
    busyFirm,
    contentsOf,
    filesOf,
    restoreOn,
    snapshotOf,
    snapshotOfAccounts,
    startKeyed,
    viewOf,
} from './support/snapshots.js';

async function startAfter(server, milliseconds) {
    server.advance(milliseconds);
    await server.restart();
}

test('each team gets one encrypted snapshot a night, at start-up if it was missed', async (t) => {
    const server = await startKeyed(t);
    const [anna, rita] = [await openFirm(server), await openFirm(server, { ownerName: 'Rita' })];
    await startAfter(server, HOUR);
    assert.deepEqual(await filesOf(server), []);

    await startAfter(server, DAY);
    await startAfter(server, 0);
    const first = await filesOf(server);
    assert.equal(first.length, 2);
    for (const [index, { team, owner }] of [anna, rita].entries()) {
        const { users, projects } = await contentsOf(first[index]);
        assert.deepEqual([users.map(({ id }) => id), projects.map(({ teamId }) => teamId)], [[owner.id], [team.id]]);
        assert.doesNotMatch(await readFile(first[index], 'latin1'), /Bianchi|Cantiere|example\.com/);
        assert.equal((await stat(first[index])).mode & 0o077, 0);
    }
});

test('an account without a team is in the night’s snapshot of the accounts, until it is deleted', async (t) => {
    const server = await startKeyed(t);
    assert.deepEqual(await filesOf(server, ACCOUNTS), []);
    const [anna, sola] = [await signUp(server, 'Anna'), await signUp(server, 'Sola')];
    await startAfter(server, DAY);
    const [file] = await filesOf(server, ACCOUNTS);
    const saved = async () => (await contentsOf(file)).users.map(({ email }) => email);
    assert.deepEqual(await saved(), [anna.email, sola.email]);
    assert.doesNotMatch(await readFile(file, 'latin1'), /example\.com/);

    await sola.delete('/me');
    assert.deepEqual(await saved(), [anna.email]);
    await anna.delete('/me');
    assert.deepEqual(await saved(), []);
    assert.equal((await restoreOn(server, file)).counts.users, 0);
});

test('a snapshot of the accounts has each of many pages of them once', async (t) => {
    const server = await startKeyed(t);
    await signUp(server, 'Anna');
    const anna = JSON.parse((await server.dump()).users[0]);
    const copies = Array.from({ length: 1100 }, (_, n) => ({ ...anna, id: randomUUID(), email: `${n}@example.com` }));
    await server.app.services.write(({ db }) => db.insertInto('users').values(copies).execute());
    const { users } = await contentsOf(await snapshotOfAccounts(server));
    assert.deepEqual(users.map((user) => JSON.stringify(user)).sort(), (await server.dump()).users);
});

test('a team’s snapshot has the accounts of those who have been members, and of nobody else', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, teamUrl, hire } = await openFirm(server);
    const [heir, removed] = [await hire('Aldo', 'admin'), await hire('Bice', 'viewer')];
    const [declining, stranger] = [await signUp(server, 'Dino'), await signUp(server, 'Ugo')];
    const invite = await owner.post(`${teamUrl}/invites`, { email: declining.email, role: 'viewer' });
    await proveMailbox(server, declining);
    await declining.post(`/invites/${invite.id}/decline`);
    await owner.post(`${teamUrl}/invites`, { id: stranger.id, email: 'altro@example.com', role: 'viewer' });
    await owner.delete(`${teamUrl}/members/${removed.id}`);
    await owner.post(`${teamUrl}/transfer`, { userId: heir.id });
    await owner.delete(`${teamUrl}/members/${owner.id}`);

    const { users } = await contentsOf(await snapshotOf(server, team));
    assert.deepEqual(users.map(({ displayName }) => displayName).sort(), ['Aldo', 'Anna', 'Bice']);
});

test('a snapshot dated by a clock that ran ahead does not stand in for the night’s', async (t) => {
    const server = await startKeyed(t);
    const { team } = await openFirm(server);
    server.advance(9 * DAY);
    await snapshotOf(server, team);
    await startAfter(server, -8 * DAY);
    assert.equal((await filesOf(server)).length, 2);
});

test('a night whose snapshots fail is logged, and made again at the next start', async (t) => {
    const server = await startKeyed(t, { LOG_LEVEL: 'error' });
    await openFirm(server);
    await writeFile(snapshotsDir(server.settings.dataDir), 'not a folder');
    await startAfter(server, DAY);
    assert.match(server.logged.join(), /nightly run failed/);
    await rm(snapshotsDir(server.settings.dataDir));
    await server.restart();
    assert.equal((await filesOf(server)).length, 1);
});

test('a snapshot of many pages is of one instant, while saves go on', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, entriesUrl } = await openFirm(server);
    for (let round = 0; round < 11; round++) {
        await Promise.all(Array.from({ length: 50 }, () => owner.post(entriesUrl, cost(1))));
    }

    const { database } = server.app.services;
    const { readAtOneInstant } = database;
    const before = await viewOf(owner, team.id);
    t.mock.method(database, 'readAtOneInstant', (work) =>
        readAtOneInstant(async (db) => {
            await db.selectFrom('teams').select('id').execute();
            await owner.post(entriesUrl, cost(1));
            return work(db);
        }),
    );
    const file = await snapshotOf(server, team);
    const { projects, entries, activity } = await contentsOf(file);
    assert.deepEqual([projects[0].lastSeq, new Set(entries.map(({ id }) => id)).size], [550, 550]);
    assert.deepEqual([entries.length, activity.length], [550, 552]);
    await restoreOn(server, file);
    assert.deepEqual(await viewOf(owner, team.id), before);
});

test('every table is in a snapshot, or is recounted, or belongs to no team', async (t) => {
    const server = await startKeyed(t);
    const { takenAt, team, ...saved } = await contentsOf(await snapshotOf(server, (await busyFirm(server)).team));
    const {
        teams,
        sessions,
        endedSessions,
        signInCodes,
        attempts,
        nightlyRuns,
        erasedAccounts,
        retiredIds,
        keyCheck,
        probes,
        days,
        ...tables
    } = await server.dump();
    assert.deepEqual(Object.keys(saved).sort(), Object.keys(tables));
    for (const [table, rows] of Object.entries(saved)) {
        const columns = SAVED_TABLES[table]?.columns ?? Object.keys(JSON.parse(tables[table][0]));
        const asText = (row) => JSON.stringify(row, columns);
        assert.deepEqual(rows.map(asText).sort(), tables[table].map((row) => asText(JSON.parse(row))).sort());
    }
    assert.ok(Object.values(tables).every((rows) => rows.length > 0));
});

test('any changed byte, cut or addition is noticed', async (t) => {
    const server = await startKeyed(t);
    const file = await snapshotOf(server, (await openFirm(server)).team);
    const whole = await readFile(file);
    const variants = [Buffer.concat([whole, Buffer.of(0)])];
    for (let at = 0; at < whole.length; at += at < 40 ? 1 : 13) {
        variants.push(
            whole.subarray(0, at),
            whole.map((byte, index) => (index === at ? byte ^ 1 : byte)),
        );
    }
    for (let end = 32; end < whole.length; end += 4 + whole.readUInt32BE(end)) variants.push(whole.subarray(0, end));
    for (const bytes of variants) {
        await writeFile(file, bytes);
        await assert.rejects(verifySnapshot(file, server.app.services.secrets), /damaged/);
    }
});

test('deleting an account takes it out of every snapshot, invites too, and leaves the rest whole', async (t) => {
    const server = await startKeyed(t);
    const { team, elio, former } = await busyFirm(server);
    const other = await openFirm(server, { ownerName: 'Rita' });
    await other.owner.post(`${other.teamUrl}/invites`, { email: elio.email, role: 'viewer' });
    const files = [await snapshotOf(server, team), await snapshotOf(server, other.team)];
    await other.owner.delete(other.teamUrl);
    const before = await contentsOf(files[0]);

    await Promise.all([elio.delete('/me'), former.delete('/me')]);
    const after = await Promise.all(files.map(contentsOf));
    assert.doesNotMatch(JSON.stringify(after), /\b(elio|franca)\b/i);
    assert.deepEqual([after[0].entries, after[0].memberships.length, after[0].invites.length], [before.entries, 1, 1]);
});

test('a deletion cut short by a crash is finished at the next start, and spares the address’s next account', async (t) => {
    const server = await startKeyed(t);
    const { team, elio, hire } = await busyFirm(server);
    const file = await snapshotOf(server, team);
    const uncleaned = await readFile(file);
    await elio.delete('/me');
    server.advance(SECOND);
    const again = await hire('Elio', 'viewer');
    const later = await snapshotOf(server, team);
    const kept = await contentsOf(later);

    const partial = `${file}.${randomUUID()}.partial`;
    await Promise.all([writeFile(file, uncleaned), writeFile(partial, uncleaned)]);
    await utimes(partial, 0, 0);
    await server.restart();
    assert.doesNotMatch(JSON.stringify(await contentsOf(file)), /\belio\b/i);
    assert.equal((await readdir(snapshotsDir(server.settings.dataDir))).length, 2);
    assert.deepEqual(await contentsOf(later), kept);
    assert.ok(kept.users.some(({ id }) => id === again.id));
});
