import Constants from 'expo-constants';

// Without a setting, a development build looks for the server on the computer that runs Expo.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:3000`).replace(/\/$/, '');
