import { useFormState, useWatch } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { showDate } from '../../../domain/display';
import { AUDIENCE_SECTIONS, moneySectionsOf } from '../../../domain/report';
import { REPORT_SECTIONS } from '../../../domain/vocabulary';
import { readerOf, seesSection } from '../../../domain/withoutAmounts';
import WithDashboard from '../components/dashboard/WithDashboard';
import LastExport from '../components/export/LastExport';
import PeriodFields from '../components/export/PeriodFields';
import SectionsField from '../components/export/SectionsField';
import ChoiceField from '../components/form/ChoiceField';
import FormScreen from '../components/form/FormScreen';
import Notice from '../components/primitives/Notice';
import { presetPeriodOf, PRESETS, sectionsText } from '../forms/exportForm';
import { useAccess } from '../hooks/useAccess';
import { useExportForm } from '../hooks/useExports';
import { t } from '../locales';
import { PERIODS } from '../utils/periods';

const AUDIENCE_ICONS = { internal: 'lock', client: 'user' };

const periodHintOf = (period, dashboard) => {
    if (!PERIODS[period]) return t(`export.periodHints.${period}`);
    const { from, to } = presetPeriodOf(period, dashboard);
    return t('export.periodHints.dates', { from: showDate(from), to: showDate(to) });
};

const ExportForm = ({ dashboard }) => {
    const { project } = dashboard;
    const { offlineReason } = useAccess(project.teamId);
    const { form, create } = useExportForm(dashboard);
    const reader = readerOf(dashboard);
    const offered = REPORT_SECTIONS.filter((section) => seesSection(reader, section));
    const { isSubmitting } = useFormState({ control: form.control });
    const [audience, sections] = useWatch({ control: form.control, name: ['audience', 'sections'] });
    const revealed = audience === 'client' ? moneySectionsOf(sections) : [];

    const chooseAudience = (chosen) => {
        form.setValue('audience', chosen);
        form.setValue(
            'sections',
            AUDIENCE_SECTIONS[chosen].filter((section) => offered.includes(section)),
        );
        form.clearErrors(['audience', 'sections', 'root']);
    };
    return (
        <FormScreen
            form={form}
            title={t('export.title')}
            subtitle={project.name}
            asksBeforeLeaving={false}
            submit={{ label: t('export.create'), icon: 'file-text', onPress: create }}
            summary={
                revealed.length > 0 && (
                    <Notice
                        role="alert"
                        tone="warn"
                        message={t('export.moneyForClient', { sections: sectionsText(revealed) })}
                    />
                )
            }
            disabledReason={offlineReason}
        >
            <ChoiceField
                name="audience"
                label={t('export.audience')}
                options={Object.entries(AUDIENCE_ICONS).map(([value, icon]) => ({
                    value,
                    icon,
                    label: t(`export.audiences.${value}`),
                }))}
                hint={reader.seesAmounts && t(`export.audienceHints.${audience ?? 'none'}`)}
                onChange={chooseAudience}
            />
            <PeriodFields
                presets={PRESETS}
                names={['periodFrom', 'periodTo']}
                hintOf={(period) => periodHintOf(period, dashboard)}
            />
            {audience && <SectionsField offered={offered} />}
            <Divider bold />
            <LastExport project={project} disabled={Boolean(offlineReason) || isSubmitting} />
        </FormScreen>
    );
};

const ExportScreen = ({ route }) => (
    <WithDashboard withoutAmounts projectId={route.params.projectId} title={t('export.title')}>
        {(query) => <ExportForm dashboard={query.data} />}
    </WithDashboard>
);

export default ExportScreen;
