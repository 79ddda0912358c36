// Far above any real use. They keep one account from filling the server that others share.
import { LRUCache } from 'lru-cache';
import { showCount, showNumber } from '../domain/display.js';
import { Refusal } from './errors.js';
import { MINUTE, SECOND } from './time.js';

const TOTALS = {
    teams: [50, (most) => `Un account può avere al massimo ${most} team di sua proprietà: eliminane o cedine uno`],
    projects: [5000, (most) => `Un team può avere al massimo ${most} progetti, compresi gli archiviati`],
    members: [500, (most) => `Un team può avere al massimo ${most} persone, contando gli inviti in attesa`],
    entries: [250_000, (most) => `Un progetto può avere al massimo ${most} registrazioni`],
    sockets: [100, (most) => `Un account può avere al massimo ${most} dispositivi collegati insieme`],
};
const PER_MINUTE = {
    writes: [3000, 'Troppe modifiche in un minuto'],
    exports: [30, 'Troppe esportazioni in un minuto'],
};

export function createQuotas({ settings, clock }) {
    const most = Object.fromEntries(
        Object.entries({ ...TOTALS, ...PER_MINUTE }).map(([name, [count]]) => [name, count]),
    );
    const minutes = new LRUCache({ max: 20_000 });

    return {
        most,

        require(name, count) {
            if (count > most[name])
                throw new Refusal('quota_reached', { message: TOTALS[name][1](showNumber(most[name])) });
        },

        /** Counted in this server's memory, so that a refusal costs no write. */
        pace(name, userId) {
            if (!settings.rateLimit) return;
            const [key, now] = [`${name} ${userId}`, clock().getTime()];
            if (!(Math.abs(now - minutes.get(key)?.from) < MINUTE)) minutes.set(key, { from: now, count: 0 });
            const minute = minutes.get(key);
            if (++minute.count <= most[name]) return;
            const retryAfterSeconds = Math.ceil((minute.from + MINUTE - now) / SECOND);
            const message = `${PER_MINUTE[name][1]}: riprova tra ${showCount(retryAfterSeconds, 'secondo', 'secondi')}`;
            throw new Refusal('too_many_requests', { message, retryAfterSeconds });
        },
    };
}
