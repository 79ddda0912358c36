import { object } from 'yup';
import { ENTRY_KINDS } from '../../domain/entryKinds/index.js';
import { LIMITS } from '../../domain/limits.js';
import { PROJECT_FOCUSES, PROJECT_RANKINGS } from '../../domain/portfolio.js';
import { choice, crossRule, date, text } from '../../domain/schemas/fields.js';
import { CASH_DIRECTIONS, COST_CATEGORIES, COST_LINES } from '../../domain/vocabulary.js';

const optionalChoice = (values) => choice(values).optional();
const searchable = object({ q: text(0, LIMITS.search).optional() });

export const projectFilters = searchable.shape({
    archived: optionalChoice(['true', 'false']),
    sort: optionalChoice(Object.keys(PROJECT_RANKINGS)),
    only: optionalChoice(Object.keys(PROJECT_FOCUSES)),
});

export const entryFilters = searchable.shape({
    kind: optionalChoice(ENTRY_KINDS),
    category: optionalChoice(COST_CATEGORIES),
    line: optionalChoice([...COST_LINES, 'closed', 'unforeseen', 'variance']),
    direction: optionalChoice(CASH_DIRECTIONS),
    from: date().optional(),
    to: date().optional(),
});

export const alertFilters = object({
    status: optionalChoice(['unresolved', 'resolved']),
    superseded: optionalChoice(['true', 'false']),
});

export const versionFilter = object({
    version: text(1, 15)
        .test(crossRule((version) => /\D/.test(version) && 'Deve essere un numero intero'))
        .optional(),
});

export const exportFilters = object({ mine: optionalChoice(['true', 'false']) });
