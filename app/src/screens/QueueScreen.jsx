import QueuedEntry from '../components/entries/QueuedEntry';
import AppText from '../components/primitives/AppText';
import Card from '../components/primitives/Card';
import Column from '../components/primitives/Column';
import MessageCard from '../components/primitives/MessageCard';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import { useQueue } from '../hooks/useQueue';
import { useTeam } from '../hooks/useTeams';
import { t } from '../locales';

const QueueCard = ({ item }) => (
    <Card>
        <Column>
            <AppText variant="heading" role="heading" aria-level={2}>
                {item.projectName}
            </AppText>
            <AppText variant="caption" tone="muted">
                {useTeam(item.teamId)?.name ?? item.teamName ?? t('queue.teamGone')}
            </AppText>
        </Column>
        <QueuedEntry item={item} />
    </Card>
);

const QueueScreen = () => {
    const queue = useQueue();
    return (
        <Screen title={t('queue.title')}>
            <ScrollBody>
                {queue.length === 0 && (
                    <MessageCard icon="check-circle" tone="good" title={t('queue.empty')} hint={t('queue.emptyHint')} />
                )}
                {queue.map((item) => (
                    <QueueCard key={item.entry.id} item={item} />
                ))}
            </ScrollBody>
        </Screen>
    );
};

export default QueueScreen;
