import { showDuration, showHours } from '../../../domain/display';
import { secondsWorkedIn } from '../../../domain/entryKinds/log';
import { readHours, readWholeNumber } from '../../../domain/typed';
import { FIGURES_KEYPAD } from '../device/keypad';
import { t } from '../locales';

const wholeNumberOr = (blank) => (typed) => readWholeNumber(typed) ?? blank;

export const LOG = {
    icon: 'clipboard',
    blank: { units: '0', hours: '', people: '1', notes: '' },
    fields: [
        [
            { name: 'people', type: 'whole', large: true, selectTextOnFocus: true, label: t('entryForm.people') },
            {
                name: 'hours',
                keyboardType: FIGURES_KEYPAD.type,
                large: true,
                isFirst: true,
                label: t('entryForm.hours'),
                hint: t(`entryForm.hoursHints.${FIGURES_KEYPAD.keys}`),
            },
        ],
        { name: 'units', type: 'whole', large: true, selectTextOnFocus: true, label: t('entryForm.units') },
        { name: 'date' },
        { name: 'notes', multiline: true, label: t('entryForm.notes'), placeholder: t('form.optional') },
    ],
    readers: { units: wholeNumberOr(0), hours: readHours, people: wholeNumberOr(1) },
    typedOf: ({ units, hours, people, notes }) => ({
        units: String(units),
        hours: showHours(hours),
        people: String(people),
        notes,
    }),
    summaryOf: ({ units, hours, people = 1 }) => ({
        title: t('entries.unitsFitted', { count: units }),
        detail: people > 1 && t('entries.crew', { people, hours: showDuration(hours) }),
        figure: showDuration(secondsWorkedIn({ hours, people }) / 3600),
    }),
};
