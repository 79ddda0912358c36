// Members who may see no money. Every answer about a team passes through `shownTo`.
import { Refusal } from '../errors.js';

export const hidesAmounts = ({ memberships = [] }) => memberships.some(({ seesAmounts }) => !seesAmounts);

export const amountsRefusal = () => new Refusal('forbidden', { message: 'Il tuo accesso non comprende gli importi' });

/** Inside a write's transaction, so that one whose answer cannot be shown is undone too. */
export function shownTo(context, { withoutAmounts }, answer) {
    if (answer === undefined || !hidesAmounts(context)) return answer;
    const shown = withoutAmounts(answer, context);
    if (!shown) throw amountsRefusal();
    return shown;
}

// For a route's `withoutAmounts`.

export const holdsNoAmounts = (answer) => answer;

export const inList =
    (withoutAmounts) =>
    ({ items, nextCursor }) => ({ items: items.flatMap((item) => withoutAmounts(item) ?? []), nextCursor });

/** A feed may span teams, in some of which the caller sees amounts. */
export const inFeed =
    (withoutAmounts) =>
    (page, { memberships }) => {
        const isWhole = (item) => memberships.some(({ teamId, seesAmounts }) => seesAmounts && teamId === item.teamId);
        return { ...inList((item) => (isWhole(item) ? item : withoutAmounts(item)))(page), total: page.total };
    };
