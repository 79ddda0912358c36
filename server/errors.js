import { showCount } from '../domain/display.js';
import { HOUR, MINUTE, SECOND } from './time.js';

const REFUSALS = {
    invalid: [400, 'Controlla i dati inseriti'],
    unauthenticated: [401, 'Accedi per continuare'],
    wrong_credentials: [401, 'E-mail o password non corretti'],
    wrong_code: [401, 'Codice errato o scaduto'],
    subscription_required: [402, 'Attiva l’abbonamento per continuare a modificare i dati'],
    forbidden: [403, 'Operazione non consentita'],
    email_unverified: [403, 'Conferma il tuo indirizzo e-mail con un codice per rispondere all’invito'],
    not_found: [404, 'Elemento non trovato'],
    stale_version: [409, 'Modificato da un altro utente'],
    archived: [409, 'Il progetto è archiviato: ripristinalo per modificarlo'],
    email_taken: [409, 'Esiste già un account con questa e-mail'],
    no_account: [409, 'Non c’è nessun account con questa e-mail'],
    password_needed: [409, 'Inserisci la password dell’account per conservarla'],
    already_member: [409, 'Questa persona fa già parte del team'],
    invite_expired: [409, 'L’invito è scaduto: chiedi di inviarlo di nuovo'],
    owns_team: [409, 'Prima trasferisci o elimina i team di cui sei proprietario'],
    conflict: [409, 'I dati sono cambiati nel frattempo: ricarica e riprova'],
    quota_reached: [409, 'È stato raggiunto un limite'],
    too_large: [413, 'La richiesta è troppo grande'],
    too_many_requests: [429, 'Troppi tentativi: riprova più tardi'],
    internal: [500, 'Errore del server: riprova tra poco'],
    unavailable: [503, 'Il server ha un guasto: non raggiunge il suo database'],
    mail_failed: [503, 'Non è stato possibile inviare l’e-mail: riprova'],
    storage_full: [507, 'Lo spazio sul server è esaurito: i dati non sono stati salvati'],
};

/** An answer other than success, in the words the user will read. */
export class Refusal extends Error {
    constructor(code, { message, fields, reason, retryAfterSeconds } = {}) {
        const [statusCode, usualMessage] = REFUSALS[code];
        super(message ?? usualMessage);
        Object.assign(this, { code, statusCode, fields, reason, retryAfterSeconds });
    }
}

export const invalidFields = (fields) => new Refusal('invalid', { message: Object.values(fields)[0], fields });

export const conflict = (message) => new Refusal('conflict', { message });

const showWait = (wait) =>
    wait > 2 * HOUR ? `${Math.ceil(wait / HOUR)} ore` : showCount(Math.ceil(wait / MINUTE), 'minuto', 'minuti');

/** `wait` is in milliseconds. */
export const tooManyAttempts = (wait) =>
    new Refusal('too_many_requests', {
        message: `Troppi tentativi: riprova tra ${showWait(wait)}`,
        retryAfterSeconds: Math.ceil(wait / SECOND),
    });

/** `version` is the one that the caller last saw, if they said. */
export function requireVersion(version, stored) {
    if (version !== undefined && version !== stored.version) throw new Refusal('stale_version');
}

export function found(row) {
    if (!row) throw new Refusal('not_found');
    return row;
}

/** A reason not to start, or not to run a command, that the operator can act on, shown without a stack trace. */
export class OperatorError extends Error {}
