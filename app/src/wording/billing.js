import { romeDateAt } from '../../../domain/dates';
import { showDate } from '../../../domain/display';
import { t } from '../locales';

const stateOf = ({ active, trial, renews, trialAvailable }) => {
    if (!active) return trialAvailable ? 'unused' : trial ? 'trialOver' : 'expired';
    return renews ? 'renewing' : trial ? 'trial' : 'cancelled';
};

/** An Entitlement as `{ title, hint }`. */
export const entitlementTextOf = (entitlement) => {
    const state = stateOf(entitlement);
    const date = entitlement.expiresAt && showDate(romeDateAt(entitlement.expiresAt));
    return { title: t(`billing.states.${state}`), hint: t(`billing.stateHints.${state}`, { date }) };
};
