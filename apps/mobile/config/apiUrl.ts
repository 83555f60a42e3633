import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof configured !== 'string')
  throw new Error("Build the app with API_URL set to the server's address.");

export const API_URL = configured.replace(/\/$/, '');
