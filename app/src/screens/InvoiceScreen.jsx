import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { billOrder } from '../../../domain/costLines';
import { showAmount, showDate } from '../../../domain/display';
import { checkInvoice } from '../../../domain/schemas/entry';
import { readCostAmount, readDate } from '../../../domain/typed';
import { invoiceOrder } from '../api/entries';
import { keysStaleAfter } from '../api/queryKeys';
import CostEffect from '../components/entries/CostEffect';
import EntryLine from '../components/entries/EntryLine';
import WithEntry from '../components/entries/WithEntry';
import ChoiceField from '../components/form/ChoiceField';
import DateField from '../components/form/DateField';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import { useAccess } from '../hooks/useAccess';
import { useRefetch } from '../hooks/useAction';
import { useFeedback } from '../hooks/useFeedback';
import { useTypedForm } from '../hooks/useTypedForm';
import { optionsFrom, t } from '../locales';
import { newId } from '../utils/ids';
import { todayInRome } from '../utils/today';

const invoiceRules = (project, order) => ({
    readers: { date: readDate, actualCents: readCostAmount },
    validate: (read) => {
        const invoice = checkInvoice({ ...read, final: read.share === 'final' }, { project, order });
        return { invoice, lines: billOrder(order, invoice) };
    },
});

const InvoiceForm = ({ dashboard, order }) => {
    const { project } = dashboard;
    const navigation = useNavigation();
    const refetch = useRefetch();
    const { toast } = useFeedback();
    const { offlineReason } = useAccess(project.teamId);
    const [id] = useState(newId);
    const rulesFor = () => invoiceRules(project, order);
    const { form, submitWith } = useTypedForm({
        defaultValues: {
            id,
            share: 'final',
            actualCents: showAmount(order.estimatedCents ?? 0),
            date: showDate(todayInRome()),
            description: order.description,
        },
        rulesFor,
        teamId: project.teamId,
    });
    const share = useWatch({ control: form.control, name: 'share' });

    const save = submitWith(async ({ invoice }) => {
        await invoiceOrder(order, invoice);
        refetch(keysStaleAfter({ type: 'entry.updated', teamId: project.teamId, projectId: project.id }));
        toast(t('invoice.saved'));
        navigation.goBack();
    });
    const changeOf = ({ lines }) => ({ added: [lines.billed, lines.order].filter(Boolean), removed: [order] });

    return (
        <FormScreen
            form={form}
            title={t('invoice.title')}
            subtitle={project.name}
            submit={{ label: t('invoice.title'), onPress: save }}
            summary={
                <CostEffect
                    dashboard={dashboard}
                    rulesFor={rulesFor}
                    changeOf={changeOf}
                    subject={t('effect.subjects.invoice')}
                />
            }
            disabledReason={offlineReason}
        >
            <EntryLine entry={order} />
            <ChoiceField
                name="share"
                label={t('invoice.share')}
                options={optionsFrom(['final', 'part'], 'invoice.shares')}
                hint={t(`invoice.shareHints.${share}`)}
            />
            <TextField name="actualCents" type="amount" large selectTextOnFocus label={t('entryForm.amounts.billed')} />
            <DateField name="date" label={t('invoice.date')} />
            <TextField name="description" label={t('entryForm.description')} />
        </FormScreen>
    );
};

const InvoiceScreen = ({ route: { params } }) => (
    <WithEntry {...params} title={t('invoice.title')}>
        {(dashboard, order) => <InvoiceForm dashboard={dashboard} order={order} />}
    </WithEntry>
);

export default InvoiceScreen;
