import CodeForm from '../components/account/CodeForm';
import WithMe from '../components/account/WithMe';
import AppText from '../components/primitives/AppText';
import { useInviteProof } from '../hooks/useInvites';
import { t } from '../locales';

const InviteCodeScreen = ({ route: { params } }) => {
    const prove = useInviteProof(params);
    const title = t('code.titles.mailbox');

    return (
        <WithMe title={title}>
            {({ email }) => (
                <CodeForm email={email} title={title} submitLabel={t(`invites.proveAnd.${params.step}`)} onCode={prove}>
                    <AppText tone="muted">{t('invites.whyCode')}</AppText>
                </CodeForm>
            )}
        </WithMe>
    );
};

export default InviteCodeScreen;
