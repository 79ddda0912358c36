import helmet from 'helmet';

// Fastify's plugin for it works these out anew for every request.
const setHeaders = helmet({
    contentSecurityPolicy: {
        // The defaults upgrade every request to HTTPS, which breaks a plain HTTP server on a LAN.
        useDefaults: false,
        directives: {
            defaultSrc: ["'self'"],
            // react-native-web writes its styles inline.
            styleSrc: ["'self'", "'unsafe-inline'"],
            imgSrc: ["'self'", 'data:', 'blob:'],
            objectSrc: ["'none'"],
            baseUri: ["'self'"],
            formAction: ["'self'"],
            frameAncestors: ["'self'"],
        },
    },
    // Browsers ignore these two over plain HTTP, with an error in the console.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
});

export const securityHeaders = (app) =>
    app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, done));
