import { useLiveUpdates } from '../hooks/useLiveUpdates';

/** Draws nothing: it holds the work that goes on behind every screen of a signed-in account. */
const SignedIn = ({ accountId }) => {
    useLiveUpdates(accountId);
    return null;
};

export default SignedIn;
