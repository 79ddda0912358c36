import fastifyWebsocket from '@fastify/websocket';
import { signedIn } from '../access/guardRoutes.js';
import { Refusal } from '../errors.js';

export const acceptSockets = (app) =>
    app.register(fastifyWebsocket, {
        options: {
            // Clients only listen.
            maxPayload: 1024,
            // A phone that has lost its signal must not hold up a shutdown.
            closeTimeout: 2000,
            // Never the second subprotocol, which is the token.
            handleProtocols: (offered) => offered.has('bearer') && 'bearer',
        },
    });

export function realtimeRoutes(app, { hub }) {
    const wsHandler = (socket, request) => hub.join(socket, request.token);
    const guard = ({ quotas, caller }) => quotas.require('sockets', hub.countOf(caller.id) + 1);
    app.get('/ws', { wsHandler, ...signedIn({ guard }) }, () => {
        throw new Refusal('not_found');
    });
}
