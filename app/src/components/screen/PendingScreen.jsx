import GoneCard from './GoneCard';
import NoDataYet from './NoDataYet';
import Screen from './Screen';
import ScrollBody from './ScrollBody';

/** A screen that lacks its data. `isGone` where the query has answered, but without what the screen is about. */
const PendingScreen = ({ query, isGone, onLeave, ...screenProps }) => (
    <Screen {...screenProps}>
        <ScrollBody>
            {isGone ? <GoneCard onLeave={onLeave} /> : <NoDataYet query={query} onLeave={onLeave} />}
        </ScrollBody>
    </Screen>
);

export default PendingScreen;
