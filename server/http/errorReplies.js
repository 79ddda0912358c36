import { InvalidInput } from '../../domain/schemas/check.js';
import { isDiskFull, isLostRace, isOutOfReach } from '../db/faults.js';
import { invalidFields, Refusal } from '../errors.js';

function refusalFor(error) {
    if (error instanceof InvalidInput) return invalidFields(error.fields);
    if (isDiskFull(error)) return new Refusal('storage_full');
    if (isOutOfReach(error)) return new Refusal('unavailable');
    if (isLostRace(error)) return new Refusal('conflict');
    if (error.statusCode === 413) return new Refusal('too_large');
    if ([403, 404, 414].includes(error.statusCode)) return new Refusal('not_found');
    if (error.statusCode < 500) return new Refusal('invalid', { message: 'Richiesta non valida' });
    return new Refusal('internal');
}

export function replyWithError(error, request, reply) {
    const refusal = error instanceof Refusal ? error : refusalFor(error);
    const hasHungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (refusal !== error && refusal.statusCode >= 500 && !hasHungUp)
        request.log.error({ err: error, req: request }, 'Request failed');
    if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
    const { statusCode, code, message, fields, reason } = refusal;
    reply.code(statusCode).send({ code, message, fields, reason });
}

/** What may be logged: never a header, a body, a query string or a failed query's values. */
export const logSerializers = {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url, address: request.ip }),
    err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
};
