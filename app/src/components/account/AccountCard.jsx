import { useNavigation } from '@react-navigation/native';
import { useAccess } from '../../hooks/useAccess';
import { useAccountExits } from '../../hooks/useAccountExits';
import { useMyDataDownload } from '../../hooks/useMyDataDownload';
import { t } from '../../locales';
import Card from '../primitives/Card';
import MenuRow from '../primitives/MenuRow';

const AccountCard = ({ hasPassword }) => {
    const navigation = useNavigation();
    const { offlineReason } = useAccess();
    const { askToSignOut, askToDelete } = useAccountExits();
    const download = useMyDataDownload();
    return (
        <Card title={t('settings.account')} gap="xs">
            <MenuRow
                icon="key"
                title={t(hasPassword === false ? 'password.set' : 'password.change')}
                disabledReason={offlineReason}
                onPress={() => navigation.navigate('PasswordForm')}
            />
            <MenuRow
                icon="download"
                title={t('settings.download')}
                hint={t('settings.downloadHint')}
                disabledReason={download.isPending ? t('settings.downloading') : offlineReason}
                onPress={download.run}
            />
            <MenuRow icon="log-out" title={t('settings.signOut')} onPress={askToSignOut} />
            <MenuRow
                icon="trash-2"
                tone="bad"
                title={t('settings.delete')}
                disabledReason={offlineReason}
                onPress={askToDelete}
            />
        </Card>
    );
};

export default AccountCard;
