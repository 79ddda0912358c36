import { useNavigation } from '@react-navigation/native';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { showAmount, showEuro } from '../../../domain/display';
import { sharesByLines, sharesProblem } from '../../../domain/imports/shares';
import { sumOf } from '../../../domain/records';
import { readAmount } from '../../../domain/typed';
import FieldPair from '../components/form/FieldPair';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import PickerField from '../components/imports/PickerField';
import WithReview from '../components/imports/WithReview';
import Button from '../components/primitives/Button';
import Column from '../components/primitives/Column';
import FactRow from '../components/primitives/FactRow';
import Notice from '../components/primitives/Notice';
import Segmented from '../components/primitives/Segmented';
import { costTitleOf } from '../entryKinds/cost';
import { useTypedForm } from '../hooks/useTypedForm';
import { withDivided } from '../imports/draft';
import { projectOptionsOf } from '../imports/groups';
import { optionsFrom, t } from '../locales';
import { joinDetails } from '../utils/details';
import { cleanTyped, readOrNull } from '../utils/typedValues';

const BLANK_PART = { projectId: '', amount: '' };

const centsOf = ({ amount }) => readOrNull(readAmount, amount) ?? 0;

const sharesIn = (row, { way, lines, parts }) =>
    way === 'lines'
        ? sharesByLines(row, lines)
        : parts
              .filter(({ projectId, amount }) => projectId || amount)
              .map((part) => ({ projectId: part.projectId, actualCents: centsOf(part) }));

const LineFields = ({ row, options }) =>
    row.lines.map(({ description, amountCents }, place) => (
        <PickerField
            key={place}
            name={`lines.${place}`}
            label={joinDetails([description, showEuro(amountCents)])}
            options={options}
        />
    ));

const AmountFields = ({ row, options }) => {
    const { fields, append, remove } = useFieldArray({ name: 'parts' });
    const parts = useWatch({ name: 'parts' });
    const leftCents = Math.max(0, row.actualCents - sumOf(parts, centsOf));
    const faultOf = (part) =>
        part && cleanTyped(part, { readers: { amount: readAmount }, validate: Object }).fields?.amount;
    return (
        <>
            {fields.map(({ id }, place) => (
                <FieldPair key={id} minWidth={140}>
                    <PickerField
                        name={`parts.${place}.projectId`}
                        label={t('imports.split.project', { number: place + 1 })}
                        options={options}
                    />
                    <TextField
                        name={`parts.${place}.amount`}
                        type="amount"
                        label={t('imports.split.amount', { number: place + 1 })}
                        placeholder={showAmount(leftCents)}
                        error={faultOf(parts[place])}
                    />
                </FieldPair>
            ))}
            <Button
                small
                variant="secondary"
                icon="plus"
                label={t('imports.split.add')}
                onPress={() => append(BLANK_PART)}
            />
            {fields.length > 2 && (
                <Button
                    small
                    variant="plain"
                    label={t('imports.split.remove')}
                    onPress={() => remove(fields.length - 1)}
                />
            )}
        </>
    );
};

const SplitForm = ({ review, row }) => {
    const navigation = useNavigation();
    const projectId = row.projectId ?? '';
    const { form, submitWith } = useTypedForm({
        defaultValues: {
            way: row.lines.length > 0 ? 'lines' : 'amounts',
            lines: row.lines.map(() => projectId),
            parts: [{ ...BLANK_PART, projectId }, BLANK_PART],
        },
        rulesFor: () => ({ validate: Object }),
    });
    const { field: way } = useController({ control: form.control, name: 'way' });
    const shares = sharesIn(row, useWatch({ control: form.control }));
    const problem = sharesProblem(row, shares);
    const divide = submitWith(async () => {
        await review.change((draft) => withDivided(draft, row.key, shares));
        navigation.goBack();
    });
    const Fields = way.value === 'lines' ? LineFields : AmountFields;
    const ways = optionsFrom(['lines', 'amounts'], 'imports.split.ways');
    return (
        <FormScreen
            form={form}
            title={t('imports.split.title')}
            subtitle={joinDetails([showEuro(row.actualCents), row.supplier || costTitleOf(row)])}
            below={
                row.lines.length > 0 && (
                    <Segmented
                        label={t('imports.split.way')}
                        options={ways}
                        value={way.value}
                        onChange={way.onChange}
                    />
                )
            }
            summary={problem && <Notice role="status" message={problem} />}
            submit={{ label: t('imports.split.action'), disabled: Boolean(problem), onPress: divide }}
        >
            <Fields row={row} options={projectOptionsOf(review, [row])} />
            {way.value === 'lines' && !problem && (
                <Column>
                    {shares.map((share) => (
                        <FactRow
                            key={share.projectId}
                            label={review.projectsById.get(share.projectId).name}
                            value={showEuro(share.actualCents)}
                        />
                    ))}
                </Column>
            )}
        </FormScreen>
    );
};

const ImportSplitScreen = ({ route }) => (
    <WithReview asOpened {...route.params} title={t('imports.split.title')}>
        {(review, row) => <SplitForm review={review} row={row} />}
    </WithReview>
);

export default ImportSplitScreen;
