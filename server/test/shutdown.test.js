import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { startServer } from './support/harness.js';
import { cost, openFirm } from './support/people.js';
import { openSocket } from './support/sockets.js';

test('a shutdown closes the sockets, and answers and keeps a save that is under way', async (t) => {
    const server = await startServer(t, { durable: true });
    const { owner, entriesUrl } = await openFirm(server);
    const socket = await openSocket(server, owner);
    const headers = { authorization: `Bearer ${owner.accessToken}` };
    const saving = request(`${await server.address()}${entriesUrl}`, { method: 'POST', headers });
    saving.flushHeaders();
    await once(server.app.server, 'request');

    const restarted = server.restart();
    await socket.closed;
    saving.end(JSON.stringify(cost(100)));
    const [response] = await once(saving, 'response');
    assert.equal(response.resume().statusCode, 201);
    await restarted;
    assert.equal((await owner.list(entriesUrl)).length, 1);
});
