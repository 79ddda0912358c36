import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useQueuedActions } from '../../hooks/useQueuedActions';
import { t } from '../../locales';
import { isStranded } from '../../store/queueChanges';
import { entryDropped } from '../../store/queueSlice';
import Button from '../primitives/Button';
import Column from '../primitives/Column';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';
import EntryLine from './EntryLine';
import RejectionNotice from './RejectionNotice';

const QueuedEntry = ({ item }) => {
    const { entry, projectId, rejection, isRemoval } = item;
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const { retry, askToDelete } = useQueuedActions(item);
    const open = () => navigation.navigate('EntryForm', { projectId, queuedId: entry.id });

    if (!rejection && isRemoval)
        return <EntryLine entry={entry} mark={{ label: t('queue.removing'), icon: 'trash-2' }} />;
    if (!rejection) {
        return (
            <Touchable onPress={open}>
                <EntryLine entry={entry} mark={{ label: t('queue.pending'), icon: 'upload-cloud', tone: 'warn' }} />
            </Touchable>
        );
    }

    const choices = isRemoval
        ? [{ label: t('queue.keep'), onPress: () => dispatch(entryDropped(entry.id)) }]
        : [
              { label: t(isStranded(item) ? 'queue.open' : 'common.edit'), onPress: open },
              { label: t('queue.discard'), variant: 'softDanger', onPress: askToDelete },
          ];
    return (
        <Column gap="sm">
            <EntryLine entry={entry} mark={null} />
            <RejectionNotice item={item} />
            <Row wrap>
                {[{ label: t('common.retry'), onPress: retry }, ...choices].map((choice) => (
                    <Button key={choice.label} small grow variant="secondary" {...choice} />
                ))}
            </Row>
        </Column>
    );
};

export default QueuedEntry;
