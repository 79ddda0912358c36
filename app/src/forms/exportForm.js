// What the Export form holds, and how it becomes the server's request.
import { earlierOf, laterOf } from '../../../domain/dates';
import { showDate } from '../../../domain/display';
import { check, InvalidInput } from '../../../domain/schemas/check';
import { exportSchema } from '../../../domain/schemas/report';
import { readDate } from '../../../domain/typed';
import { REPORT_SECTIONS } from '../../../domain/vocabulary';
import { t } from '../locales';
import { PERIODS } from '../utils/periods';

export const PRESETS = ['wholeProject', 'last30Days', 'previousMonth'];

/** An overdue job runs on to today, or its figures would stop at the due date. */
export const presetPeriodOf = (preset, { project, today }) =>
    PERIODS[preset]?.(today) ?? { from: project.startDate, to: laterOf(project.dueDate, today) };

export const blankChoiceOf = ({ project, today }) => ({
    audience: null,
    period: 'wholeProject',
    periodFrom: showDate(earlierOf(project.startDate, today)),
    periodTo: showDate(today),
    sections: [],
});

export const choiceRulesOf = (dashboard) => (typed) => {
    const isCustom = typed.period === 'custom';
    return {
        readers: isCustom ? { periodFrom: readDate, periodTo: readDate } : {},
        validate: ({ audience, period, periodFrom, periodTo, sections }) => {
            if (!audience) throw new InvalidInput({ audience: t('export.chooseAudience') });
            const { from, to } = isCustom ? { from: periodFrom, to: periodTo } : presetPeriodOf(period, dashboard);
            const request = check(exportSchema, { periodFrom: from, periodTo: to, sections });
            return { ...request, audience, withEveryCost: period === 'wholeProject' };
        },
    };
};

export const sectionsText = (sections) =>
    REPORT_SECTIONS.filter((section) => sections.includes(section))
        .map((section) => t(`export.sectionNames.${section}`))
        .join(', ');
