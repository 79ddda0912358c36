import { showInstant } from '../../../../domain/display';
import { t } from '../../locales';
import { planAmountLines } from '../../utils/economicText';
import { joinDetails } from '../../utils/entryText';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';

/** Budget and revenue from the project's creation on, so that a change order does not erase the original figures. */
const ContractChanges = ({ changes }) => (
    <Card title={t('economic.changes')}>
        {changes.map(({ id, details, actorName, at }) => (
            <Column key={id}>
                {planAmountLines(details).map((line) => (
                    <AppText key={line} variant="label">
                        {line}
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
