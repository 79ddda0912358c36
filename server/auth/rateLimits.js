import fastifyRateLimit from '@fastify/rate-limit';
import { command, deleteBy, oneRow } from '../db/queries.js';
import { Refusal } from '../errors.js';
import { DAY, HOUR, later, MINUTE, SECOND } from '../time.js';

/** For a route's `config.rateLimit`. Wide enough for a whole office behind one address. */
export const PER_ADDRESS = {
    signIn: { max: 200, timeWindow: 10 * MINUTE },
    signUp: { max: 60, timeWindow: HOUR },
    mail: { max: 200, timeWindow: HOUR },
    refresh: { max: 600, timeWindow: MINUTE },
    download: { max: 30, timeWindow: HOUR },
};

const PER_ACCOUNT = {
    password: { max: 10, timeWindow: 15 * MINUTE },
    code: { max: 5, timeWindow: 15 * MINUTE },
    codeDaily: { max: 20, timeWindow: DAY },
    inviteSent: { max: 60, timeWindow: HOUR },
    inviteReceived: { max: 10, timeWindow: HOUR },
};

export async function limitAddresses(app, settings) {
    if (!settings.rateLimit) return;
    await app.register(fastifyRateLimit, {
        global: false,
        errorResponseBuilder: () => new Refusal('too_many_requests'),
    });
}

const countAttempt = oneRow((db, { id, now, expiresAt }) => {
    const unlessLapsed = (eb, current, fresh) =>
        eb.case().when('attempts.expiresAt', '>', now).then(current).else(eb.ref(fresh)).end();
    return db
        .insertInto('attempts')
        .values({ id, count: 1, expiresAt })
        .onConflict((clash) =>
            clash.column('id').doUpdateSet((eb) => ({
                count: unlessLapsed(eb, eb('attempts.count', '+', 1), 'excluded.count'),
                expiresAt: unlessLapsed(eb, eb.ref('attempts.expiresAt'), 'excluded.expiresAt'),
            })),
        )
        .returningAll();
});

const uncountAttempt = command((db, { id }) =>
    db
        .updateTable('attempts')
        .set((eb) => ({ count: eb('count', '-', 1) }))
        .where('id', '=', id)
        .where('count', '>', 0),
);

const removeAttempts = deleteBy('attempts', 'id');

/** Counted in the database, so the limit holds across restarts and servers. */
export async function spendAttempt({ db, now, secrets, settings }, limitName, account) {
    if (!settings.rateLimit) return;
    const { max, timeWindow } = PER_ACCOUNT[limitName];
    const id = secrets.digest('attempts', limitName, account);
    const { count, expiresAt } = await countAttempt(db, { id, now, expiresAt: later(now, timeWindow) });
    if (count <= max) return;
    const retryAfterSeconds = Math.ceil((Date.parse(expiresAt) - Date.parse(now)) / SECOND);
    throw new Refusal('too_many_requests', { retryAfterSeconds });
}

/** Takes back one `spendAttempt`, as for mail that did not leave. */
export const refundAttempt = ({ db, secrets }, limitName, account) =>
    uncountAttempt(db, { id: secrets.digest('attempts', limitName, account) });

export const forgetAttempts = ({ db, secrets }, limitName, account) =>
    removeAttempts(db, { id: secrets.digest('attempts', limitName, account) });

export const removeLapsedAttempts = ({ db, now }) => db.deleteFrom('attempts').where('expiresAt', '<', now).execute();
