import { useNavigation } from '@react-navigation/native';
import { useDrawnQueue } from '../../hooks/useQueue';
import { t } from '../../locales';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import QueuedEntry from './QueuedEntry';

const SHOWN_IN_PLACE = 3;

/** A project's unsent entries, all or those of one `kind` or `parentId`: apart from the saved ones, and in no total. */
const QueuedEntries = ({ projectId, kind, parentId }) => {
    const navigation = useNavigation();
    const matches = (entry) => (!kind || entry.kind === kind) && (!parentId || entry.parentId === parentId);
    const isDiscarded = (item) => item.isRemoval && !item.rejection;
    const items = useDrawnQueue().filter(
        (item) => item.projectId === projectId && matches(item.entry) && !isDiscarded(item),
    );
    if (items.length === 0) return null;
    return (
        <Card title={t('queue.title')} role="region" aria-label={t('queue.title')}>
            {items.slice(0, SHOWN_IN_PLACE).map((item) => (
                <QueuedEntry key={item.entry.id} item={item} />
            ))}
            <AppText variant="caption" tone="muted">
                {t('queue.notCounted')}
            </AppText>
            {items.length > SHOWN_IN_PLACE && (
                <Button
                    small
                    variant="secondary"
                    label={t('queue.seeAll', { count: items.length })}
                    onPress={() => navigation.navigate('Queue')}
                />
            )}
        </Card>
    );
};

export default QueuedEntries;
