import Constants from 'expo-constants';

export const serverOrigin = () => Constants.expoConfig.extra.apiUrl.replace(/\/+$/, '');
