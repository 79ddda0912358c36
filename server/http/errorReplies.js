import { InvalidInput } from '../../domain/schemas/check.js';
import { invalidFields, Refusal } from '../errors.js';

// SQLite's codes, then PostgreSQL's.
const DISK_FULL = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100', 'ENOSPC', 'EDQUOT'];
const LOST_RACE = [
    ...['SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_FOREIGNKEY'],
    ...['23505', '23503'],
];

function refusalFor(error) {
    if (error instanceof InvalidInput) return invalidFields(error.fields);
    if (DISK_FULL.includes(error.code)) return new Refusal('storage_full');
    if (LOST_RACE.includes(error.code)) return new Refusal('conflict');
    if (error.statusCode === 413) return new Refusal('too_large');
    if ([403, 404, 414].includes(error.statusCode)) return new Refusal('not_found');
    if (error.statusCode < 500) return new Refusal('invalid', { message: 'Richiesta non valida' });
    return new Refusal('internal');
}

export function replyWithError(error, request, reply) {
    const refusal = error instanceof Refusal ? error : refusalFor(error);
    if (refusal !== error && refusal.statusCode >= 500)
        request.log.error({ err: error, req: request }, 'Request failed');
    if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
    reply.code(refusal.statusCode).send({ code: refusal.code, message: refusal.message, fields: refusal.fields });
}

/** What may be logged: never a header, a body, a query string or a failed query's values. */
export const logSerializers = {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url, address: request.ip }),
    err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
};
