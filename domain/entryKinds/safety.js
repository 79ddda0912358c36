import { LIMITS } from '../limits.js';
import { choice, optionalText } from '../schemas/fields.js';
import { SAFETY_TYPES } from '../vocabulary.js';

export const isInspection = (safetyType) => safetyType === 'inspection_ok';

export const SAFETY = {
    fields: { type: choice(SAFETY_TYPES), notes: optionalText(LIMITS.notes) },
    holdsNoMoney: true,
    countsAtOnce: ({ type }) => !isInspection(type),
    sumNames: [],
    sumsOf: () => [],
    doubts: [
        {
            name: 'futureIncident',
            fields: ['type', 'date'],
            holds: ({ type, date }, { today }) => !isInspection(type) && date > today,
        },
    ],
};
