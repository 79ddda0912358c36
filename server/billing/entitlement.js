import { DAY, later } from '../time.js';

// The local provider: nothing is charged, and a subscription renews each week until it is cancelled. Each change
// gives the columns of the account to update, or null when there is nothing to change.
const WEEK = 7 * DAY;

export const isEntitled = ({ renews, entitledUntil }, now) => Boolean(renews) || (entitledUntil ?? '') > now;

export const hasUnusedTrial = (account, now) => !account.trialUsed && !isEntitled(account, now);

export const canKeepTeamWritable = (account, now) => !account.trialUsed || isEntitled(account, now);

/** Renewals are counted when reading, so none can be missed while the server is down. */
function expiryOf({ renews, entitledUntil }, now) {
    if (!renews || entitledUntil > now) return entitledUntil;
    const weeks = Math.floor((Date.parse(now) - Date.parse(entitledUntil)) / WEEK) + 1;
    return later(entitledUntil, weeks * WEEK);
}

export const trialStarted = (account, { now, settings }) =>
    hasUnusedTrial(account, now)
        ? { trialUsed: 1, onTrial: 1, entitledUntil: later(now, settings.trialDays * DAY) }
        : null;

export function purchased(account, { now }) {
    if (!isEntitled(account, now)) return { renews: 1, onTrial: 0, entitledUntil: later(now, WEEK) };
    // The days of trial that are left are kept, and a cancelled subscription simply resumes.
    return { renews: 1, onTrial: 0, entitledUntil: later(account.entitledUntil, account.onTrial ? WEEK : 0) };
}

export const cancelled = (account, { now }) =>
    account.renews ? { renews: 0, entitledUntil: expiryOf(account, now) } : null;

export const presentEntitlement = (account, { now, settings }) => ({
    userId: account.id,
    active: isEntitled(account, now),
    trial: Boolean(account.onTrial),
    expiresAt: expiryOf(account, now),
    trialAvailable: hasUnusedTrial(account, now),
    renews: Boolean(account.renews),
    trialDays: settings.trialDays,
    priceCents: settings.priceCents,
});
