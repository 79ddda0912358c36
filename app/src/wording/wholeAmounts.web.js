import { createElement } from 'react';
import { splitAroundAmounts } from '../../../domain/display';

const UNBROKEN = { whiteSpace: 'nowrap' };

// With a style and not with invisible characters, so that a copied or searched amount is plain text.
export const keepAmountsWhole = (text) =>
    splitAroundAmounts(text, (amount, key) => createElement('span', { key, style: UNBROKEN }, amount));
