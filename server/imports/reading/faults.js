/** A file cannot be read. Inside a ZIP, the others still are. */
export class Unreadable extends Error {}

/** A limit is passed, which ends the whole reading. */
export class PastLimit extends Error {}

export const ZERO_AMOUNT = 'L’importo è zero';

export const otherCurrency = (currency) => `La valuta è ${currency}: registra a mano il costo in euro`;
