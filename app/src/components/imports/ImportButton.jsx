import { useNavigation } from '@react-navigation/native';
import { useAccess } from '../../hooks/useAccess';
import { t } from '../../locales';
import RoundButton from '../primitives/RoundButton';

const ImportButton = ({ project: { id, teamId, status } }) => {
    const navigation = useNavigation();
    const { can } = useAccess(teamId);
    if (!can('cost.import') || status === 'archived') return null;
    const open = () => navigation.navigate('Import', { teamId, projectId: id });
    return <RoundButton glass icon="upload" label={t('imports.title')} onPress={open} />;
};

export default ImportButton;
