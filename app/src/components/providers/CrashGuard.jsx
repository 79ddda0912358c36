import { Component } from 'react';
import { t } from '../../locales';
import Button from '../primitives/Button';
import MessageCard from '../primitives/MessageCard';
import Screen from '../screen/Screen';
import ScrollBody from '../screen/ScrollBody';

/** Shows a way on instead of a blank screen when drawing fails. React offers this only to classes. */
class CrashGuard extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError = () => ({ hasCrashed: true });

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <Screen title={t('common.appName')} left={null}>
                <ScrollBody>
                    <MessageCard
                        icon="alert-circle"
                        tone="bad"
                        title={t('errors.crashed')}
                        hint={t('errors.crashedHint')}
                    >
                        <Button label={t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
                    </MessageCard>
                </ScrollBody>
            </Screen>
        );
    }
}

export default CrashGuard;
