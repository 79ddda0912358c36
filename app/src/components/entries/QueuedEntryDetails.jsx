import { useNavigation } from '@react-navigation/native';
import { quoteOf } from '../../../../domain/costLines';
import { showEuro } from '../../../../domain/display';
import { kindText } from '../../entryKinds';
import { useQueuedActions } from '../../hooks/useQueuedActions';
import { t } from '../../locales';
import { todayInRome } from '../../utils/today';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import MenuRow from '../primitives/MenuRow';
import Screen from '../screen/Screen';
import ScrollBody from '../screen/ScrollBody';
import EntryLine from './EntryLine';
import MoveEntryRow from './MoveEntryRow';
import RejectionNotice from './RejectionNotice';

/** A queued entry in full, where there is no project for its form to open on. */
const QueuedEntryDetails = ({ item }) => {
    const { entry, teamId, projectId, projectName, rejection } = item;
    const { askToDelete, askToMove } = useQueuedActions(item, useNavigation().goBack);
    const quoteCents = entry.kind === 'cost' && quoteOf(entry);
    return (
        <Screen title={kindText(entry.kind, 'title')} subtitle={projectName}>
            <ScrollBody>
                <Card>
                    <EntryLine entry={entry} today={todayInRome()} isWhole />
                    {quoteCents && <AppText tone="muted">{t('queue.quote', { amount: showEuro(quoteCents) })}</AppText>}
                    {rejection && <RejectionNotice item={item} />}
                    <Column gap="xs">
                        <MoveEntryRow project={{ id: projectId, teamId }} onChoose={askToMove} />
                        <MenuRow icon="trash-2" tone="bad" title={t('queue.discard')} onPress={askToDelete} />
                    </Column>
                </Card>
            </ScrollBody>
        </Screen>
    );
};

export default QueuedEntryDetails;
