import { useNavigation } from '@react-navigation/native';
import { showNumber } from '../../../../domain/display';
import { useAccess } from '../../hooks/useAccess';
import { t } from '../../locales';
import Button from '../primitives/Button';
import Notice from '../primitives/Notice';

/** Hours that nothing prices make every margin look better than it is. */
const UnpricedHours = ({ dashboard: { project, kpis } }) => {
    const navigation = useNavigation();
    const { can, paid } = useAccess(project.teamId);
    if (!kpis.economic.labourMissing) return null;
    const openForm = () => navigation.navigate('ProjectForm', { projectId: project.id, focus: 'hourlyCostCents' });
    return (
        <Notice tone="warn" message={t('economic.labourMissing', { hours: showNumber(kpis.productivity.hours, 2) })}>
            {can('project.manage') && project.status !== 'archived' && (
                <Button
                    small
                    variant="plain"
                    label={t('economic.setHourlyCost')}
                    onPress={paid('project.manage', openForm)}
                />
            )}
        </Notice>
    );
};

export default UnpricedHours;
