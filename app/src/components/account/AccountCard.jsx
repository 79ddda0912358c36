import { useNavigation } from '@react-navigation/native';
import { readMyData } from '../../api/account';
import { useAccess } from '../../hooks/useAccess';
import { useAccountExits } from '../../hooks/useAccountExits';
import { useAction } from '../../hooks/useAction';
import { t } from '../../locales';
import { handOverMyData } from '../../utils/myDataFile';
import Card from '../Card';
import MenuRow from '../MenuRow';

const downloadMyData = async () => {
    const json = JSON.stringify(await readMyData(), null, 2);
    await handOverMyData(json).catch((cause) => {
        throw new Error(t('settings.downloadFailed'), { cause });
    });
};

const AccountCard = ({ hasPassword }) => {
    const navigation = useNavigation();
    const { offlineReason } = useAccess();
    const { askToSignOut, askToDelete } = useAccountExits();
    const download = useAction(downloadMyData);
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
