import { useState } from 'react';
import { useImportReview } from '../../hooks/useImportReview';
import PendingScreen from '../screen/PendingScreen';

/**
 * Gives `children` the team's review, and stands in for the screen until then. With `asOpened` it is the review of
 * that moment, for a screen that is about to change it.
 */
const WithReview = ({ teamId, asOpened, rowKey, children, ...screenProps }) => {
    const { query, draft, review: latest } = useImportReview(teamId);
    const [opened, setOpened] = useState(null);
    if (asOpened && !opened && latest) setOpened(latest);
    const review = opened ?? latest;
    const row = rowKey && review?.rows.find(({ key }) => key === rowKey);
    if (review && (row || !rowKey)) return children(review, row);
    return <PendingScreen query={query} isGone={draft === null || Boolean(review)} {...screenProps} />;
};

export default WithReview;
