import { LIMITS } from '../limits.js';
import { decimal, optionalText, wholeNumber } from '../schemas/fields.js';

const FAR_BEYOND_PLAN_PCT = 120;

// Whole seconds, because sums of decimal hours would drift as entries come and go.
export const secondsWorkedIn = ({ hours, people }) => Math.round(hours * 3600) * people;

export const LOG = {
    fields: {
        units: wholeNumber(0, LIMITS.units),
        hours: decimal(0, LIMITS.hoursPerLog),
        people: wholeNumber(1, LIMITS.peoplePerLog),
        notes: optionalText(LIMITS.notes),
    },
    defaults: { units: 0, people: 1 },
    holdsNoMoney: true,
    sumNames: ['units', 'seconds'],
    sumsOf: (log) => Object.entries({ units: log.units, seconds: secondsWorkedIn(log) }),
    doubts: [
        { name: 'noWork', fields: ['units', 'hours'], holds: ({ units, hours }) => units === 0 && hours === 0 },
        { name: 'noHours', fields: ['units', 'hours'], holds: ({ units, hours }) => units > 0 && hours === 0 },
        {
            name: 'beyondPlan',
            fields: ['units'],
            holds: ({ units }, { plannedUnits, otherUnits }) =>
                units > 0 && plannedUnits > 0 && (otherUnits + units) * 100 > plannedUnits * FAR_BEYOND_PLAN_PCT,
        },
    ],
};
