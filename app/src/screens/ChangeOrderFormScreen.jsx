import { useController, useFormState, useWatch } from 'react-hook-form';
import { showEuro } from '../../../domain/display';
import WithDashboard from '../components/dashboard/WithDashboard';
import ChoiceField from '../components/form/ChoiceField';
import DateField from '../components/form/DateField';
import FieldPair from '../components/form/FieldPair';
import FormScreen from '../components/form/FormScreen';
import Labelled from '../components/form/Labelled';
import TextField from '../components/form/TextField';
import Notice from '../components/primitives/Notice';
import SwitchRow from '../components/primitives/SwitchRow';
import CategoryAmountFields from '../components/projects/CategoryAmountFields';
import { uncoveredOf } from '../forms/changeForm';
import { useAccess } from '../hooks/useAccess';
import { useChangeOrderForm } from '../hooks/useChangeOrders';
import { optionsFrom, t } from '../locales';
import { cleanTyped } from '../utils/typedValues';
import { forecastEffectText } from '../wording/costEffect';
import { signedText } from '../wording/money';

const Effect = ({ dashboard: { kpis }, rules }) => {
    // The effect should not wait for the description.
    const { value } = cleanTyped({ ...useWatch(), description: '…' }, rules);
    if (!value) return null;
    const { economic } = value;
    return (
        <Notice
            role="status"
            tone={economic.forecastMarginCents < kpis.economic.forecastMarginCents ? 'warn' : 'primary'}
            title={forecastEffectText(kpis.economic, economic)}
            message={signedText('economic.againstTarget', economic.gapCents)}
        />
    );
};

const Fields = ({ dashboard }) => {
    const direction = useWatch({ name: 'direction' });
    const { field: covers } = useController({ name: 'covers' });
    const uncoveredCents = uncoveredOf(dashboard);
    const labelled = (name) => ({ name, label: t(`contract.fields.${direction}.${name}`) });
    return (
        <>
            <TextField
                name="description"
                autoFocus
                label={t('entryForm.description')}
                placeholder={t('contract.placeholder')}
            />
            <ChoiceField
                name="direction"
                label={t('contract.direction')}
                options={optionsFrom(['adds', 'reduces'], 'contract.directions')}
            />
            <TextField {...labelled('revenueCents')} type="amount" hint={t('projectForm.netOfVat')} />
            {dashboard.project.categoryBudgets ? (
                <Labelled label={labelled('budgetCents').label}>
                    <CategoryAmountFields />
                </Labelled>
            ) : (
                <TextField {...labelled('budgetCents')} type="amount" hint={t('projectForm.netOfVat')} />
            )}
            {direction === 'adds' && uncoveredCents > 0 && (
                <SwitchRow
                    title={t('contract.covers')}
                    hint={t('contract.coversHint', { amount: showEuro(uncoveredCents) })}
                    value={covers.value}
                    onChange={covers.onChange}
                />
            )}
            <FieldPair minWidth={130}>
                <TextField {...labelled('plannedUnits')} type="whole" placeholder="0" />
                <TextField {...labelled('plannedHours')} type="decimal" placeholder="0" />
            </FieldPair>
            <DateField name="date" label={t('entryForm.date')} />
        </>
    );
};

const ChangeOrderForm = ({ dashboard }) => {
    const { project } = dashboard;
    const { form, rulesFor, save } = useChangeOrderForm(dashboard);
    const { offlineReason } = useAccess(project.teamId);
    const { isSubmitting } = useFormState({ control: form.control });
    return (
        <FormScreen
            form={form}
            title={t('contract.add')}
            subtitle={project.name}
            submit={{ label: t('common.save'), onPress: save }}
            summary={!isSubmitting && <Effect dashboard={dashboard} rules={rulesFor()} />}
            disabledReason={offlineReason}
        >
            <Fields dashboard={dashboard} />
        </FormScreen>
    );
};

const ChangeOrderFormScreen = ({ route }) => (
    <WithDashboard projectId={route.params.projectId} title={t('contract.add')}>
        {(query) => <ChangeOrderForm dashboard={query.data} />}
    </WithDashboard>
);

export default ChangeOrderFormScreen;
