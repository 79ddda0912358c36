import Card from '../components/Card';
import QueuedEntry from '../components/entries/QueuedEntry';
import MessageCard from '../components/MessageCard';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import { useQueue } from '../hooks/useQueue';
import { t } from '../locales';

const QueueScreen = () => {
    const queue = useQueue();
    return (
        <Screen title={t('queue.title')}>
            <ScrollBody>
                {queue.length === 0 && (
                    <MessageCard icon="check-circle" tone="good" title={t('queue.empty')} hint={t('queue.emptyHint')} />
                )}
                {queue.map((item) => (
                    <Card key={item.entry.id} title={item.projectName}>
                        <QueuedEntry item={item} />
                    </Card>
                ))}
            </ScrollBody>
        </Screen>
    );
};

export default QueueScreen;
