import fastifyCompress from '@fastify/compress';
import Fastify from 'fastify';
import { LIMITS } from '../domain/limits.js';
import { guardRoutes, open } from './access/guardRoutes.js';
import { accountRoutes } from './account/routes.js';
import { activityRoutes } from './activity/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { limitAddresses } from './auth/rateLimits.js';
import { authRoutes } from './auth/routes.js';
import { billingRoutes } from './billing/routes.js';
import { changeOrderRoutes } from './changeOrders/routes.js';
import { entryRoutes } from './entries/routes.js';
import { Refusal } from './errors.js';
import { logSerializers, replyWithError } from './http/errorReplies.js';
import { keepBodiesAsText } from './http/input.js';
import { securityHeaders } from './http/securityHeaders.js';
import { releaseConnectionsOnClose } from './http/shutdown.js';
import { webAppRoutes } from './http/webApp.js';
import { importRoutes } from './imports/routes.js';
import { inviteRoutes } from './invites/routes.js';
import { recountOutdated } from './projects/recount.js';
import { projectRoutes } from './projects/routes.js';
import { acceptSockets, realtimeRoutes } from './realtime/routes.js';
import { reportRoutes } from './reports/routes.js';
import { createServices } from './services.js';
import { spreadsheetRoutes } from './spreadsheet/routes.js';
import { teamRoutes } from './teams/routes.js';
import { SECOND } from './time.js';

const ROUTES = [
    authRoutes,
    accountRoutes,
    billingRoutes,
    teamRoutes,
    inviteRoutes,
    projectRoutes,
    changeOrderRoutes,
    entryRoutes,
    importRoutes,
    alertRoutes,
    activityRoutes,
    reportRoutes,
    spreadsheetRoutes,
    realtimeRoutes,
    webAppRoutes,
];

// Below this, compressing an answer takes longer than sending it.
const COMPRESS_FROM_BYTES = 8 * 1024;

/** The server, not yet listening. `onRoute` is told of every route as it is added. */
export async function buildServer({ settings, clock = () => new Date(), logStream, onRoute }) {
    const app = Fastify({
        logger: { level: settings.logLevel, serializers: logSerializers, stream: logStream },
        trustProxy: settings.trustProxy,
        bodyLimit: LIMITS.bodyBytes,
        requestTimeout: 60 * SECOND,
        frameworkErrors: replyWithError,
        // A request that arrives during a shutdown is answered, and its connection closed.
        return503OnClosing: false,
    });
    const services = await createServices(app, { settings, clock });
    app.decorate('services', services);
    app.decorate('runNightly', services.nightly.run);
    app.addHook('onClose', services.close);

    releaseConnectionsOnClose(app);
    keepBodiesAsText(app);
    app.setErrorHandler(replyWithError);
    app.setNotFoundHandler((request, reply) => replyWithError(new Refusal('not_found'), request, reply));
    if (onRoute) app.addHook('onRoute', onRoute);
    guardRoutes(app, services);

    await securityHeaders(app);
    await limitAddresses(app, settings);
    await acceptSockets(app);
    await app.register(fastifyCompress, {
        encodings: ['gzip'],
        threshold: COMPRESS_FROM_BYTES,
        globalDecompression: false,
    });

    app.get('/health', open(), services.health.check);
    for (const addRoutes of ROUTES) await addRoutes(app, services);

    await recountOutdated(services);
    await services.purger.resume();
    await services.nightly.start();
    return app;
}
