import { CASH } from './cash.js';
import { COST } from './cost.js';
import { LOG } from './log.js';
import { SAFETY } from './safety.js';

/**
 * What each kind of entry is:
 * - `fields`, with their schemas, and `tidied(entry, parent, stored)` for the rules across lines;
 * - `defaults`, where a field added later goes, so that stored entries have it too;
 * - `sumNames`, and `sumsOf(entry)`, its `[name, amount]` pairs in the day's totals;
 * - `countsAtOnce(entry)`, if it does not wait for its date;
 * - `holdsNoMoney`, without which it is hidden from members who see no amounts;
 * - `doubts`, which are valid but worth a question.
 */
export const KIND_RULES = { cost: COST, log: LOG, cash: CASH, safety: SAFETY };

export const ENTRY_KINDS = Object.keys(KIND_RULES);
