import { showEuro, showInstant } from '../../../../domain/display';
import { t } from '../../locales';
import { joinDetails } from '../../utils/entryText';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';

const lineOf = (name, change) =>
    typeof change === 'number'
        ? t(`economic.initial.${name}`, { amount: showEuro(change) })
        : t(`economic.changed.${name}`, { from: showEuro(change.from), to: showEuro(change.to) });

/** Budget and revenue from the project's creation on, so that a change order does not erase the original figures. */
const ContractChanges = ({ changes }) => (
    <Card title={t('economic.changes')}>
        {changes.map(({ id, details, actorName, at }) => (
            <Column key={id}>
                {['revenueCents', 'budgetCents']
                    .filter((name) => name in details)
                    .map((name) => (
                        <AppText key={name} variant="label">
                            {lineOf(name, details[name])}
                        </AppText>
                    ))}
                <AppText variant="caption" tone="muted">
                    {joinDetails([actorName, showInstant(at)])}
                </AppText>
            </Column>
        ))}
    </Card>
);

export default ContractChanges;
