import { useAccountTheme } from '../hooks/useAccountTheme';
import { useAlertNotices } from '../hooks/useAlertNotices';
import { useGreeting } from '../hooks/useGreeting';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useQueueRenewal } from '../hooks/useQueue';

/** Draws nothing: it holds the work that goes on behind every screen of a signed-in account. */
const SignedIn = ({ accountId }) => {
    useLiveUpdates(accountId);
    useQueueRenewal(accountId);
    useAccountTheme(accountId);
    useAlertNotices();
    useGreeting();
    return null;
};

export default SignedIn;
