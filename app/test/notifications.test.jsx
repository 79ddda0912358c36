import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { configureStore } from '@reduxjs/toolkit';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { Provider } from 'react-redux';
import { api } from '../src/api/client';
import { keys } from '../src/api/queryKeys';
import { serverEvents } from '../src/api/socket';
import NotificationsCard from '../src/components/account/NotificationsCard';
import { useAlertNotices, useNotifyPermission } from '../src/hooks/useAlertNotices';
import { FeedbackContext } from '../src/hooks/useFeedback';
import settings, { teamChosen } from '../src/store/settingsSlice';
import { silenceDevice } from '../src/device/notifications';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('../src/hooks/useWidth', () => ({ useHasTwoPanes: () => false }));
jest.mock('../src/api/client', () => ({ api: { patch: jest.fn() } }));

const GRANTED = { granted: true, canAskAgain: true };
const ASKABLE = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const TOGGLES = { budget: true, margin: true, deadline: true, delay: true, safety: true, cash: false };
const PLACE = { teamId: 'team', projectId: 'villa' };

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();
const Blank = () => null;
const Home = () => <NotificationsCard toggles={TOGGLES} />;

const Notices = ({ onStatus }) => {
    useAlertNotices();
    onStatus(useNotifyPermission().status);
    return null;
};

const newStore = () => {
    const store = configureStore({ reducer: { settings } });
    store.dispatch(teamChosen('team'));
    return store;
};

const startApp = async ({ permission = GRANTED, projectCount = 1, store = newStore() } = {}) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    const forever = { staleTime: Infinity, gcTime: Infinity };
    const client = new QueryClient({ defaultOptions: { queries: forever, mutations: forever } });
    client.setQueryData(keys.me, { notifications: TOGGLES });
    client.setQueryData(keys.teams, [{ id: 'team', projectCount }]);
    const onStatus = jest.fn();
    render(
        <Provider store={store}>
            <QueryClientProvider client={client}>
                <FeedbackContext value={{}}>
                    <NavigationContainer ref={navigation}>
                        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
                            <Stack.Screen name="Tabs" component={Home} />
                            <Stack.Screen name="Dashboard" component={Blank} />
                        </Stack.Navigator>
                        <Notices onStatus={onStatus} />
                    </NavigationContainer>
                </FeedbackContext>
            </QueryClientProvider>
        </Provider>,
    );
    await waitFor(() => expect(onStatus).toHaveBeenLastCalledWith(expect.any(String)));
    await act(async () => {});
    return client;
};

const raise = (...raised) =>
    act(async () => serverEvents.emit({ type: 'alert.changed', ...PLACE, projectName: 'Villa Bianchi', raised }));
const alert = (id, kind = 'budget', severity = 'warning') => ({ id, kind, severity });
const notified = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

const withEasProject = () => {
    Constants.expoConfig = { extra: { eas: { projectId: 'eas-project' } } };
    Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[device]' });
};

beforeEach(async () => {
    await silenceDevice();
    jest.clearAllMocks();
    Notifications.setNotificationChannelAsync.mockResolvedValue(null);
    Constants.expoConfig = {};
    AppState.currentState = 'active';
});

test('a raised alert notifies once, on its channel, without amounts, and only with its toggle on', async () => {
    await startApp();
    await raise();
    await raise(alert('a'), alert('b', 'cash'));
    await raise(alert('a'), alert('c', 'safety', 'critical'));
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('alerts', {
        name: 'Avvisi dei progetti',
        importance: 6,
    });
    expect(notified()).toEqual(
        [
            ['a', 'Nuovo avviso sul budget'],
            ['c', 'Avviso critico sulla sicurezza'],
        ].map(([alertId, body]) => ({
            identifier: alertId,
            content: { title: 'Villa Bianchi', body, data: { ...PLACE, alertId }, sound: true },
            trigger: { channelId: 'alerts' },
        })),
    );
});

test('a kind switched off or on while the app is open counts from the next alert', async () => {
    const client = await startApp();
    client.setQueryData(keys.me, { notifications: { ...TOGGLES, budget: false, cash: true } });
    await raise(alert('a'), alert('b', 'cash'));
    expect(notified()).toMatchObject([{ identifier: 'b' }]);
});

test('a channel that cannot be made stops neither the asking nor the notifications', async () => {
    Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('NullPointerException'));
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    await startApp({ permission: ASKABLE });
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    await waitFor(() => expect(screen.queryByText('Attiva le notifiche')).not.toBeOnTheScreen());
    await raise(alert('a'));
    expect(notified()).toHaveLength(1);
});

test('permission given in the system’s settings counts on coming back to the app', async () => {
    await startApp({ permission: DENIED });
    focusManager.setFocused(false);
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    await act(async () => focusManager.setFocused(true));
    await waitFor(() => expect(screen.queryByText(/Le notifiche sono bloccate/)).not.toBeOnTheScreen());
    await raise(alert('a'));
    expect(notified()).toHaveLength(1);
});

test('a tap opens the project, and so does the next one for the same project', async () => {
    await startApp();
    for (const alertId of ['a', 'b']) {
        await act(async () => Notifications.tap({ data: { ...PLACE, alertId } }));
        expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Dashboard', params: { projectId: 'villa' } });
        await act(async () => navigation.goBack());
    }
});

test('the tap that started the app opens the project in its team, and only that once', async () => {
    const store = newStore();
    Notifications.tap({ data: { teamId: 'other', projectId: 'school' } });
    await startApp({ store });
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Dashboard', params: { projectId: 'school' } });
    expect(store.getState().settings.teamId).toBe('other');
    screen.unmount();
    await startApp();
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test('permission is asked once, when there is a project, and then from Settings', async () => {
    const store = newStore();
    Notifications.requestPermissionsAsync.mockResolvedValue(ASKABLE);
    for (const [projectCount, timesAsked] of [
        [0, 0],
        [1, 1],
        [1, 1],
    ]) {
        await startApp({ permission: ASKABLE, projectCount, store });
        expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(timesAsked);
        screen.unmount();
    }
    await startApp({ permission: ASKABLE, store });
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    fireEvent.press(screen.getByText('Attiva le notifiche'));
    await waitFor(() => expect(screen.queryByText('Attiva le notifiche')).not.toBeOnTheScreen());
    await raise(alert('a'));
    expect(notified()).toHaveLength(1);
});

test('with permission denied nothing is raised or registered, and Settings says how to allow it', async () => {
    withEasProject();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await startApp({ permission: DENIED });
    await raise(alert('a'));
    expect(notified()).toEqual([]);
    expect(api.patch).not.toHaveBeenCalled();
    expect(screen.getByText(/Le notifiche sono bloccate/)).toBeTruthy();
    fireEvent.press(screen.getByText('Apri le impostazioni'));
    expect(openSettings).toHaveBeenCalled();
});

test('without an EAS project no token is asked for, and the socket notifies in the background too', async () => {
    await startApp();
    AppState.currentState = 'background';
    await raise(alert('a'));
    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
    expect(notified()).toHaveLength(1);
});

test('with push as well, an alert shows once, and signing out stops the pushes', async () => {
    withEasProject();
    await startApp();
    expect(api.patch).toHaveBeenCalledWith('/me', { pushToken: 'ExponentPushToken[device]' });
    await raise(alert('a'));
    const arriving = { request: { content: notified()[0].content } };
    expect(await handleNotification(arriving)).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
    expect(await handleNotification(arriving)).toMatchObject({ shouldShowBanner: false, shouldShowList: false });

    AppState.currentState = 'background';
    await raise(alert('b'));
    expect(notified()).toHaveLength(1);

    await silenceDevice();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('a token that cannot be had leaves the socket to notify', async () => {
    withEasProject();
    Notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('No push in Expo Go'));
    await startApp();
    AppState.currentState = 'background';
    await raise(alert('a'));
    expect(api.patch).not.toHaveBeenCalled();
    expect(notified()).toHaveLength(1);
});
