import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/src/components/States';
import { reportError } from '@/src/crashes/reportCrashes';
import { useColors } from '@/src/theme/useColors';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);
  return (
    <View style={{ flex: 1, backgroundColor: useColors().canvas }}>
      <ErrorState
        title="Something went wrong"
        message="Locked scores are safe on the server, and the projector keeps running."
        onRetry={retry}
      />
    </View>
  );
}
