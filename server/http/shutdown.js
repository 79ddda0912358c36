import { SECOND } from '../time.js';

const SWEEP_EVERY = SECOND / 20;
const PATIENCE = 5 * SECOND;

/** Requests under way are answered. Without this, their kept-alive connections would hold up a shutdown for a minute. */
export function releaseConnectionsOnClose(app) {
    app.addHook('preClose', async () => {
        if (!app.server.listening) return;
        const sweeper = setInterval(() => app.server.closeIdleConnections(), SWEEP_EVERY);
        const deadline = setTimeout(() => app.server.closeAllConnections(), PATIENCE);
        app.server.once('close', () => [sweeper, deadline].forEach(clearTimeout));
    });
}
