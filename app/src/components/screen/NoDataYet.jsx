import { useIsOnline, useTrouble } from '../../hooks/useIsOnline';
import { t } from '../../locales';
import Button from '../primitives/Button';
import LoadingCards from '../primitives/LoadingCards';
import MessageCard from '../primitives/MessageCard';
import GoneCard from './GoneCard';

/** Stands in for a query's data while there is none: loading, offline, gone or failed. */
const NoDataYet = ({ query, count, onLeave }) => {
    const isOnline = useIsOnline();
    const trouble = useTrouble() ?? 'offline';
    if (!isOnline) {
        const icon = trouble === 'offline' ? 'wifi-off' : 'server';
        return <MessageCard icon={icon} tone="warn" title={t(`${trouble}.noCopy`)} hint={t(`${trouble}.noCopyHint`)} />;
    }
    if (!query.isError) return <LoadingCards count={count} />;
    if (query.error.status === 404) return <GoneCard onLeave={onLeave} />;
    return (
        <MessageCard icon="alert-circle" tone="bad" title={t('errors.loadFailed')} hint={query.error.message}>
            <Button label={t('common.retry')} icon="refresh-cw" variant="secondary" onPress={query.refetch} />
        </MessageCard>
    );
};

export default NoDataYet;
