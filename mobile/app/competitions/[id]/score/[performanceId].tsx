import { useLocalSearchParams } from 'expo-router';

import { ScoreScreen } from '@/src/scoring/ScoreScreen';

export default function ScoreRoute() {
  const { performanceId } = useLocalSearchParams<{ performanceId: string }>();
  return <ScoreScreen performanceId={performanceId} />;
}
