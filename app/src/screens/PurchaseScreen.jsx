import { isOrder, quoteOf } from '../../../domain/costLines';
import { showEuro, withSign } from '../../../domain/display';
import { purchaseOf } from '../../../domain/purchases';
import EntryLine from '../components/entries/EntryLine';
import MoveEntryRow from '../components/entries/MoveEntryRow';
import QueuedEntries from '../components/entries/QueuedEntries';
import WithEntry from '../components/entries/WithEntry';
import AppText from '../components/primitives/AppText';
import Button from '../components/primitives/Button';
import Card from '../components/primitives/Card';
import Column from '../components/primitives/Column';
import FactRow from '../components/primitives/FactRow';
import MenuRow from '../components/primitives/MenuRow';
import Row from '../components/primitives/Row';
import Touchable from '../components/primitives/Touchable';
import NoDataYet from '../components/screen/NoDataYet';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import { useAccess } from '../hooks/useAccess';
import { useEntryLinks } from '../hooks/useEntries';
import { useEntryActions } from '../hooks/useEntryActions';
import { t } from '../locales';
import { overrunToneOf } from '../wording/money';

const Figures = ({ parent, lines }) => {
    const { billedCents, creditedCents, expectedCents, varianceCents, orderVarianceCents } = purchaseOf(lines);
    const overrunCents = varianceCents + orderVarianceCents;
    const quote = quoteOf(parent) ? showEuro(quoteOf(parent)) : t('economic.noQuote');
    return (
        <Column>
            <FactRow label={t('entryForm.estimate')} value={quote} />
            <FactRow label={t('purchase.billed')} value={showEuro(billedCents)} />
            {creditedCents > 0 && <FactRow label={t('costs.lines.credit')} value={showEuro(-creditedCents)} />}
            {isOrder(parent) && <FactRow label={t('purchase.open')} value={showEuro(expectedCents)} tone="primary" />}
            {overrunCents !== 0 && (
                <FactRow
                    label={t('economic.variance')}
                    value={withSign(overrunCents, showEuro)}
                    tone={overrunToneOf(overrunCents)}
                />
            )}
        </Column>
    );
};

const Actions = ({ project, parent, onEdit }) => {
    const { offlineReason } = useAccess(project.teamId);
    const { askToDelete, askToMove } = useEntryActions(project, parent);
    return (
        <Card gap="xs">
            <MenuRow icon="edit-2" title={t('common.edit')} onPress={onEdit} />
            <MoveEntryRow project={project} disabledReason={offlineReason} onChoose={askToMove} />
            <MenuRow
                icon="trash-2"
                tone="bad"
                title={t('entryForm.delete')}
                disabledReason={offlineReason}
                onPress={askToDelete}
            />
        </Card>
    );
};

const Purchase = ({ dashboard: { project }, entry: parent, lines, isPartial, query }) => {
    const links = useEntryLinks(project);
    const linked = lines.filter(({ parentId }) => parentId === parent.id);
    const canBill = isOrder(parent) && !parent.closed;
    return (
        <Screen title={t(isOrder(parent) ? 'costLines.expected' : 'costLines.billed')} subtitle={project.name}>
            <ScrollBody>
                <Card>
                    <EntryLine entry={parent} isWhole mark={isPartial || parent.closed ? undefined : null} />
                    {!isPartial && <Figures parent={parent} lines={lines} />}
                    {links.addUnder && (
                        <Row wrap>
                            {canBill && (
                                <Button small grow label={t('purchase.bill')} onPress={() => links.addUnder(parent)} />
                            )}
                            <Button
                                small
                                grow
                                variant="secondary"
                                label={t('costLines.credit')}
                                onPress={() => links.addUnder(parent, 'credit')}
                            />
                        </Row>
                    )}
                </Card>
                <QueuedEntries projectId={project.id} parentId={parent.id} />
                {isPartial && linked.length === 0 ? (
                    <NoDataYet query={query} count={1} />
                ) : (
                    <Card title={t('purchase.lines')}>
                        {linked.length === 0 && <AppText tone="muted">{t('purchase.noLines')}</AppText>}
                        {linked.map((line) => (
                            <Touchable key={line.id} onPress={() => links.open(line)}>
                                <EntryLine entry={line} />
                            </Touchable>
                        ))}
                    </Card>
                )}
                {links.canChange(parent) && (
                    <Actions project={project} parent={parent} onEdit={() => links.edit(parent)} />
                )}
            </ScrollBody>
        </Screen>
    );
};

/** An order, or an invoice with credit notes: its figures and the lines that point to it. */
const PurchaseScreen = ({ route: { params } }) => (
    <WithEntry {...params} title={t('costLines.expected')}>
        {(purchase) => <Purchase {...purchase} />}
    </WithEntry>
);

export default PurchaseScreen;
