import { useNavigation } from '@react-navigation/native';
import { t } from '../../locales';
import Button from '../primitives/Button';
import MessageCard from '../primitives/MessageCard';

/** Stands in for what no longer exists for this user, with the way out. */
const GoneCard = ({ icon = 'eye-off', title = t('errors.gone'), hint = t('errors.goneHint'), onLeave }) => {
    const navigation = useNavigation();
    return (
        <MessageCard icon={icon} title={title} hint={hint}>
            <Button
                variant="secondary"
                icon="arrow-left"
                label={t('common.goBack')}
                onPress={onLeave ?? navigation.goBack}
            />
        </MessageCard>
    );
};

export default GoneCard;
