import { useSelector } from 'react-redux';
import { t } from '../../locales';
import { selectQueue } from '../../store/queueSlice';
import Notice from '../primitives/Notice';

/** Why `signIn` ended, unless the user chose it here, and what it left unsent. */
const EndedNotice = ({ signIn: { accountId, ending } }) => {
    const count = useSelector((state) => selectQueue(state, accountId).length);
    const why = ending ? ending.message : t('ended.lostByDevice');
    const unsent = count > 0 && t(ending?.reason === 'accountDeleted' ? 'ended.stranded' : 'ended.waiting', { count });
    if (!why && !unsent) return null;
    return (
        <Notice
            role="status"
            tone="warn"
            icon={why ? 'log-out' : 'upload-cloud'}
            title={why && t('ended.title')}
            message={[why, unsent].filter(Boolean).join(' ')}
        />
    );
};

export default EndedNotice;
