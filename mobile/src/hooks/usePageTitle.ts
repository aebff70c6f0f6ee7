import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

export function usePageTitle(title: string | null) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web' && title) document.title = `${title} · Slam Scoring`;
    }, [title]),
  );
}
