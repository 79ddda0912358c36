import { once } from 'node:events';
import { WebSocket } from 'ws';

export async function openSocket(server, person, { asBrowser = false } = {}) {
    const url = `${(await server.address()).replace('http', 'ws')}/ws`;
    const socket = asBrowser
        ? new WebSocket(url, ['bearer', person.accessToken])
        : new WebSocket(url, { headers: { authorization: `Bearer ${person.accessToken}` } });
    const received = [];
    socket.on('message', (data) => received.push(JSON.parse(data)));
    const closed = new Promise((resolve) => socket.on('close', resolve));
    await once(socket, 'open');

    return {
        protocol: socket.protocol,
        /** Resolves to the close code. */
        closed,
        /** Takes the messages up to and including the first of that type. They come in order, so none is still due. */
        async until(type) {
            const position = () => received.findIndex((message) => message.type === type);
            while (position() < 0) await once(socket, 'message', { signal: AbortSignal.timeout(10_000) });
            return received.splice(0, position() + 1);
        },
    };
}
