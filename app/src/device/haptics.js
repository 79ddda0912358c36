import * as Haptics from 'expo-haptics';

export const feelSelection = () => Haptics.selectionAsync();

export const feelSuccess = () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
