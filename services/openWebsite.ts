import { openBrowserAsync } from 'expo-web-browser';

export const openWebsite = (url: string): Promise<unknown> => openBrowserAsync(url);
