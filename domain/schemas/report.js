import { object } from 'yup';
import { isRealDate } from '../dates.js';
import { LIMITS } from '../limits.js';
import { REPORT_SECTIONS } from '../vocabulary.js';
import { crossRule, date, setOf, text } from './fields.js';

const periodProblem = (periodTo, { periodFrom }) =>
    isRealDate(periodFrom) && periodTo < periodFrom && 'La fine del periodo non può precedere l’inizio';

const isSection = (value) => REPORT_SECTIONS.includes(value);

export const exportSchema = object({
    periodFrom: date(),
    periodTo: date().test(crossRule(periodProblem)),
    sections: setOf(isSection, 2 * REPORT_SECTIONS.length, 'Sezione del report sconosciuta').test(
        crossRule((sections) => sections.length === 0 && 'Scegli almeno una sezione'),
    ),
});

export const exportFileSchema = object({ fileUrl: text(1, LIMITS.fileUrl) });
