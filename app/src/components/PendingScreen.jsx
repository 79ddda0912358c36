import NoDataYet from './NoDataYet';
import Screen from './Screen';
import ScrollBody from './ScrollBody';

const PendingScreen = ({ query, ...screenProps }) => (
    <Screen {...screenProps}>
        <ScrollBody>
            <NoDataYet query={query} />
        </ScrollBody>
    </Screen>
);

export default PendingScreen;
