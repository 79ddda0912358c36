import { showEuro } from '../../../../domain/display';
import { useAccess } from '../../hooks/useAccess';
import { useActivation } from '../../hooks/useEntitlement';
import { t } from '../../locales';
import { entitlementTextOf } from '../../wording/billing';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import MenuRow from '../primitives/MenuRow';
import Notice from '../primitives/Notice';

const BENEFIT_ICONS = { kpis: 'trending-up', alerts: 'bell', team: 'users' };

/** The trial while it is unused, else the subscription. `onClose` also follows a success. */
const Offer = ({ entitlement, onClose }) => {
    const { trialAvailable, trialDays, priceCents, renews } = entitlement;
    const { offlineReason } = useAccess();
    const purchase = useActivation(entitlement, onClose);
    const restoring = useActivation(entitlement, onClose);

    const call = trialAvailable ? 'startTrial' : 'startPurchase';
    const price = showEuro(priceCents);
    const status = entitlementTextOf(entitlement);

    return (
        <Card>
            <Column>
                <AppText variant="figure" tone="primary" role="heading" aria-level={2} centered>
                    {trialAvailable ? t('billing.freeDays', { count: trialDays }) : t('billing.weekly', { price })}
                </AppText>
                <AppText tone="muted" centered>
                    {trialAvailable ? t('billing.afterTrial', { price }) : `${status.title}. ${status.hint}`}
                </AppText>
            </Column>
            <Column>
                {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
                    <MenuRow key={name} icon={icon} title={t(`billing.benefits.${name}`)} />
                ))}
            </Column>
            <Notice tone="good" message={t('billing.nothingCharged')} />
            {offlineReason && <Notice tone="warn" message={offlineReason} />}
            <Column gap="xs">
                {!renews && (
                    <Button
                        label={t(`billing.${call}`)}
                        busy={purchase.isPending}
                        disabled={Boolean(offlineReason)}
                        onPress={() => purchase.run(call)}
                    />
                )}
                <Button small variant="plain" label={t('life.notNow')} onPress={onClose} />
                {!trialAvailable && (
                    <Button
                        small
                        variant="plain"
                        label={t('billing.restore')}
                        busy={restoring.isPending}
                        disabled={Boolean(offlineReason)}
                        onPress={() => restoring.run('restore')}
                    />
                )}
            </Column>
            {trialAvailable && (
                <AppText variant="caption" tone="muted" centered>
                    {t('billing.onlyOwners')}
                </AppText>
            )}
        </Card>
    );
};

export default Offer;
