import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useFeedback } from '../../hooks/useFeedback';
import { t } from '../../locales';
import { entryDropped, entryQueued } from '../../store/queueSlice';
import { describeEntry } from '../../utils/entryText';
import { questionFrom } from '../../utils/questions';
import Button from '../Button';
import Column from '../Column';
import Notice from '../Notice';
import Row from '../Row';
import EntryLine from './EntryLine';

// Only a rejected entry can be changed: a pending one may have reached the server with its reply lost.
const QueuedEntry = ({ item }) => {
    const { entry, projectId, rejection } = item;
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const { confirm } = useFeedback();
    if (!rejection)
        return <EntryLine entry={entry} mark={{ label: t('queue.pending'), icon: 'upload-cloud', tone: 'warn' }} />;

    const discard = async () => {
        const question = questionFrom('discardEntry', { entry: describeEntry(entry) });
        if (await confirm({ ...question, icon: 'trash-2', danger: true })) dispatch(entryDropped(entry.id));
    };
    return (
        <Column gap="sm">
            <EntryLine entry={entry} mark={null} />
            <Notice tone="bad" title={t('queue.rejected')} message={rejection.message} />
            <Row wrap>
                <Button
                    small
                    grow
                    variant="secondary"
                    label={t('common.retry')}
                    onPress={() => dispatch(entryQueued(item))}
                />
                <Button
                    small
                    grow
                    variant="secondary"
                    label={t('common.edit')}
                    onPress={() => navigation.navigate('EntryForm', { projectId, rejectedId: entry.id })}
                />
                <Button small grow variant="softDanger" label={t('queue.discard')} onPress={discard} />
            </Row>
        </Column>
    );
};

export default QueuedEntry;
