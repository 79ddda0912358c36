import { sumNamed, totalOf } from '../totals.js';
import { economicOf } from './economic.js';
import { productivityOf, workOf } from './productivity.js';
import { safetyIndexOf } from './safety.js';
import { timeOf } from './time.js';

const [cashIn, cashOut] = ['inCents', 'outCents'].map(sumNamed);

export const kpisOf = (project, days, today) => {
    const total = totalOf(days, today);
    const work = workOf(total);
    return {
        time: timeOf(project, work, today),
        economic: economicOf(project, total, today),
        productivity: productivityOf(project, work),
        safety: { index: safetyIndexOf(days, today) },
        cash: { inCents: cashIn(total), outCents: cashOut(total), balanceCents: cashIn(total) - cashOut(total) },
    };
};
