import Constants from 'expo-constants';

/** The host and port from which this device loaded the app. */
export const servedFrom = Constants.expoConfig?.hostUri;
