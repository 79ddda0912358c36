import { useIsOnline } from '../hooks/useIsOnline';
import { t } from '../locales';
import Button from './Button';
import LoadingCards from './LoadingCards';
import MessageCard from './MessageCard';

/** Stands in for a query's data while there is none: loading, offline, gone or failed. */
const NoDataYet = ({ query, count }) => {
    const isOnline = useIsOnline();
    if (!isOnline)
        return <MessageCard icon="wifi-off" tone="warn" title={t('offline.noCopy')} hint={t('offline.noCopyHint')} />;
    if (!query.isError) return <LoadingCards count={count} />;
    if (query.error.status === 404)
        return <MessageCard icon="eye-off" title={t('errors.gone')} hint={t('errors.goneHint')} />;
    return (
        <MessageCard icon="alert-circle" tone="bad" title={t('errors.loadFailed')} hint={query.error.message}>
            <Button label={t('common.retry')} icon="refresh-cw" variant="secondary" onPress={query.refetch} />
        </MessageCard>
    );
};

export default NoDataYet;
