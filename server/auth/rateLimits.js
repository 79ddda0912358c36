import fastifyRateLimit from '@fastify/rate-limit';
import { command, deleteBy, oneRow } from '../db/queries.js';
import { tooManyAttempts } from '../errors.js';
import { DAY, HOUR, later, MINUTE } from '../time.js';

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
    passwordOverall: { max: 50, timeWindow: 15 * MINUTE },
    code: { max: 5, timeWindow: 15 * MINUTE },
    codeDaily: { max: 20, timeWindow: DAY },
    codeOverall: { max: 60, timeWindow: DAY },
    inviteSent: { max: 60, timeWindow: HOUR },
    inviteReceived: { max: 10, timeWindow: HOUR },
};

// Each asker has counts of its own at a mailbox, and strangers share a wider one. Known devices share another, which no
// stranger can spend: whoever registered somebody else's address can make as many known devices as they like.
const SIGN_IN_LIMITS = {
    password: { own: ['password'], shared: 'passwordOverall' },
    code: { own: ['codeDaily', 'code'], shared: 'codeOverall' },
};

export async function limitAddresses(app, settings) {
    if (!settings.rateLimit) return;
    await app.register(fastifyRateLimit, {
        global: false,
        errorResponseBuilder: (request, { ttl }) => tooManyAttempts(ttl),
    });
}

const countAttempt = oneRow((db, { id, now, expiresAt, horizon }) => {
    const isRunning = (eb) => eb('attempts.expiresAt', '>', now).and('attempts.expiresAt', '<', horizon);
    const unlessLapsed = (eb, current, fresh) => eb.case().when(isRunning(eb)).then(current).else(eb.ref(fresh)).end();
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
    // What expires beyond the horizon was counted while the clock was ahead.
    const horizon = later(now, 2 * timeWindow);
    const { count, expiresAt } = await countAttempt(db, { id, now, expiresAt: later(now, timeWindow), horizon });
    if (count > max) throw tooManyAttempts(Date.parse(expiresAt) - Date.parse(now));
}

/** Takes back one `spendAttempt`, as for mail that did not leave. */
export const refundAttempt = ({ db, secrets }, limitName, account) =>
    uncountAttempt(db, { id: secrets.digest('attempts', limitName, account) });

const onEveryCount =
    (change) =>
    async (context, kind, { email, asker }) => {
        const { own, shared } = SIGN_IN_LIMITS[kind];
        for (const limitName of own) await change(context, limitName, [email, asker.id]);
        await change(context, shared, [email, asker.isKnown]);
    };

export const spendSignInAttempt = onEveryCount(spendAttempt);

export const refundSignInAttempt = onEveryCount(refundAttempt);

/** The asker has shown who they are, so their wrong passwords no longer count against them. */
export async function forgiveGuesses(context, { email, asker }) {
    await refundSignInAttempt(context, 'password', { email, asker });
    await removeAttempts(context.db, { id: context.secrets.digest('attempts', 'password', [email, asker.id]) });
}

export const removeLapsedAttempts = ({ db, now }) => db.deleteFrom('attempts').where('expiresAt', '<', now).execute();
