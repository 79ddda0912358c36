import { Divider } from 'react-native-paper';
import { showEuro, withSign } from '../../../../domain/display';
import { t } from '../../locales';
import { needsCauses } from '../../wording/categories';
import { causeFactOf, signedText } from '../../wording/money';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import FactRow from '../primitives/FactRow';

/** Why the margin is off its target: a few amounts that add up to the gap, each leading to its costs. */
const Causes = ({ economic, onOpenCosts }) => {
    if (!needsCauses(economic)) return null;
    const { causes, gapCents } = economic;
    const title = signedText('economic.why', gapCents);
    return (
        <Card title={title} gap="xs" role="region" aria-label={title}>
            <Column>
                {causes.map((cause) => (
                    <FactRow
                        key={`${cause.reason} ${cause.category}`}
                        {...causeFactOf(cause)}
                        icon="chevron-right"
                        onPress={cause.category && (() => onOpenCosts({ category: cause.category }))}
                    />
                ))}
            </Column>
            {causes.length > 1 && (
                <>
                    <Divider bold />
                    <FactRow label={t('economic.causesTotal')} value={withSign(-gapCents, showEuro)} />
                </>
            )}
        </Card>
    );
};

export default Causes;
