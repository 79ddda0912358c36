// expo-notifications cannot notify in a browser: there, alerts show in the app alone.
const nothing = async () => {};

export const readPermission = async () => 'unsupported';

export const askPermission = readPermission;

export const raiseNotification = nothing;

export const registerForPush = nothing;

export const silenceDevice = nothing;

export const useTappedData = () => undefined;

export const forgetTap = nothing;
