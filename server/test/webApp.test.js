import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { startServer, temporaryDir } from './support/harness.js';
import { assertRefused, cost, openFirm } from './support/people.js';

const BUNDLE = `index-${'a1'.repeat(16)}.js`;

async function startWithWebApp(t) {
    const webAppDir = await temporaryDir();
    t.after(() => rm(webAppDir, { recursive: true }));
    const files = { 'index.html': '<p>app</p>', [BUNDLE]: 'start()', [`${BUNDLE}.gz`]: gzipSync('start()') };
    for (const [name, content] of Object.entries(files)) await writeFile(join(webAppDir, name), content);
    return startServer(t, { settings: { webAppDir } });
}

test('any screen’s address gives the page, never from a stale cache, and it works over plain HTTP', async (t) => {
    const server = await startWithWebApp(t);
    assert.equal((await server.request('GET', '/')).headers.location, '/app/');
    for (const url of ['/app/', '/app/progetti/123']) {
        const { body, headers } = await server.request('GET', url);
        assert.deepEqual(
            [body, headers['cache-control'], headers['x-content-type-options']],
            ['<p>app</p>', 'no-cache', 'nosniff'],
        );
        assert.match(headers['content-security-policy'], /default-src 'self'/);
        assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
    }
    for (const url of ['/app/missing.js', '/app/..%2F..%2Fpackage.json', '/app/%00.js']) {
        assert.ok([400, 404].includes((await server.request('GET', url)).status), url);
    }
});

test('a hashed file is served compressed and cached for good', async (t) => {
    const { app } = await startWithWebApp(t);
    const { headers, rawPayload } = await app.inject({
        url: `/app/${BUNDLE}`,
        headers: { 'accept-encoding': 'br, gzip' },
    });
    assert.equal(gunzipSync(rawPayload).toString(), 'start()');
    assert.match(headers['cache-control'], /immutable/);
    assert.match(headers['content-type'], /javascript/);
    assert.equal((await app.inject(`/app/${BUNDLE}`)).body, 'start()');
});

test('the API runs without the web app, and its long answers are compressed and not cached', async (t) => {
    const server = await startServer(t);
    assertRefused(await server.request('GET', '/app/'), 404, 'not_found');
    assert.equal((await server.request('HEAD', '/health')).status, 200);

    const { owner, entriesUrl } = await openFirm(server);
    await Promise.all(Array.from({ length: 50 }, () => owner.post(entriesUrl, cost(1))));
    const sent = { authorization: `Bearer ${owner.accessToken}`, 'accept-encoding': 'gzip' };
    const { headers, rawPayload } = await server.app.inject({ url: entriesUrl, headers: sent });
    assert.deepEqual([JSON.parse(gunzipSync(rawPayload)).items.length, headers['cache-control']], [50, 'no-store']);
});
