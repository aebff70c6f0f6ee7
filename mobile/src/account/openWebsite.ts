import { openBrowserAsync } from 'expo-web-browser';

export function openWebsite(url: string): void {
  void openBrowserAsync(url);
}
