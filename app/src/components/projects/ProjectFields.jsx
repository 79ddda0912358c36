import { useFormState } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { PROJECT_CATEGORIES, SITE_TYPES } from '../../../../domain/vocabulary';
import { THRESHOLD_NAMES } from '../../forms/projectForm';
import { optionsFrom, t } from '../../locales';
import ChoiceField from '../form/ChoiceField';
import DateField from '../form/DateField';
import FieldPair from '../form/FieldPair';
import TextField from '../form/TextField';
import Fold from '../primitives/Fold';
import BudgetFields from './BudgetFields';
import EntryRangeField from './EntryRangeField';
import HolidaysField from './HolidaysField';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7].map((value) => {
    const name = t(`weekdays.${value}`);
    return { value, label: name.slice(0, 3), spoken: name };
});

const labelled = (name) => ({ name, label: t(`projectFields.${name}`) });

const ProjectFields = ({ isNew, focus }) => {
    const { errors } = useFormState();
    const hasErrorIn = (names) => names.some((name) => errors[name]);
    return (
        <>
            <TextField {...labelled('name')} autoFocus={isNew} placeholder={t('projectForm.namePlaceholder')} />
            <TextField {...labelled('client')} placeholder={t('form.optional')} />
            <BudgetFields />
            <FieldPair>
                <DateField {...labelled('startDate')} />
                <DateField {...labelled('dueDate')} />
            </FieldPair>
            <EntryRangeField hasErrors={hasErrorIn(['entriesUntil'])} />
            <ChoiceField {...labelled('workDays')} multiple compact options={WEEKDAYS} />
            <HolidaysField hasErrors={hasErrorIn(['holidays', 'closedFrom', 'closedTo'])} />
            <Divider bold />
            <FieldPair>
                <TextField
                    {...labelled('plannedUnits')}
                    type="whole"
                    placeholder={t('form.optional')}
                    hint={t('projectForm.unitsHint')}
                />
                <TextField
                    {...labelled('plannedHours')}
                    type="decimal"
                    placeholder={t('form.optional')}
                    hint={t('projectForm.hoursHint')}
                />
            </FieldPair>
            <TextField
                {...labelled('hourlyCostCents')}
                type="amount"
                autoFocus={focus === 'hourlyCostCents'}
                placeholder={t('form.optional')}
                hint={t('projectForm.hourlyCostHint')}
            />
            <DateField {...labelled('installStartDate')} hint={t('projectForm.installStartHint')} />
            <ChoiceField {...labelled('category')} options={optionsFrom(PROJECT_CATEGORIES, 'projectCategories')} />
            <ChoiceField {...labelled('siteType')} options={optionsFrom(SITE_TYPES, 'siteTypes')} />
            <Divider bold />
            <Fold
                icon="bell"
                title={t('projectFields.thresholds')}
                hint={t('projectForm.thresholdsHint')}
                forceOpen={hasErrorIn(THRESHOLD_NAMES)}
            >
                {THRESHOLD_NAMES.map((name) => (
                    <TextField
                        key={name}
                        name={name}
                        type={name === 'cashMinCents' ? 'amount' : 'whole'}
                        label={t(`thresholds.${name}`)}
                        hint={t(`thresholdHints.${name}`)}
                    />
                ))}
            </Fold>
        </>
    );
};

export default ProjectFields;
