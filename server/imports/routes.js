import { aboutFile, FILE_TOO_LARGE } from '../../domain/imports/limits.js';
import { visibleParts } from '../access/feeds.js';
import { needs } from '../access/guardRoutes.js';
import { Refusal } from '../errors.js';
import { replyWithError } from '../http/errorReplies.js';
import { queryOf } from '../http/input.js';
import { showKnown } from './known.js';
import { largeBodies } from './largeBodies.js';
import { previewFile } from './preview.js';
import { importPages, listImports, partsOfImport, presentImport } from './queries.js';
import { createReader } from './reader.js';
import { replayImport, requireSomeProject, saveImport, showEffect } from './save.js';
import { inSlices } from './slices.js';
import { chooseForSupplier, listIgnoredSuppliers } from './suppliers.js';
import { findImport, requireUndoable, showImport, undoImport } from './undo.js';

async function listPastImports(context) {
    const { db, request } = context;
    const page = importPages.read(queryOf(request));
    const [visible] = visibleParts(context);
    const rows = await listImports(db, { ...visible, ...page });
    const { items, nextCursor } = importPages.page(rows, page, (key) => partsOfImport(db, { ...visible, ...key }));
    return { items: (await Promise.all(items)).filter((parts) => parts.length > 0).map(presentImport), nextCursor };
}

function refuseFile(error, request, reply) {
    const tooLarge = () =>
        new Refusal('too_large', { message: aboutFile(request.query.name ?? 'File', FILE_TOO_LARGE) });
    replyWithError(error.statusCode === 413 ? tooLarge() : error, request, reply);
}

const sliced = (handler) => (context) => {
    context.quotas.pace('writes', context.caller.id);
    return handler(inSlices(context));
};

export async function importRoutes(app) {
    const imports = '/teams/:teamId/imports';
    const ignored = '/teams/:teamId/ignored-suppliers';
    const large = largeBodies();
    const importing = (rules) => needs('team', 'cost.import', rules, { ownTransaction: true });
    const reading = (rules) => importing({ isPaid: () => false, ...rules });

    const reader = createReader();
    app.addHook('onClose', reader.close);
    await app.register(async (uploads) => {
        uploads.removeAllContentTypeParsers();
        uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes));
        const options = { ...importing(), ...large, errorHandler: refuseFile };
        uploads.post(
            `${imports}/preview`,
            options,
            sliced((context) => previewFile(context, reader)),
        );
    });

    app.post(`${imports}/known`, { ...importing(), ...large }, sliced(showKnown));
    app.post(`${imports}/effect`, { ...importing({ target: requireSomeProject }), ...large }, sliced(showEffect));
    app.post(
        imports,
        { ...importing({ target: requireSomeProject, replay: replayImport }), ...large },
        sliced(saveImport),
    );
    app.get(imports, reading(), listPastImports);
    app.get(`${imports}/:importId`, reading({ target: findImport }), sliced(showImport));
    app.delete(`${imports}/:importId`, importing({ target: findImport, guard: requireUndoable }), sliced(undoImport));
    app.get(ignored, reading(), listIgnoredSuppliers);
    app.post(ignored, needs('team', 'cost.import'), chooseForSupplier);
}
