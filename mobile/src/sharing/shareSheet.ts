import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** Browsers offer a share sheet only on HTTPS, and not all of them. */
export function hasShareSheet(): boolean {
  return Platform.OS !== 'web' || 'share' in navigator;
}

export async function shareLink(url: string): Promise<void> {
  try {
    // On Android, expo-sharing takes only files.
    await (Platform.OS === 'android' ? Share.share({ message: url }) : Sharing.shareAsync(url));
  } catch (error) {
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) throw error;
  }
}
