import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { open } from '../access/guardRoutes.js';
import { Refusal } from '../errors.js';

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.[\w.]+$/;
const asStored = { ...open(), compress: false };

export async function webAppRoutes(app, { settings }) {
    app.get('/', asStored, ({ reply }) => reply.redirect('/app/'));
    app.get('/app', asStored, ({ reply }) => reply.redirect('/app/'));

    const isBuilt = existsSync(join(settings.webAppDir, 'index.html'));
    if (isBuilt) {
        await app.register(fastifyStatic, {
            root: settings.webAppDir,
            serve: false,
            preCompressed: true,
            cacheControl: false,
            setHeaders: (reply, path) =>
                reply.header(
                    'cache-control',
                    HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
                ),
        });
    }

    app.get('/app/*', asStored, ({ request, reply }) => {
        if (!isBuilt) throw new Refusal('not_found', { message: 'L’app web non è stata compilata su questo server' });
        const path = request.params['*'];
        // A path with no extension is one of the app's screens.
        return reply.sendFile(extname(path) ? path : 'index.html');
    });
}
