import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../../domain/limits.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, openFirm } from './support/people.js';
import { addressOf, populate, ROUTE_TABLE } from './support/routeTable.js';

const ODD_TEXTS = [
    '',
    'a\0b',
    '\ud800',
    '😀‮',
    "'; --",
    '%_!\\',
    '__proto__',
    '9'.repeat(400),
    '0000-00-00',
    '9999-12-31',
];
const ODD_VALUES = [
    ...ODD_TEXTS,
    ...[null, true, -1, 0.5, 1e308, 2 ** 53, 'x'.repeat(20_000)],
    ...[[], [null], [[[[[]]]]], ['\0'], {}, { toString: 1 }, { length: 1e9 }, { budgetPct: [] }],
    ...fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), { seed: 8, numRuns: 5 }),
];
const ODD_BODIES = [
    'null',
    '[]',
    '"x"',
    '7',
    '{',
    '['.repeat(30_000) + ']'.repeat(30_000),
    '{"__proto__":{"role":"x"}}',
];
const ODD_IN_URLS = ['%00', '%ED%A0%80', '%', '..%2F..', '-1', '1e9', 'x'.repeat(300), '%F0%9F%98%80', 'constructor'];
const QUERY_NAMES = 'limit cursor q kind category line direction from to archived status teamId projectId'.split(' ');

function* oddRequestsTo(route, world) {
    const validBody = ROUTE_TABLE[route][1];
    const [, url] = addressOf(route, world.ids);
    for (const name of Object.keys(world.ids).filter((id) => route.includes(`:${id}`))) {
        for (const odd of ODD_IN_URLS) yield [addressOf(route, { ...world.ids, [name]: odd })[1], validBody?.(world)];
    }
    if (/^GET .*(s|activity)$/.test(route)) {
        const [path] = url.split('?');
        for (const name of QUERY_NAMES) yield* [...ODD_IN_URLS, `a&${name}=b`].map((odd) => [`${path}?${name}=${odd}`]);
    }
    if (!validBody) return;
    yield* ODD_BODIES.map((body) => [url, body]);
    for (const field of Object.keys(validBody(world))) {
        yield* ODD_VALUES.map((odd) => [url, { ...validBody(world), [field]: odd }]);
    }
}

test('no wrong type, huge value or odd text gets a 500 from any route', async (t) => {
    const server = await startServer(t, { env: { LOG_LEVEL: 'error' } });
    const world = await populate(server);
    const before = await server.dump();
    for (const [route, [expected]] of Object.entries(ROUTE_TABLE)) {
        const token = (expected[0] === 403 ? world.viewer : world.owner).accessToken;
        for (const [url, body] of oddRequestsTo(route, world)) {
            const answer = await server.request(route.split(' ')[0], url, { token, body });
            const asked = `${route} ${url} ${JSON.stringify(body)?.slice(0, 200)}`;
            assert.ok(answer.status < 500, `${asked}: ${server.logged.at(-1)}`);
            if (answer.status >= 400) assert.match(answer.body.code, /^[a-z_]+$/, asked);
        }
        await server.rewindTo(before);
    }
});

test('input past a limit is refused in Italian', async (t) => {
    const { owner, entriesUrl } = await openFirm(await startServer(t));
    const describing = (length) => owner.send('POST', entriesUrl, cost(1, { description: 'è'.repeat(length) }));
    assert.equal((await describing(LIMITS.description)).status, 201);
    assert.deepEqual((await describing(LIMITS.description + 1)).body.fields, {
        description: 'Al massimo 500 caratteri',
    });
    assertRefused(await describing(LIMITS.bodyBytes), 413, 'too_large');
    assertRefused(await owner.send('GET', `${entriesUrl}?limit=${LIMITS.pageSize + 1}`), 400, 'invalid');
    assert.deepEqual((await owner.send('GET', '/altrove')).body, {
        code: 'not_found',
        message: 'Elemento non trovato',
    });
});
