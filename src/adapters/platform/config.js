import Constants from 'expo-constants';
import { Platform } from 'react-native';

const extra = Constants.expoConfig?.extra ?? {};

export const config = { apiUrl: extra.apiUrl, hasMapKey: Boolean(extra.hasMapKey?.[Platform.OS]) };
