import { object } from 'yup';
import { isRealDate } from '../dates.js';
import { showDate } from '../display.js';
import { LIMITS } from '../limits.js';
import { AUDIENCE_SECTIONS } from '../report.js';
import { ALL_TIME } from '../spreadsheet.js';
import { REPORT_SECTIONS } from '../vocabulary.js';
import { choice, crossRule, date, setOf, text } from './fields.js';

const outsideOf = ({ from, to }) =>
    `Il periodo è tutto fuori dal progetto: scegli date tra il ${showDate(from)} e il ${showDate(to)}`;

const startProblem = (periodFrom, _, { span } = {}) => periodFrom > span?.to && outsideOf(span);

const reversedProblem = (from, to) => isRealDate(from) && to < from && 'La fine del periodo non può precedere l’inizio';

const endProblem = (periodTo, { periodFrom }, { span } = {}) =>
    reversedProblem(periodFrom, periodTo) || (periodTo < span?.from && outsideOf(span));

const isSection = (value) => REPORT_SECTIONS.includes(value);

/** Its context may have the project's `span`, from `reportSpanOf`. */
export const exportSchema = object({
    periodFrom: date().test(crossRule(startProblem)),
    periodTo: date().test(crossRule(endProblem)),
    audience: choice(Object.keys(AUDIENCE_SECTIONS)).optional(),
    sections: setOf(isSection, 2 * REPORT_SECTIONS.length, 'Sezione del report sconosciuta').test(
        crossRule((sections) => sections.length === 0 && 'Scegli almeno una sezione'),
    ),
});

export const spreadsheetSchema = object({
    from: date().default(ALL_TIME.from),
    to: date()
        .default(ALL_TIME.to)
        .test(crossRule((to, { from }) => reversedProblem(from, to))),
});

export const exportFileSchema = object({ fileUrl: text(1, LIMITS.fileUrl) });
