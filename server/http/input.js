import { check } from '../../domain/schemas/check.js';
import { isStorableText, isUuid } from '../../domain/schemas/fields.js';
import { invalidFields, Refusal } from '../errors.js';

const MAX_DEPTH = 3;

/** Refuses what no route takes and what would trip the code that reads it. */
export function checkShape(value, field, depth = 1) {
    if (value === null || typeof value !== 'object') return;
    if (depth > MAX_DEPTH) throw invalidFields({ [field]: 'Valore non valido' });
    for (const [key, inner] of Object.entries(value)) {
        if (key in Object.prototype) throw invalidFields({ [field ?? key]: 'Campo non valido' });
        checkShape(inner, field ?? key, depth + 1);
    }
}

function parsed(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/** The body is kept as text until a route asks for it, so that a malformed one never outranks a refusal of access. */
export function keepBodiesAsText(app) {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes.toString()));
}

/** The body for the access check, which may look at a field but must not refuse it. */
export const uncheckedBody = (request) => (request.json ??= parsed(request.body || '{}')) ?? {};

/** An id in the unchecked body, or null. */
export function sentId(request, field = 'id') {
    const id = uncheckedBody(request)[field];
    return isUuid(id) ? id.toLowerCase() : null;
}

/** For a body too large to check at once. The route calls `checkShape` on each part that it reads. */
export function largeBodyOf(request) {
    const body = uncheckedBody(request);
    if (request.json === null || typeof body !== 'object' || Array.isArray(body)) {
        throw new Refusal('invalid', { message: 'La richiesta deve contenere un oggetto JSON' });
    }
    return body;
}

export function bodyOf(request) {
    const body = largeBodyOf(request);
    checkShape(body);
    return body;
}

export const checkedBody = (request, schema, options) => check(schema, bodyOf(request), options);

/** A parameter left empty counts as not given. */
export function queryOf(request) {
    const given = Object.entries(request.query).filter(([, value]) => value !== '');
    const repeated = given.find(([, value]) => Array.isArray(value));
    if (repeated) throw invalidFields({ [repeated[0]]: 'Indica un solo valore' });
    const unreadable = given.find(([, value]) => !isStorableText(value));
    if (unreadable) throw invalidFields({ [unreadable[0]]: 'Il testo contiene caratteri non ammessi' });
    return Object.fromEntries(given);
}
