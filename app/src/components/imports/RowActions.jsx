// The sheets that act on one row of the review, or on several.
import { useNavigation } from '@react-navigation/native';
import { mayRepeat } from '../../../../domain/imports/readiness';
import { isLeftOut } from '../../../../domain/imports/review';
import { categoryNameOf, costTitleOf } from '../../entryKinds/cost';
import { withChoice, withProject, withRejoined } from '../../imports/draft';
import { projectOptionsOf } from '../../imports/groups';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import { placeTextOf } from '../../wording/importRows';
import { counted } from '../../wording/importTotals';
import { CATEGORY_OPTIONS } from '../costs/CostFields';
import AppText from '../primitives/AppText';
import MenuRow from '../primitives/MenuRow';
import RadioRow from '../primitives/RadioRow';
import Sheet from '../primitives/Sheet';

/** The value that all the rows have, or nothing. */
const sharedBy = (rows, name) => (rows.every((row) => row[name] === rows[0][name]) ? rows[0][name] : undefined);

const withOrigin = (text, origin) =>
    text && joinDetails([text, origin && t(`imports.origins.${origin}`, { defaultValue: '' })]);

const Options = ({ options, value, onChoose }) =>
    options.map((option) => (
        <RadioRow
            key={option.value}
            title={option.label}
            hint={option.hint}
            selected={option.value === value}
            onPress={() => onChoose(option.value)}
        />
    ));

const OneRowActions = ({ teamId, row, apply, onClose }) => {
    const navigation = useNavigation();
    const open = (screen) => () => {
        onClose();
        navigation.navigate(screen, { teamId, rowKey: row.key });
    };
    return (
        <>
            <MenuRow
                icon="edit-2"
                title={t('imports.actions.correct')}
                hint={t('imports.actions.correctHint')}
                disabledReason={row.projectId ? undefined : t('imports.actions.projectFirst')}
                onPress={open('ImportRow')}
            />
            {row.partOf && (
                <MenuRow
                    icon="minimize-2"
                    title={t('imports.actions.rejoin')}
                    trailing={null}
                    onPress={() => apply((draft) => withRejoined(draft, row.partOf))}
                />
            )}
            {!row.partOf && !row.fault && row.actualCents > 0 && (
                <MenuRow icon="scissors" title={t('imports.split.title')} onPress={open('ImportSplit')} />
            )}
        </>
    );
};

const Menu = ({ review, rows, choose, onStep, onIgnoreSupplier, ...oneRowProps }) => {
    const category = sharedBy(rows, 'category');
    const supplier = sharedBy(rows, 'supplier') || sharedBy(rows, 'supplierVat');
    const include = (key) => (
        <MenuRow icon="plus-circle" title={t(key)} trailing={null} onPress={() => choose({ choice: 'in' })} />
    );
    return (
        <>
            {rows.length === 1 && (
                <AppText variant="caption" tone="muted">
                    {joinDetails([rows[0].supplier && rows[0].description, placeTextOf(rows[0])])}
                </AppText>
            )}
            <MenuRow
                icon="briefcase"
                title={t('imports.actions.project')}
                hint={withOrigin(
                    review.projectsById.get(sharedBy(rows, 'projectId'))?.name,
                    sharedBy(rows, 'projectFrom'),
                )}
                onPress={() => onStep('project')}
            />
            <MenuRow
                icon="tag"
                title={t('entryForm.category')}
                hint={withOrigin(category && categoryNameOf(category), sharedBy(rows, 'categoryFrom'))}
                onPress={() => onStep('category')}
            />
            {rows.length === 1 && <OneRowActions teamId={review.teamId} row={rows[0]} {...oneRowProps} />}
            {rows.some(isLeftOut) ? (
                include('imports.actions.include')
            ) : (
                <>
                    {rows.some(mayRepeat) && include('imports.actions.notRepeated')}
                    <MenuRow
                        icon="minus-circle"
                        title={t('imports.actions.leaveOut')}
                        trailing={null}
                        onPress={() => choose({ choice: 'out' })}
                    />
                </>
            )}
            {Boolean(supplier) && (
                <MenuRow
                    icon="slash"
                    tone="warn"
                    title={t('imports.actions.ignore')}
                    hint={t('imports.actions.ignoreHint', { supplier })}
                    trailing={null}
                    onPress={() => onIgnoreSupplier(rows[0])}
                />
            )}
        </>
    );
};

/** `step` is `menu`, `project` or `category`. `onDone` follows a change, and `onClose` none. */
const RowActions = ({ step, onDone, ...menuProps }) => {
    const { review, rows, onClose } = menuProps;
    const keys = rows.map(({ key }) => key);
    const apply = (next) => {
        review.change(next);
        onDone();
    };
    const choose = (fields) => apply((draft) => withChoice(draft, keys, fields));
    const menuTitle = rows.length === 1 ? rows[0].supplier || costTitleOf(rows[0]) : counted('selected', rows.length);
    const projects = projectOptionsOf(review, rows);
    return (
        <Sheet key={step} title={step === 'menu' ? menuTitle : t(`imports.steps.${step}`)} onClose={onClose}>
            {step === 'menu' && <Menu apply={apply} choose={choose} {...menuProps} />}
            {step === 'project' && projects.length === 0 && <AppText tone="muted">{t('imports.noProjects')}</AppText>}
            {step === 'project' && (
                <Options
                    options={projects}
                    value={sharedBy(rows, 'projectId')}
                    onChoose={(projectId) => apply((draft) => withProject(draft, keys, projectId))}
                />
            )}
            {step === 'category' && rows.some(({ parentId, parentKey }) => parentId || parentKey) && (
                <AppText tone="muted">{t('imports.linkedCategory')}</AppText>
            )}
            {step === 'category' && (
                <Options
                    options={CATEGORY_OPTIONS}
                    value={sharedBy(rows, 'categoryFrom') !== null && sharedBy(rows, 'category')}
                    onChoose={(category) => choose({ category, categoryFrom: 'user' })}
                />
            )}
        </Sheet>
    );
};

export default RowActions;
