import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AUDIENCE_SECTIONS, moneySectionsOf } from '../../../domain/report';
import { keys } from '../api/queryKeys';
import Divider from '../components/Divider';
import LastExport from '../components/export/LastExport';
import PeriodFields from '../components/export/PeriodFields';
import SectionsField from '../components/export/SectionsField';
import ChoiceField from '../components/form/ChoiceField';
import FormScreen from '../components/form/FormScreen';
import Notice from '../components/Notice';
import WithDashboard from '../components/WithDashboard';
import { useAccess } from '../hooks/useAccess';
import { useRefetch } from '../hooks/useAction';
import { useTypedForm } from '../hooks/useTypedForm';
import { t } from '../locales';
import { newId } from '../utils/ids';
import { blankChoiceOf, choiceRulesOf, sectionsText } from '../utils/report/choice';
import { exportReport } from '../utils/report/exporting';

const AUDIENCE_ICONS = { internal: 'lock', client: 'user' };

const ExportForm = ({ dashboard }) => {
    const { project } = dashboard;
    const refetch = useRefetch();
    const { offlineReason } = useAccess(project.teamId);
    const { form, submitWith } = useTypedForm({
        defaultValues: blankChoiceOf(dashboard),
        rulesFor: choiceRulesOf(dashboard),
        teamId: project.teamId,
    });
    const { isSubmitting } = useFormState({ control: form.control });
    const [audience, sections] = useWatch({ control: form.control, name: ['audience', 'sections'] });
    const revealed = audience === 'client' ? moneySectionsOf(sections) : [];

    const chooseAudience = (chosen) => {
        form.setValue('audience', chosen);
        form.setValue('sections', AUDIENCE_SECTIONS[chosen]);
        form.clearErrors(['audience', 'sections', 'root']);
    };
    // Renewed only by a success, so that trying again records no second export.
    const [id, setId] = useState(newId);
    const create = submitWith(async (choice) => {
        await exportReport(project.id, { ...choice, id });
        setId(newId());
        refetch([keys.exports(project.id)]);
    });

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
                hint={t(`export.audienceHints.${audience ?? 'none'}`)}
                onChange={chooseAudience}
            />
            <PeriodFields dashboard={dashboard} />
            {audience && <SectionsField />}
            <Divider />
            <LastExport project={project} disabled={Boolean(offlineReason) || isSubmitting} />
        </FormScreen>
    );
};

const ExportScreen = ({ route }) => (
    <WithDashboard projectId={route.params.projectId} title={t('export.title')}>
        {(query) => <ExportForm dashboard={query.data} />}
    </WithDashboard>
);

export default ExportScreen;
