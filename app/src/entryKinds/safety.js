import { NO_VALUE, showNumber, withSign } from '../../../domain/display';
import { isInspection } from '../../../domain/entryKinds/safety';
import { SAFETY_POINTS } from '../../../domain/kpis/safety';
import { SAFETY_TYPES } from '../../../domain/vocabulary';
import { optionsFrom, t } from '../locales';

export const SAFETY = {
    icon: 'shield',
    blank: { type: '', notes: '' },
    fields: [
        { name: 'type', label: t('entryForm.safetyType'), options: optionsFrom(SAFETY_TYPES, 'safetyTypes') },
        { name: 'date' },
        {
            name: 'notes',
            multiline: true,
            label: t('entryForm.notes'),
            placeholder: t('form.optional'),
            hint: t('entryForm.safetyNotesHint'),
        },
    ],
    typedOf: ({ type, notes }) => ({ type, notes }),
    summaryOf: ({ type }) => ({
        tone: isInspection(type) ? 'good' : 'warn',
        title: t(`safetyTypes.${type}`),
        figure:
            type in SAFETY_POINTS
                ? t('entries.points', { points: withSign(SAFETY_POINTS[type], showNumber) })
                : NO_VALUE,
    }),
};
