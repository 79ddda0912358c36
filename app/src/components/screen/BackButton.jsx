import { useNavigation } from '@react-navigation/native';
import { t } from '../../locales';
import RoundButton from '../primitives/RoundButton';

const BackButton = () => {
    const navigation = useNavigation();
    return <RoundButton glass icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />;
};

export default BackButton;
