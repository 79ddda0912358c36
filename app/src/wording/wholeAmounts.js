import { splitAroundAmounts } from '../../../domain/display';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00A0';

/** Keeps a line from breaking inside an amount: a minus left at the end of a line turns a loss into a gain. */
export const keepAmountsWhole = (text) =>
    splitAroundAmounts(text, (amount) => amount.replace(/^[-+]/, `$&${WORD_JOINER}`).replace(' ', NO_BREAK_SPACE)).join(
        '',
    );
