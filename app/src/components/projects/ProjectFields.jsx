import { useFormState, useWatch } from 'react-hook-form';
import { showEuro } from '../../../../domain/display';
import { percent } from '../../../../domain/kpis/ratio';
import { readAmount } from '../../../../domain/typed';
import { PROJECT_CATEGORIES, SITE_TYPES } from '../../../../domain/vocabulary';
import { optionsFrom, t } from '../../locales';
import { shareOfRevenueText } from '../../utils/economicText';
import { THRESHOLD_NAMES } from '../../utils/projectForm';
import { readOrNull } from '../../utils/typedValues';
import Divider from '../Divider';
import Fold from '../Fold';
import ChoiceField from '../form/ChoiceField';
import DateField from '../form/DateField';
import FieldPair from '../form/FieldPair';
import TextField from '../form/TextField';
import Notice from '../Notice';
import HolidaysField from './HolidaysField';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7].map((value) => {
    const name = t(`weekdays.${value}`);
    return { value, label: name.slice(0, 3), spoken: name };
});

const TargetMargin = () => {
    const [revenue, budget] = useWatch({ name: ['revenueCents', 'budgetCents'] }).map((typed) =>
        readOrNull(readAmount, typed),
    );
    if (revenue === null || budget === null) return null;
    const target = revenue - budget;
    const message = t('projectForm.target', {
        amount: showEuro(target),
        share: shareOfRevenueText(percent(target, revenue)),
    });
    return <Notice tone={target < 0 ? 'warn' : 'primary'} message={message} />;
};

const labelled = (name) => ({ name, label: t(`projectFields.${name}`) });

const ProjectFields = ({ isNew }) => {
    const { errors } = useFormState();
    const hasErrorIn = (names) => names.some((name) => errors[name]);
    return (
        <>
            <TextField {...labelled('name')} autoFocus={isNew} placeholder={t('projectForm.namePlaceholder')} />
            <TextField {...labelled('client')} placeholder={t('form.optional')} />
            <FieldPair>
                <TextField {...labelled('revenueCents')} type="amount" hint={t('projectForm.netOfVat')} />
                <TextField {...labelled('budgetCents')} type="amount" hint={t('projectForm.netOfVat')} />
            </FieldPair>
            <TargetMargin />
            <FieldPair>
                <DateField {...labelled('startDate')} />
                <DateField {...labelled('dueDate')} />
            </FieldPair>
            <ChoiceField {...labelled('workDays')} multiple compact options={WEEKDAYS} />
            <HolidaysField hasErrors={hasErrorIn(['holidays', 'closedFrom', 'closedTo'])} />
            <Divider />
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
            <DateField {...labelled('installStartDate')} hint={t('projectForm.installStartHint')} />
            <ChoiceField {...labelled('category')} options={optionsFrom(PROJECT_CATEGORIES, 'projectCategories')} />
            <ChoiceField {...labelled('siteType')} options={optionsFrom(SITE_TYPES, 'siteTypes')} />
            <Divider />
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
