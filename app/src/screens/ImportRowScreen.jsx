import { useNavigation } from '@react-navigation/native';
import { faceAmountOf, isOrder } from '../../../domain/costLines';
import { identityOf, mayBeSameSupplier } from '../../../domain/imports/identity';
import CostFields from '../components/costs/CostFields';
import WithDashboard from '../components/dashboard/WithDashboard';
import FormScreen from '../components/form/FormScreen';
import WithReview from '../components/imports/WithReview';
import Notice from '../components/primitives/Notice';
import { costRules } from '../entryKinds/costForm';
import { typedEntryOf } from '../forms/entryForm';
import { useKnownCosts } from '../hooks/useKnownCosts';
import { useTypedForm } from '../hooks/useTypedForm';
import { costOfRow, withCorrection } from '../imports/draft';
import { t } from '../locales';
import { placeTextOf } from '../wording/importRows';

// What could not be read is left blank.
const typedRowOf = (row) => ({
    ...typedEntryOf({ ...costOfRow(row), date: row.date ?? '' }),
    ...(!(faceAmountOf(row) > 0) && { actualCents: '', line: row.credit ? 'credit' : 'billed' }),
});

/** The other rows that this one may point to, or share a purchase with. */
const relativesOf = (row, { groups }) =>
    groups.ready.filter(
        (other) =>
            other.projectId === row.projectId &&
            (isOrder(other) || mayBeSameSupplier(identityOf(row), identityOf(other))),
    );

const RowForm = ({ review, row, project }) => {
    const navigation = useNavigation();
    const lines = [...relativesOf(row, review), ...(row.parent ? [row] : [])].map((line) => ({
        ...costOfRow(line),
        parent: line.parent,
    }));
    const known = useKnownCosts(project.id, true, lines).filter(({ id }) => id !== row.key);
    const { form, submitWith } = useTypedForm({
        defaultValues: typedRowOf(row),
        rulesFor: (typed) => costRules(typed, { project, known }),
    });
    const apply = submitWith(async (cost) => {
        await review.change((draft) => withCorrection(draft, row, cost));
        navigation.goBack();
    });
    return (
        <FormScreen
            form={form}
            title={t('imports.actions.correct')}
            subtitle={project.name}
            submit={{ label: t('imports.apply'), onPress: apply }}
        >
            {row.problem && <Notice tone="warn" title={placeTextOf(row)} message={row.problem} />}
            <CostFields project={project} known={known} />
        </FormScreen>
    );
};

const ImportRowScreen = ({ route }) => (
    <WithReview asOpened {...route.params} title={t('imports.actions.correct')}>
        {(review, row) => (
            <WithDashboard projectId={row.projectId} title={t('imports.actions.correct')}>
                {({ data }) => <RowForm review={review} row={row} project={data.project} />}
            </WithDashboard>
        )}
    </WithReview>
);

export default ImportRowScreen;
