import { sumNamed } from '../totals.js';
import { percent, ratio } from './ratio.js';

const SLOW_BELOW_PCT = 90;

const [unitsIn, secondsIn] = ['units', 'seconds'].map(sumNamed);

/** The units fitted and the person-seconds worked. */
export const workOf = (total) => ({ units: unitsIn(total), seconds: secondsIn(total) });

export const productivityOf = ({ plannedUnits, plannedHours }, { units, seconds }) => {
    const hours = seconds / 3600;
    return {
        units,
        hours,
        unitsPerHour: ratio(units, hours),
        indexPct: plannedHours === 0 ? null : percent(units * plannedHours, hours * plannedUnits),
    };
};

export const isSlow = ({ indexPct }) => indexPct !== null && indexPct < SLOW_BELOW_PCT;
