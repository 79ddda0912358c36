import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { outboxDir } from '../../server/mail/mailer.js';

export const PASSWORD = 'serramenti';

export const PEOPLE = {
    owner: { role: 'owner', displayName: 'Giulia Ferrari', email: 'giulia@example.com' },
    editor: { role: 'editor', displayName: 'Marco Esposito', email: 'marco@example.com' },
    viewer: { role: 'viewer', displayName: 'Elena Conti', email: 'elena@example.com' },
};

/** Signs a person up, and gives their id and a `call(method, url, body)` that throws on any refusal. */
async function signUp(server, dataDir, { displayName, email }) {
    let tokens = {};
    const send = (method, url, payload) =>
        server.inject({ method, url, payload, headers: { authorization: `Bearer ${tokens.accessToken}` } });

    async function call(method, url, body) {
        let response = await send(method, url, body);
        if (response.statusCode === 401) {
            tokens = (await send('POST', '/auth/refresh', { refreshToken: tokens.refreshToken })).json();
            response = await send(method, url, body);
        }
        if (response.statusCode >= 300) throw new Error(`${method} ${url} was refused: ${response.body}`);
        return response.body && response.json();
    }

    tokens = await call('POST', '/auth/signup', { displayName, email, password: PASSWORD });
    await call('POST', '/auth/code/request', { email });
    const { user } = await call('POST', '/auth/code/verify', { email, code: await lastCodeIn(outboxDir(dataDir)) });
    return { id: user.id, call };
}

async function lastCodeIn(outbox) {
    const newest = (await readdir(outbox)).sort().at(-1);
    const { subject } = await simpleParser(await readFile(join(outbox, newest)));
    return /\d{6}/.exec(subject)[0];
}

/** A subscribed Owner's team, which the other two have joined by invitation. */
export async function openFirm(server, dataDir) {
    const owner = await signUp(server, dataDir, PEOPLE.owner);
    const team = await owner.call('POST', '/teams', { name: 'Serramenti Ferrari' });
    await owner.call('POST', '/me/entitlement/purchase');

    async function hire(person) {
        const { email, role } = person;
        const member = await signUp(server, dataDir, person);
        const invite = await owner.call('POST', `/teams/${team.id}/invites`, { email, role, projectIds: [] });
        await member.call('POST', `/invites/${invite.id}/accept`);
        return { ...member, projectIds: [] };
    }

    return { team, owner, editor: await hire(PEOPLE.editor), viewer: await hire(PEOPLE.viewer) };
}
