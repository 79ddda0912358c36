import { useNavigation } from '@react-navigation/native';
import { useDrawnQueue, useQueueDelay } from '../../hooks/useQueue';
import { t } from '../../locales';
import Card from '../primitives/Card';
import MenuRow from '../primitives/MenuRow';

/** The way to unsent entries whose project may no longer be listed. */
const QueueReminder = () => {
    const navigation = useNavigation();
    const queue = useDrawnQueue();
    const delay = useQueueDelay();
    const entries = queue.filter((item) => !item.isRemoval).length;
    const rejected = queue.filter((item) => item.rejection).length;
    if (queue.length === 0) return null;
    return (
        <Card>
            <MenuRow
                icon="upload-cloud"
                tone="warn"
                title={
                    entries > 0
                        ? t('queue.count', { count: entries })
                        : t('queue.removalCount', { count: queue.length })
                }
                hint={rejected > 0 ? t('queue.rejectedCount', { count: rejected }) : t(`queue.delays.${delay}`)}
                onPress={() => navigation.navigate('Queue')}
            />
        </Card>
    );
};

export default QueueReminder;
