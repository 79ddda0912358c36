import { useNavigation } from '@react-navigation/native';
import { useAccess } from '../../hooks/useAccess';
import { useCancellation } from '../../hooks/useEntitlement';
import { t } from '../../locales';
import { entitlementTextOf } from '../../wording/billing';
import { questionFrom } from '../../wording/questions';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import MenuRow from '../primitives/MenuRow';

const SubscriptionCard = ({ entitlement }) => {
    const navigation = useNavigation();
    const { offlineReason } = useAccess();
    const cancelling = useCancellation();
    const tone = entitlement.active ? 'good' : entitlement.trialAvailable ? 'primary' : 'warn';
    return (
        <Card title={t('billing.title')} gap="sm">
            <MenuRow icon="star" tone={tone} {...entitlementTextOf(entitlement)} />
            {entitlement.renews ? (
                <MenuRow
                    icon="x-circle"
                    title={t('billing.cancel')}
                    disabledReason={offlineReason}
                    onPress={() => cancelling.ask(questionFrom('cancelSubscription'))}
                />
            ) : (
                <Button
                    small
                    variant="secondary"
                    label={t('billing.seeOffer')}
                    onPress={() => navigation.navigate('Paywall')}
                />
            )}
        </Card>
    );
};

export default SubscriptionCard;
