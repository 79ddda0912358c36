// What a spreadsheet may leave open. Each takes the reading's `question`, and the props of its screen.
import { COLUMN_FIELDS, VAT_RATES } from '../../../../domain/imports/columns';
import { InvalidInput } from '../../../../domain/schemas/check';
import { useTypedForm } from '../../hooks/useTypedForm';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import { counted } from '../../wording/importTotals';
import ChoiceField from '../form/ChoiceField';
import FieldPair from '../form/FieldPair';
import FormScreen from '../form/FormScreen';
import AppText from '../primitives/AppText';
import PickerField from './PickerField';

const NEEDED_COLUMNS = ['date', 'amount'];

/** `needed` names the fields that may not stay empty. */
const QuestionForm = ({ question, defaultValues, needed, answerOf, ...screenProps }) => {
    const { kind, file, table, answer } = question;
    const validate = (typed) => {
        const missing = needed.filter((name) => typed[name].length === 0);
        if (missing.length === 0) return typed;
        throw new InvalidInput(Object.fromEntries(missing.map((name) => [name, t(`imports.${kind}.needed`)])));
    };
    const { form, submitWith } = useTypedForm({ defaultValues, rulesFor: () => ({ validate }) });
    return (
        <FormScreen
            form={form}
            asksBeforeLeaving={false}
            title={t(`imports.${kind}.title`)}
            subtitle={joinDetails([file.name, kind !== 'sheet' && table.sheets.length > 1 && table.sheet])}
            submit={{ label: t('imports.next'), onPress: submitWith((typed) => answer(answerOf(typed))) }}
            {...screenProps}
        />
    );
};

export const SheetQuestion = (props) => {
    const { sheet, sheets } = props.question.table;
    const options = sheets.map(({ name, rowCount }) => ({
        value: name,
        label: joinDetails([name, counted('rows', rowCount)]),
    }));
    return (
        <QuestionForm {...props} defaultValues={{ names: [sheet] }} needed={['names']} answerOf={({ names }) => names}>
            <ChoiceField
                name="names"
                multiple
                label={t('imports.sheet.label')}
                hint={t('imports.sheet.hint')}
                options={options}
            />
        </QuestionForm>
    );
};

const chosenColumnsOf = (typed) => Object.fromEntries(Object.entries(typed).filter(([, position]) => position !== ''));

export const ColumnsQuestion = (props) => {
    const { columns, headers } = props.question.table;
    const options = headers.map(({ header, sample }, position) => ({
        value: position,
        label: header || t('imports.columns.numbered', { number: position + 1 }),
        hint: sample && t('imports.columns.sample', { sample }),
    }));
    const defaultValues = Object.fromEntries(COLUMN_FIELDS.map((name) => [name, columns[name] ?? '']));
    return (
        <QuestionForm {...props} defaultValues={defaultValues} needed={NEEDED_COLUMNS} answerOf={chosenColumnsOf}>
            <AppText tone="muted">{t('imports.columns.hint')}</AppText>
            <FieldPair minWidth={140}>
                {COLUMN_FIELDS.map((name) => (
                    <PickerField
                        key={name}
                        name={name}
                        label={t(`imports.columns.fields.${name}`)}
                        hint={name === 'type' && t('imports.columns.typeHint')}
                        options={[...options, { value: '', label: t('imports.columns.none') }]}
                    />
                ))}
            </FieldPair>
        </QuestionForm>
    );
};

export const VatRateQuestion = (props) => {
    const { columns, headers } = props.question.table;
    const options = VAT_RATES.map((rate) => ({
        value: rate,
        label: t(`imports.vatRate.${rate ? 'included' : 'excluded'}`, { rate }),
    }));
    return (
        <QuestionForm {...props} defaultValues={{ rate: '' }} needed={['rate']} answerOf={({ rate }) => rate}>
            <ChoiceField
                name="rate"
                label={t('imports.vatRate.label', headers[columns.amount])}
                hint={t('imports.vatRate.hint')}
                options={options}
            />
        </QuestionForm>
    );
};
