import { useController, useWatch } from 'react-hook-form';
import { showEuro } from '../../../../domain/display';
import { COST_CATEGORIES, COST_CATEGORY_NAMES, COST_LINES } from '../../../../domain/vocabulary';
import { parentIdIn } from '../../entryKinds/costForm';
import { optionsFrom, t } from '../../locales';
import EntryDateField from '../entries/EntryDateField';
import ChoiceField from '../form/ChoiceField';
import FieldPair from '../form/FieldPair';
import TextField from '../form/TextField';
import Notice from '../primitives/Notice';
import SwitchRow from '../primitives/SwitchRow';
import LinkFields from './LinkFields';
import SupplierField from './SupplierField';

export const CATEGORY_OPTIONS = COST_CATEGORIES.map((value) => ({ value, label: COST_CATEGORY_NAMES[value] }));

const CostFields = ({ project, known, autoFocus }) => {
    const [line, parentId, category] = useWatch({ name: ['line', 'parentId', 'category'] });
    const { field: unforeseen } = useController({ name: 'unforeseen' });
    const isLinked = Boolean(parentIdIn({ line, parentId }));
    const standsAlone = line === 'billed' && !isLinked;
    const hasEstimate = line === 'expected' || (standsAlone && !unforeseen.value);
    return (
        <>
            <TextField
                name="actualCents"
                type="amount"
                large
                autoFocus={autoFocus}
                selectTextOnFocus={autoFocus && isLinked}
                label={t(`entryForm.amounts.${line}`)}
            />
            {!isLinked && <ChoiceField name="category" label={t('entryForm.category')} options={CATEGORY_OPTIONS} />}
            {category === 'labour' && line !== 'credit' && project.hourlyCostCents > 0 && (
                <Notice
                    tone="warn"
                    message={t('entryForm.hoursCounted', { rate: showEuro(project.hourlyCostCents) })}
                />
            )}
            {line === 'billed' && <LinkFields line={line} known={known} />}
            <ChoiceField
                name="line"
                label={t('entryForm.line')}
                options={optionsFrom(COST_LINES, 'costLines')}
                hint={t(`entryForm.lineHints.${line}`)}
            />
            {line === 'credit' && <LinkFields line={line} known={known} />}
            <TextField
                name="description"
                label={t('entryForm.description')}
                placeholder={t('entryForm.costPlaceholder')}
            />
            <SupplierField teamId={project.teamId} known={known} />
            <FieldPair>
                <TextField
                    name="documentNumber"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    label={t('entryForm.documentNumber')}
                    placeholder={t('form.optional')}
                />
                {hasEstimate && (
                    <TextField
                        name="estimatedCents"
                        type="amount"
                        label={t('entryForm.estimate')}
                        placeholder={t('form.optional')}
                        hint={t('entryForm.estimateHint')}
                    />
                )}
            </FieldPair>
            <EntryDateField project={project} />
            {standsAlone && (
                <SwitchRow
                    title={t('costMarks.unforeseen')}
                    hint={t('entryForm.unforeseenHint')}
                    value={unforeseen.value}
                    onChange={unforeseen.onChange}
                />
            )}
        </>
    );
};

export default CostFields;
