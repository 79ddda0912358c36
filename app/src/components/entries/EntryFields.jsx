import { CASH_DIRECTIONS, SAFETY_TYPES } from '../../../../domain/vocabulary';
import { optionsFrom, t } from '../../locales';
import ChoiceField from '../form/ChoiceField';
import DateField from '../form/DateField';
import FieldPair from '../form/FieldPair';
import TextField from '../form/TextField';
import CostFields from './CostFields';

const LogFields = ({ autoFocus }) => (
    <>
        <FieldPair>
            <TextField name="units" type="whole" large autoFocus={autoFocus} label={t('entryForm.units')} />
            <TextField
                name="hours"
                keyboardType="numbers-and-punctuation"
                large
                label={t('entryForm.hours')}
                hint={t('entryForm.hoursHint')}
            />
        </FieldPair>
        <DateField name="date" label={t('entryForm.date')} hint={t('entryForm.severalLogs')} />
        <TextField name="notes" multiline label={t('entryForm.notes')} placeholder={t('form.optional')} />
    </>
);

const CashFields = ({ autoFocus }) => (
    <>
        <TextField
            name="amountCents"
            type="amount"
            large
            autoFocus={autoFocus}
            label={t('entryForm.cashAmount')}
            hint={t('entryForm.cashHint')}
        />
        <ChoiceField
            name="direction"
            label={t('entryForm.direction')}
            options={optionsFrom(CASH_DIRECTIONS, 'directions')}
        />
        <TextField name="description" label={t('entryForm.description')} placeholder={t('entryForm.cashPlaceholder')} />
        <DateField name="date" label={t('entryForm.date')} hint={t('entryForm.futureHint')} />
    </>
);

const SafetyFields = () => (
    <>
        <ChoiceField name="type" label={t('entryForm.safetyType')} options={optionsFrom(SAFETY_TYPES, 'safetyTypes')} />
        <DateField name="date" label={t('entryForm.date')} />
        <TextField
            name="notes"
            multiline
            label={t('entryForm.notes')}
            placeholder={t('form.optional')}
            hint={t('entryForm.safetyNotesHint')}
        />
    </>
);

const FIELDS_BY_KIND = { cost: CostFields, log: LogFields, cash: CashFields, safety: SafetyFields };

const EntryFields = ({ kind, autoFocus }) => {
    const Fields = FIELDS_BY_KIND[kind];
    return <Fields autoFocus={autoFocus} />;
};

export default EntryFields;
