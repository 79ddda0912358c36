import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { ALERT_CHANNEL_ID } from '../../../domain/alerts/notice';
import { t } from '../locales';

const shownIds = new Set();
let hasPushToken = false;

// While the app is open, an alert can arrive both from the socket and as a push: the first one is shown.
Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
        // An alert that asks to be seen again has a `noticeId` of its own.
        const { alertId, noticeId = alertId } = request.content.data ?? {};
        const isNew = !shownIds.has(noticeId);
        shownIds.add(noticeId);
        return { shouldShowBanner: isNew, shouldShowList: isNew, shouldPlaySound: isNew, shouldSetBadge: false };
    },
});

const statusOf = ({ granted, canAskAgain }) => (granted ? 'granted' : canAskAgain ? 'askable' : 'denied');

/** `granted`, `askable` or `denied`. It also makes the channel, which Android wants before it asks. */
export const readPermission = async () => {
    const channel = { name: t('notifications.channel'), importance: Notifications.AndroidImportance.HIGH };
    // Should this fail, notifications still show, on the library's fallback channel.
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, channel).catch(() => null);
    return statusOf(await Notifications.getPermissionsAsync());
};

export const askPermission = async () => statusOf(await Notifications.requestPermissionsAsync());

export const raiseNotification = async (content) => {
    // In the background the system shows a push without asking the handler, so the push is left to come alone.
    if (hasPushToken && AppState.currentState === 'background') return;
    await Notifications.scheduleNotificationAsync({
        identifier: content.data.alertId,
        content: { ...content, sound: true },
        trigger: { channelId: ALERT_CHANNEL_ID },
    });
};

/** Hands this device's push token to `save`. A build without an EAS project has none. */
export const registerForPush = async (save) => {
    const projectId = Constants.expoConfig?.extra?.eas?.projectId;
    if (!projectId) return;
    await save((await Notifications.getExpoPushTokenAsync({ projectId })).data);
    hasPushToken = true;
};

/** Leaves nothing of an account that has signed out, and stops its pushes. */
export const silenceDevice = async () => {
    const wasRegistered = hasPushToken;
    hasPushToken = false;
    shownIds.clear();
    await Notifications.dismissAllNotificationsAsync();
    if (wasRegistered) await Notifications.unregisterForNotificationsAsync();
};

/** The data of the notification last tapped, also of the one that started the app, until `forgetTap`. */
export const useTappedData = () => Notifications.useLastNotificationResponse()?.notification.request.content.data;

export const forgetTap = () => Notifications.clearLastNotificationResponse();
