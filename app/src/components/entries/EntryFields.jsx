import { CASH_DIRECTIONS, SAFETY_TYPES } from '../../../../domain/vocabulary';
import { optionsFrom, t } from '../../locales';
import CostFields from '../costs/CostFields';
import ChoiceField from '../form/ChoiceField';
import FieldPair from '../form/FieldPair';
import { FIGURES_KEYPAD } from '../form/keypad';
import TextField from '../form/TextField';
import EntryDateField from './EntryDateField';

const LogFields = ({ project, autoFocus }) => (
    <>
        <FieldPair minWidth={130}>
            <TextField name="people" type="whole" large selectTextOnFocus label={t('entryForm.people')} />
            <TextField
                name="hours"
                keyboardType={FIGURES_KEYPAD.type}
                large
                autoFocus={autoFocus}
                label={t('entryForm.hours')}
                hint={t(`entryForm.hoursHints.${FIGURES_KEYPAD.keys}`)}
            />
        </FieldPair>
        <TextField name="units" type="whole" large selectTextOnFocus label={t('entryForm.units')} />
        <EntryDateField project={project} />
        <TextField name="notes" multiline label={t('entryForm.notes')} placeholder={t('form.optional')} />
    </>
);

const CashFields = ({ project, autoFocus }) => (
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
        <EntryDateField project={project} hint={t('entryForm.futureHint')} />
    </>
);

const SafetyFields = ({ project }) => (
    <>
        <ChoiceField name="type" label={t('entryForm.safetyType')} options={optionsFrom(SAFETY_TYPES, 'safetyTypes')} />
        <EntryDateField project={project} />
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

const EntryFields = ({ kind, ...fieldsProps }) => {
    const Fields = FIELDS_BY_KIND[kind];
    return <Fields {...fieldsProps} />;
};

export default EntryFields;
