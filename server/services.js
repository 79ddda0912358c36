import { romeDateAt } from '../domain/dates.js';
import { extended } from '../domain/records.js';
import { createTokens } from './auth/tokens.js';
import { createEraser } from './backup/erasure.js';
import { openDatabase } from './db/index.js';
import { createHealth } from './health.js';
import { createLongReads } from './longReads/index.js';
import { createMailer } from './mail/mailer.js';
import { createNightly } from './nightly/routine.js';
import { createDaysCache } from './projects/days.js';
import { createPurger } from './purge.js';
import { createPush } from './push/alerts.js';
import { createQuotas } from './quotas.js';
import { createHub } from './realtime/hub.js';
import { MINUTE } from './time.js';

/** The date in Rome is slow to work out, and changes only on a whole minute. */
function romeCalendar() {
    let known = {};
    return (instant) => {
        const minute = Math.floor(instant / MINUTE);
        if (known.minute !== minute) known = { minute, date: romeDateAt(instant) };
        return known.date;
    };
}

/** What a request's write will lock first. */
const laneOf = (request) => request?.params.projectId ?? request?.params.teamId ?? request?.token?.userId;

export async function createServices(app, { settings, clock }) {
    const database = await openDatabase(settings, 'server');
    const dateAt = romeCalendar();

    const services = {
        settings,
        clock,
        database,
        secrets: database.secrets,
        log: app.log,
        db: database.db,
        bus: await database.openBus(app.log),
        daysCache: createDaysCache(),

        /** A context: the services, at one instant. It is a plain object, so spreading it keeps them. */
        read(extras) {
            const instant = clock();
            return { now: instant.toISOString(), today: dateAt(instant), ...services, ...extras };
        },

        /**
         * Runs `work(context)` in a transaction, and publishes `context.events` once it is committed. Where other writes share
         * the transaction, `context.atEnd(key, work)` does once, after them all, what each of them would.
         */
        async write(work, extras) {
            let events;
            const run = async (step, db, atEnd) => {
                const own = [];
                const outcome = await step(services.read(extended(extras, { db, events: own, atEnd })));
                if (own.length > 0) await services.bus.stage(db, own);
                events.push(...own);
                return outcome;
            };
            const result = await database
                .transact((db, atEnd) => {
                    events = [];
                    return run(work, db, atEnd && ((key, ending) => atEnd(key, () => run(ending, db))));
                }, laneOf(extras?.request))
                .catch((error) => {
                    services.health.noteFault(error);
                    throw error;
                });
            if (events.length > 0) {
                services.bus.publish(events);
                services.push.notify(events);
            }
            return result;
        },

        async close() {
            await services.nightly.close();
            await services.purger.close();
            await services.longReads.close();
            await services.push.close();
            await services.bus.close();
            await services.hub.close();
            await services.eraser.idle();
            await database.close();
        },
    };
    services.tokens = await createTokens(app, services);
    services.health = createHealth(services);
    services.quotas = createQuotas(services);
    services.longReads = createLongReads(services);
    services.purger = createPurger(services);
    services.mailer = createMailer(services);
    app.addHook('preClose', services.mailer.close);
    services.hub = createHub(services);
    services.push = createPush(services);
    services.eraser = createEraser(services);
    services.nightly = createNightly(services);
    return services;
}
