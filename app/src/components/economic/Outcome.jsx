import { Divider } from 'react-native-paper';
import { showEuro, withSign } from '../../../../domain/display';
import { t } from '../../locales';
import { isSplit, outcomeOf } from '../../wording/categories';
import { overrunToneOf } from '../../wording/money';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';
import FigureGrid from './FigureGrid';

const Comparison = ({ row: { name, quote, outcome, excessCents, remark }, quoteLabel }) => (
    <Column gap="xs">
        <Row wrap spread>
            <AppText variant="strong">{name}</AppText>
            {excessCents ? (
                <AppText variant="strong" tone={overrunToneOf(excessCents)}>
                    {withSign(excessCents, showEuro)}
                </AppText>
            ) : null}
        </Row>
        <FigureGrid
            figures={[
                { label: quoteLabel, value: quote },
                { label: t('outcome.actual'), value: outcome },
            ]}
        />
        {remark && (
            <AppText variant="caption" tone="muted">
                {remark}
            </AppText>
        )}
    </Column>
);

/** A completed job against its quote, for whoever writes the next one. */
const Outcome = ({ economic, onOpenCosts }) => {
    const { rows, total, perUnit } = outcomeOf(economic);
    const budget = t('economic.columns.budget');
    return (
        <Card title={t('outcome.title')} role="region" aria-label={t('outcome.title')}>
            {rows.map((row) => (
                <Touchable key={row.category} onPress={() => onOpenCosts({ category: row.category })}>
                    <Comparison row={row} quoteLabel={isSplit(economic) ? budget : t('economic.columns.quotes')} />
                </Touchable>
            ))}
            <Divider bold />
            <Comparison row={total} quoteLabel={budget} />
            <Divider bold />
            {perUnit.map((row) => (
                <Comparison key={row.name} row={row} quoteLabel={t('outcome.planned')} />
            ))}
        </Card>
    );
};

export default Outcome;
