import { t } from '../../locales';
import { isStranded } from '../../store/queueChanges';
import Notice from '../primitives/Notice';

const RejectionNotice = ({ item }) => {
    const { stored, message } = item.rejection;
    const subject = item.isRemoval ? 'removal' : stored ? 'change' : 'entry';
    return (
        <Notice
            tone="bad"
            title={t(`queue.rejected.${subject}`)}
            message={isStranded(item) ? t('queue.stranded') : message}
        />
    );
};

export default RejectionNotice;
