import { showNumber } from '../../../../domain/display';
import { GROUPS, summaryTextOf } from '../../imports/groups';
import { t } from '../../locales';
import { counted } from '../../wording/importTotals';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Chips from '../primitives/Chips';
import Notice from '../primitives/Notice';

const ReviewSummary = ({ groups, group, onGroup }) => {
    const options = GROUPS.filter((name) => groups[name].length > 0).map((name) => ({
        value: name,
        label: `${t(`imports.groups.${name}`)} ${showNumber(groups[name].length)}`,
    }));
    const unreadCount = groups.skipped.filter(({ unreadable }) => unreadable).length;
    return (
        <Card>
            <AppText variant="heading" role="status">
                {summaryTextOf(groups)}
            </AppText>
            {unreadCount > 0 && <Notice tone="warn" message={counted('review.unread', unreadCount)} />}
            <Chips label={t('imports.review.show')} options={options} value={group} onChange={onGroup} />
            <AppText variant="caption" tone="muted">
                {t(`imports.groupHints.${group}`)}
            </AppText>
        </Card>
    );
};

export default ReviewSummary;
