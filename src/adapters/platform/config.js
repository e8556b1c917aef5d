import Constants from 'expo-constants';

const extra = Constants.expoConfig?.extra ?? {};

export const config = { apiUrl: extra.apiUrl, hasMapKey: Boolean(extra.hasMapKey) };
